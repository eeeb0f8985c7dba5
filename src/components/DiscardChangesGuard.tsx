import {
  CommonActions,
  type NavigationAction,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { BACK_ACTION_TYPES, useInterceptBack } from '@/hooks/useInterceptBack';

import { DiscardChangesSheet } from './DiscardChangesSheet';

// A screen above the form, such as one that a notification opened, can pop to a screen below it.
const GUARDED_ACTION_TYPES = [...BACK_ACTION_TYPES, 'NAVIGATE', 'POP_TO'];

/**
 * Asks before navigation discards a form's input.
 *
 * Pass hasChanges=false while the form is submitting or saved, so that it can close itself.
 */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function popToForm(): void {
    navigation.dispatch((state) => {
      const index = state.routes.findIndex(({ key }) => key === route.key);
      return CommonActions.reset({ ...state, index, routes: state.routes.slice(0, index + 1) });
    });
  }

  function requestConfirmation(action: NavigationAction): void {
    if (!navigation.isFocused()) popToForm();
    setBlockedAction(action);
  }

  useInterceptBack(hasChanges, requestConfirmation, GUARDED_ACTION_TYPES);
  if (!blockedAction) return null;

  return (
    <DiscardChangesSheet
      onDiscard={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onKeepEditing={() => setBlockedAction(null)}
    />
  );
}
