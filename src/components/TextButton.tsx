import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, globalStyles, spacing, type TextColor } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// Extends the 18-point line to the 44-point touch target.
const HIT_SLOP = 13;

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: TextColor;
}

export function TextButton({ label, onPress, icon, color = 'brand' }: TextButtonProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} hitSlop={HIT_SLOP} style={styles.button}>
      {icon && <Icon icon={icon} size={14} color={colors.text[color]} />}
      <AppText variant="caption" weight="semibold" color={color} style={globalStyles.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
