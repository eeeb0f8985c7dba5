import { useIsFocused } from '@react-navigation/native';
import { type Context, type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { OverlayOutlet } from '@/contexts/OverlayContext';
import { globalStyles } from '@/theme';

import { FocusedFieldContext } from './FormScrollView';

// React Native's type declarations omit this static member.
const ScrollViewContext = (ScrollView as typeof ScrollView & { Context: Context<null> }).Context;

interface ModalWindowProps extends PropsWithChildren {
  /** Called by Android back and by the escape gesture of VoiceOver. */
  onClose: () => void;
}

/**
 * A transparent, edge-to-edge layer above the app that is open while it is mounted.
 *
 * It hides while another screen, such as that of a tapped notification, covers its own.
 */
export function ModalWindow({ onClose, children }: ModalWindowProps): ReactNode {
  const isScreenFocused = useIsFocused();

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    if (isScreenFocused) Keyboard.dismiss();
  }, [isScreenFocused]);

  if (!isScreenFocused) return null;
  return (
    <NativeWindow onClose={onClose}>
      {/* A field in the modal must not scroll the form below it. */}
      <FocusedFieldContext value={null}>{children}</FocusedFieldContext>
      <OverlayOutlet />
    </NativeWindow>
  );
}

/**
 * On iOS a Modal is a view controller. UIKit presents and dismisses those asynchronously and drops
 * a transition that overlaps another, which can leave an empty one that blocks every touch.
 * FullWindowOverlay is a plain view of the window, so any number can open and close at once.
 */
function NativeWindow({ onClose, children }: ModalWindowProps): ReactNode {
  if (Platform.OS !== 'ios') {
    return (
      <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
        {children}
      </Modal>
    );
  }
  return (
    // Keeps an unhandled touch from a pressable of the screen. It must stay outside the overlay,
    // because iOS does not scroll a ScrollView while one of its superviews is the responder.
    <View onStartShouldSetResponder={() => true} style={styles.anchor}>
      <FullWindowOverlay>
        <View onAccessibilityEscape={onClose} style={globalStyles.fill}>
          {/* As in a Modal, a list is not nested in the ScrollView of the screen. */}
          <ScrollViewContext value={null}>{children}</ScrollViewContext>
        </View>
      </FullWindowOverlay>
    </View>
  );
}

const styles = StyleSheet.create({ anchor: { position: 'absolute' } });
