import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/QueryView';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { DetailSkeleton } from './DetailSkeleton';

interface LeadFallbackScreenProps {
  title: string;
  query: UseQueryResult;
}

/** The screen of a lead that is loading, failed to load, or belongs to another member now. */
export function LeadFallbackScreen({ title, query }: LeadFallbackScreenProps): ReactNode {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScreenScrollView>
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      </ScreenScrollView>
    </Screen>
  );
}
