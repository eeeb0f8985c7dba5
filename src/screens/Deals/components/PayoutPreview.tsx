import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { isPreviewRefused, type PayoutPreviewQuery } from '@/queries/payoutPreviews';
import { globalStyles } from '@/theme';

import { PayoutCard } from './PayoutCard';

/** The previewed amounts, or the rule that would refuse them. */
export function PayoutPreview({ query }: { query: PayoutPreviewQuery }): ReactNode {
  if (isPreviewRefused(query)) return <ErrorNotice error={query.error} />;
  const skeleton = (
    <Skeleton>
      <PayoutCardPlaceholder />
    </Skeleton>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {(calculation) => <PayoutCard calculation={calculation} />}
    </QueryView>
  );
}

export function PayoutCardPlaceholder(): ReactNode {
  return (
    <Card style={globalStyles.stack}>
      <SkeletonBlock width="25%" />
      <SkeletonBlock width="55%" height={32} />
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock />
    </Card>
  );
}
