import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { globalStyles } from '@/theme';

import { LAUNCH_CARD_HEIGHT } from './LaunchCard';

export function HomeSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="35%" height={24} />
      <SkeletonBlock height={LAUNCH_CARD_HEIGHT} />
      <View style={globalStyles.rowBetween}>
        <SkeletonBlock width="60%" height={128} />
        <SkeletonBlock width="36%" height={128} />
      </View>
      <SkeletonBlock width="20%" height={24} />
      <SkeletonBlock height={66} />
      <SkeletonBlock width="40%" height={24} />
      <SkeletonBlock height={132} />
    </Skeleton>
  );
}
