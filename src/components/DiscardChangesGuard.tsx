import { type NavigationAction, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInterceptBack } from '@/hooks/useInterceptBack';

import { ConfirmSheet } from './ConfirmSheet';

/**
 * Asks before back navigation discards a form's input.
 *
 * Pass hasChanges=false while the form is submitting or saved, so that it can close itself.
 */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  useInterceptBack(hasChanges, setBlockedAction);
  if (!blockedAction) return null;

  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      dismissLabel={t('common.keepEditing')}
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
