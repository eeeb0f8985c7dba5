import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useSyncExternalStore } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, globalStyles, radius, shadows, spacing, tones } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

// Clears a FloatingButton above the tab bar, and a footer of two buttons.
const BOTTOM_OFFSET = 140;

export interface ToastProps {
  kind: 'success' | 'error';
  message: string;
}

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

export function Toast({ kind, message }: ToastProps): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
  const bottom = keyboardHeight + insets.bottom + BOTTOM_OFFSET;
  return (
    <View style={[globalStyles.row, styles.toast, { bottom }]}>
      {kind === 'success' ? (
        <Icon icon={CircleCheck} color={tones.success.border} />
      ) : (
        <Icon icon={CircleAlert} color={tones.danger.border} />
      )}
      <AppText weight="medium" color="inverse" style={globalStyles.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.background.inverse,
    pointerEvents: 'none',
    ...shadows.raised,
  },
});
