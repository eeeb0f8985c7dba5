import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useToast } from '@/contexts/ToastContext';

/**
 * Shows message and closes the screen once isSuccess is true.
 *
 * An effect runs after DiscardChangesGuard has rendered as inactive, however fast the save was.
 */
export function useCloseOnSuccess(isSuccess: boolean, message: string): void {
  const navigation = useNavigation();
  const toast = useToast();

  useEffect(() => {
    if (!isSuccess) return;
    toast.showSuccess(message);
    navigation.goBack();
  }, [isSuccess, message, navigation, toast]);
}
