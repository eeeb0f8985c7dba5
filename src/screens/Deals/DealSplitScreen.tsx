import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ConfirmedActionButton } from '@/components/ConfirmedActionButton';
import { ShareField } from '@/components/deals/ShareField';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useToast } from '@/contexts/ToastContext';
import { formatAffiliation } from '@/lib/deals';
import type { ScreenProps } from '@/navigation/types';
import { useRemoveDealShare, useSetDealShare } from '@/queries/deals';

import { PayoutPreview } from './components/PayoutPreview';
import { useShareEditor } from './hooks/useShareEditor';

export function DealSplitScreen({ navigation, route }: ScreenProps<'DealSplit'>): ReactNode {
  const { dealId, partner } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const { savedSplit, shareText, setShareText, sharePct, previewQuery, canSave, canRemove } =
    useShareEditor(dealId, partner.id);
  const setShare = useSetDealShare(dealId, partner.id);
  const removeShare = useRemoveDealShare(dealId, partner.id);

  const returnToDeal = (): void => navigation.popTo('DealDetail', { dealId });

  function saveShare(): void {
    if (sharePct === null) return;
    setShare.mutate(sharePct, {
      onSuccess() {
        toast.showSuccess(t('dealSplit.saved'));
        returnToDeal();
      },
    });
  }

  const footer = (
    <>
      <ErrorNotice error={setShare.error} />
      <Button
        label={t('dealSplit.save')}
        isDisabled={!canSave}
        isLoading={setShare.isPending}
        onPress={saveShare}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('dealSplit.title')} />}
      footer={footer}
      offlineMessage={t('errors.network_error')}
    >
      <ScreenScrollView>
        <RowGroup>
          <ListRow
            title={partner.fullName}
            subtitle={formatAffiliation(partner)}
            leading={<Avatar name={partner.fullName} />}
          />
        </RowGroup>
        <ShareField
          label={t('dealSplit.field')}
          error={shareText && sharePct === null ? t('errors.invalid_share') : undefined}
          value={shareText}
          onChange={setShareText}
        />
        {sharePct !== null && <PayoutPreview query={previewQuery} />}
        {!previewQuery.isError && (
          <Notice
            message={savedSplit?.isFromBoard ? t('dealSplit.boardTerms') : t('dealSplit.terms')}
          />
        )}
        {canRemove && (
          <ConfirmedActionButton
            label={t('dealSplit.remove')}
            variant="outline"
            title={t('dealSplit.removeTitle')}
            message={t('dealSplit.removeMessage', { name: partner.fullName })}
            successMessage={t('dealSplit.removed')}
            isDestructive
            mutation={removeShare}
            onSuccess={returnToDeal}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
