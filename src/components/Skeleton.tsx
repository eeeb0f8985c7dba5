import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, type DimensionValue, StyleSheet, View } from 'react-native';

import { colors, globalStyles, radius, spacing } from '@/theme';

import { Card, RowGroup } from './Card';

const PULSE_DURATION_MS = 700;

/** Pulses its SkeletonBlock children and announces that content is loading. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[globalStyles.stack, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({ width = '100%', height = 14 }: SkeletonBlockProps): ReactNode {
  return <View style={[styles.block, { width, height }]} />;
}

interface CardListSkeletonProps {
  cardCount?: number;
  /** The size of the leading image; 0 omits it. */
  imageSize?: number;
}

export function CardListSkeleton({
  cardCount = 5,
  imageSize = 52,
}: CardListSkeletonProps): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          {imageSize > 0 && <SkeletonBlock width={imageSize} height={imageSize} />}
          <SkeletonLines />
        </Card>
      ))}
    </Skeleton>
  );
}

/** The shape of a grouped list of people. */
export function AvatarListSkeleton(): ReactNode {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: 6 }, (_, index) => (
          <View key={index} style={styles.card}>
            <View style={[styles.block, styles.avatar]} />
            <SkeletonLines />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

function SkeletonLines(): ReactNode {
  return (
    <View style={styles.lines}>
      <SkeletonBlock width="55%" />
      <SkeletonBlock width="85%" />
      <SkeletonBlock width="40%" />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.thumbnail, backgroundColor: colors.background.track },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  avatar: { width: 44, height: 44, borderRadius: radius.full },
  lines: { flex: 1, gap: spacing.sm },
});
