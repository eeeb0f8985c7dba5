import Archive from 'lucide-react-native/icons/archive';
import CircleX from 'lucide-react-native/icons/circle-x';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ConfirmedActionButton } from '@/components/ConfirmedActionButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { useMember } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useCancelAccountDeletion, useRequestAccountDeletion } from '@/queries/profile';

import { DeletionRequestNotice } from './components/DeletionRequestNotice';
import { SettingsLayout } from './components/SettingsLayout';

const CONSEQUENCES = [
  { key: 'erased', icon: UserRoundX, tone: 'danger' },
  { key: 'closed', icon: CircleX, tone: 'warning' },
  { key: 'retained', icon: Archive, tone: 'neutral' },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { deletionRequestedAt } = useMember();
  return (
    <SettingsLayout
      title={t('profile.routes.DeleteAccount')}
      footer={deletionRequestedAt ? <CancelDeletionButton /> : <RequestDeletionButton />}
    >
      <DeletionRequestNotice />
      <SectionHeader title={t('deleteAccount.headline')} />
      <AppText color="secondary">{t('deleteAccount.message')}</AppText>
      <RowGroup>
        {CONSEQUENCES.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            title={t(`deleteAccount.${key}.title`)}
            subtitle={t(`deleteAccount.${key}.message`)}
            leading={<IconTile icon={icon} tone={tone} />}
          />
        ))}
      </RowGroup>
    </SettingsLayout>
  );
}

function RequestDeletionButton(): ReactNode {
  const { t } = useTranslation();
  const requestDeletion = useRequestAccountDeletion();
  return (
    <ConfirmedActionButton
      label={t('deleteAccount.request')}
      variant="destructive"
      title={t('deleteAccount.confirmTitle')}
      message={t('deleteAccount.confirmMessage')}
      confirmLabel={t('deleteAccount.confirm')}
      successMessage={t('deleteAccount.sent')}
      isDestructive
      mutation={requestDeletion}
    />
  );
}

function CancelDeletionButton(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const cancellation = useCancelAccountDeletion();

  function cancelDeletion(): void {
    cancellation.mutate(undefined, {
      onSuccess: () => toast.showSuccess(t('deleteAccount.cancelled')),
    });
  }

  return (
    <>
      <ErrorNotice error={cancellation.error} />
      <Button
        label={t('deleteAccount.cancel')}
        isLoading={cancellation.isPending}
        onPress={cancelDeletion}
      />
    </>
  );
}
