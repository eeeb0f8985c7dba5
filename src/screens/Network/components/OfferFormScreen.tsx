import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { ErrorNotice } from '@/components/Notice';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

interface OfferFormScreenProps extends PropsWithChildren {
  title: string;
  submitAction: ButtonProps;
  /** The state of the request that submitAction starts. */
  mutation: { isPending: boolean; isSuccess: boolean; error: unknown };
  hasChanges?: boolean;
}

export function OfferFormScreen({
  title,
  submitAction,
  mutation,
  hasChanges = false,
  children,
}: OfferFormScreenProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <Button {...submitAction} isLoading={mutation.isPending} />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={footer}
      offlineMessage={t('errors.network_error')}
    >
      <ScreenScrollView>{children}</ScreenScrollView>
      <DiscardChangesGuard hasChanges={hasChanges && !mutation.isPending && !mutation.isSuccess} />
    </Screen>
  );
}
