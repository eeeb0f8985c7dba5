import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, globalStyles, radius, sizes, spacing, tones } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface VariantColors {
  fill: string;
  content: string;
  border?: string;
}

export type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'outline'
  | 'subtle'
  | 'success'
  | 'destructive'
  | 'surface'
  | 'translucent'
  | 'plain';

export const BUTTON_COLORS: Record<ButtonVariant, VariantColors> = {
  primary: { fill: colors.primary.default, content: colors.text.inverse },
  secondary: { fill: colors.primary.tint, content: colors.text.brand },
  outline: {
    fill: colors.background.surface,
    content: colors.text.primary,
    border: colors.border.strong,
  },
  subtle: { fill: colors.background.subtle, content: colors.text.primary },
  success: { fill: tones.success.fill, content: tones.success.text },
  destructive: { fill: colors.accent.danger, content: colors.text.inverse },
  surface: { fill: colors.background.surface, content: colors.text.brand },
  translucent: {
    fill: colors.overlay.lightFill,
    content: colors.text.inverse,
    border: colors.overlay.lightBorder,
  },
  plain: { fill: colors.overlay.transparent, content: colors.text.primary },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const { fill, content, border = colors.overlay.transparent } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: fill, borderColor: border },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={content} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={content} />}
      <AppText
        variant={size === 'compact' ? 'body' : 'title'}
        weight="semibold"
        align="center"
        style={[globalStyles.shrink, { color: content }]}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={18} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.sm },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  disabled: { opacity: 0.45 },
});
