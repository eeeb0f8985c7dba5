import type { ReactNode } from 'react';

import { Skeleton, SkeletonBlock } from '@/components/Skeleton';

export function DetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={220} />
      <SkeletonBlock height={66} />
      <SkeletonBlock width="35%" height={22} />
      <SkeletonBlock height={190} />
    </Skeleton>
  );
}
