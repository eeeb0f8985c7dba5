import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { globalStyles } from '@/theme';

export function DocumentSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <View style={globalStyles.rowBetween}>
          <SkeletonBlock width="35%" height={24} />
          <SkeletonBlock width="30%" height={24} />
        </View>
        <SkeletonBlock height={110} />
        <SkeletonBlock height={36} />
        <SkeletonBlock height={36} />
        <SkeletonBlock width="30%" />
        <SkeletonBlock height={170} />
      </Card>
    </Skeleton>
  );
}
