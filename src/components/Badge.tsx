import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, tones } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon, trailingIcon }: BadgeProps): ReactNode {
  const { fill, text } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon icon={icon} size={12} color={text} />}
      <AppText variant="label" style={{ color: text }}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={12} color={text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
});
