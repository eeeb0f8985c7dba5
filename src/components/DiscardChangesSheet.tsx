import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardChangesSheetProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function DiscardChangesSheet({
  onDiscard,
  onKeepEditing,
}: DiscardChangesSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      dismissLabel={t('common.keepEditing')}
      isDestructive
      onConfirm={onDiscard}
      onClose={onKeepEditing}
    />
  );
}
