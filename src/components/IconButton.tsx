import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { BUTTON_COLORS, type ButtonVariant } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'subtle',
  badgeCount = 0,
}: IconButtonProps): ReactNode {
  const { fill, content } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill }]}
    >
      <Icon icon={icon} color={content} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="label" color="inverse" allowFontScaling={false}>
            {Math.min(badgeCount, MAX_BADGE_COUNT)}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xxs,
    end: -spacing.xxs,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.accent.danger,
  },
});
