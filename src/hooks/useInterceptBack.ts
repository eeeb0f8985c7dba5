import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While isActive, the header's back button, Android back and iOS swipe back call onBack instead. */
export function useInterceptBack(
  isActive: boolean,
  onBack: (action: NavigationAction) => void,
): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack(action);
    else navigation.dispatch(action);
  });
}
