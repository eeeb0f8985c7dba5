import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal } from 'react-native';

import { ToastOutlet } from '@/contexts/ToastContext';
import { recordModalTransition, runAfterModalTransition } from '@/lib/modalTransitions';

import { FocusedFieldContext } from './FormScrollView';

interface ModalWindowProps extends PropsWithChildren {
  /** Called by Android back. */
  onClose: () => void;
}

/**
 * A transparent, edge-to-edge native modal that is open while it is mounted.
 *
 * It hides while another screen, such as that of a tapped notification, covers its own. Unmount a
 * nested one first, and its parent with runAfterModalTransition.
 */
export function ModalWindow({ onClose, children }: ModalWindowProps): ReactNode {
  const isScreenFocused = useIsFocused();
  const [isPresented, setIsPresented] = useState(false);

  useLayoutEffect(
    () =>
      runAfterModalTransition(() => {
        recordModalTransition();
        // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
        if (isScreenFocused) Keyboard.dismiss();
        setIsPresented(isScreenFocused);
      }),
    [isScreenFocused],
  );
  useLayoutEffect(() => recordModalTransition, []);

  if (!isPresented) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* A field in the modal must not scroll the form below it. */}
      <FocusedFieldContext value={null}>{children}</FocusedFieldContext>
      <ToastOutlet />
    </Modal>
  );
}
