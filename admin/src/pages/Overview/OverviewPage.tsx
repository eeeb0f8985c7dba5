import { SimpleGrid, Skeleton } from '@mantine/core';
import { getNetworkTotals } from '@moftah/api-client';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Page } from '../../components/Page';
import { QueryContent } from '../../components/QueryContent';
import { SplitLayout } from '../../components/SplitLayout';
import { REFETCH_INTERVAL_MS } from '../../lib/queryClient';
import { useQueues } from '../../queries/queues';
import { PayoutChart } from './PayoutChart';
import { PipelinePanel } from './PipelinePanel';
import { QueueCards } from './QueueCards';
import { SheetProblemsPanel } from './SheetProblemsPanel';

export function OverviewPage(): ReactElement {
  const queuesQuery = useQueues();
  const totalsQuery = useQuery({
    queryKey: ['totals'],
    queryFn: () => getNetworkTotals(),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  return (
    <Page
      title="Overview"
      description="What is waiting for the network team, and how the network is selling."
    >
      <QueryContent query={queuesQuery} skeleton={<Skeleton h={100} />}>
        {(queues) => (
          <SimpleGrid cols={{ base: 2, sm: 3, lg: 5 }} spacing="sm">
            <QueueCards queues={queues} />
          </SimpleGrid>
        )}
      </QueryContent>
      <SheetProblemsPanel />
      <QueryContent query={totalsQuery} skeleton={<Skeleton h={320} />}>
        {({ pipeline, monthlyPayouts }) => (
          <SplitLayout
            startSpan={5}
            start={<PipelinePanel pipeline={pipeline} />}
            end={<PayoutChart months={monthlyPayouts} />}
          />
        )}
      </QueryContent>
    </Page>
  );
}
