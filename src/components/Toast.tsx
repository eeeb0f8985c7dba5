import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, globalStyles, radius, shadows, spacing, tones } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 88;

export interface ToastProps {
  kind: 'success' | 'error';
  message: string;
}

export function Toast({ kind, message }: ToastProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[globalStyles.row, styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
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
