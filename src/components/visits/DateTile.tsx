import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Overline } from '@/components/Overline';
import { formatInCairo } from '@/lib/dates';
import { radius, spacing, type Tone, tones } from '@/theme';

interface DateTileProps {
  timestamp: string;
  tone?: Tone;
}

export function DateTile({ timestamp, tone = 'info' }: DateTileProps): ReactNode {
  const { fill, text } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Overline style={{ color: text }}>{formatInCairo(timestamp, 'MMM')}</Overline>
      <AppText variant="section" style={{ color: text }}>
        {formatInCairo(timestamp, 'd')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 52,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.thumbnail,
  },
});
