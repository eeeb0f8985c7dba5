import {
  type Earnings,
  getEarnings,
  listPayouts,
  type ListPayoutsParams,
  type PageDealSummary,
} from '@moftah/api-client';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { cursorPaging } from '@/lib/paging';
import { getPersistenceOptions } from '@/lib/queryPersistence';

import { rootKeys } from './rootKeys';

export function useEarnings(): UseQueryResult<Earnings> {
  return useQuery({
    queryKey: [rootKeys.deals, 'earnings'],
    queryFn: () => getEarnings(),
    ...getPersistenceOptions({ isPinned: true }),
  });
}

export function usePayouts(
  params: ListPayoutsParams,
): UseInfiniteQueryResult<InfiniteData<PageDealSummary>> {
  return useInfiniteQuery({
    queryKey: [rootKeys.deals, 'payouts', params],
    queryFn: ({ pageParam, signal }) => listPayouts({ ...params, cursor: pageParam }, { signal }),
    ...cursorPaging,
    ...getPersistenceOptions(),
  });
}
