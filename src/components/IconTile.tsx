import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone, tones } from '@/theme';

import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: 'regular' | 'large';
}

export function IconTile({ icon, tone = 'neutral', size = 'regular' }: IconTileProps): ReactNode {
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: tones[tone].fill }]}>
      <Icon icon={icon} size={size === 'large' ? 28 : 20} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 44, height: 44, borderRadius: radius.card },
  large: { width: 64, height: 64, borderRadius: radius.full },
});
