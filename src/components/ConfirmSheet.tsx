import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ErrorNotice } from './Notice';

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
  /** The state of the request that onConfirm starts. */
  mutation?: { isPending: boolean; error: unknown };
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  dismissLabel,
  isDestructive = false,
  mutation,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={mutation?.isPending}
        onPress={onConfirm}
      />
      <Button label={dismissLabel ?? t('common.notNow')} variant="outline" onPress={onClose} />
    </>
  );
  return (
    <BottomSheet title={title} onClose={onClose} footer={footer}>
      <AppText color="onTint">{message}</AppText>
      {children}
      <ErrorNotice error={mutation?.error} />
    </BottomSheet>
  );
}
