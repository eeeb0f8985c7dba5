import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/lib/text';
import { colors, radius } from '@/theme';

import { AppText } from './AppText';

const DIAMETERS = { small: 36, regular: 44, large: 56 };

interface AvatarProps {
  name: string;
  size?: keyof typeof DIAMETERS;
  variant?: 'tinted' | 'solid';
}

export function Avatar({ name, size = 'regular', variant = 'tinted' }: AvatarProps): ReactNode {
  const diameter = DIAMETERS[size];
  return (
    <View
      aria-hidden
      style={[styles.circle, styles[variant], { width: diameter, height: diameter }]}
    >
      <AppText
        variant={size === 'large' ? 'header' : 'body'}
        weight="semibold"
        color={variant === 'solid' ? 'inverse' : 'brand'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  tinted: { backgroundColor: colors.primary.light },
  solid: { backgroundColor: colors.primary.default },
});
