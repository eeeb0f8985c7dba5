import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, shadows, spacing } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 56;

/** The bottom padding that keeps the last row of a list clear of a FloatingButton. */
export const FLOATING_BUTTON_INSET = BUTTON_SIZE + spacing.xxl;

interface FloatingButtonProps {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

export function FloatingButton({ label, icon = Plus, onPress }: FloatingButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon icon={icon} size={26} color={colors.text.inverse} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    // Separates the button from one of the same color that scrolls under it.
    borderWidth: 1.5,
    borderColor: colors.background.surface,
    borderRadius: radius.hero,
    backgroundColor: colors.primary.default,
    ...shadows.floating,
  },
});
