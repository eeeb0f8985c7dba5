import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';

export const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While isActive, the header's back button, Android back and iOS swipe back call onBack instead. */
export function useInterceptBack(
  isActive: boolean,
  onBack: (action: NavigationAction) => void,
  actionTypes = BACK_ACTION_TYPES,
): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data: { action } }) => {
    if (actionTypes.includes(action.type)) onBack(action);
    else navigation.dispatch(action);
  });
}
