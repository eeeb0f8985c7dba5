import {
  changeDealStage,
  changeSalePrice,
  createDeal,
  type DealCounts,
  type DealCreate,
  type DealDetail,
  getDeal,
  getDealCounts,
  listDeals,
  type ListDealsParams,
  markDealInvoiced,
  type PageDealSummary,
  removeDealShare,
  setDealShare,
  type StageUpdate,
} from '@moftah/api-client';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { cursorPaging } from '@/lib/paging';
import { getPersistenceOptions } from '@/lib/queryPersistence';

import { useInvalidateRecord } from './invalidation';
import { rootKeys } from './rootKeys';

type DealMutation<Variables = void> = UseMutationResult<DealDetail, Error, Variables>;

function getDealKey(dealId: string): string[] {
  return [rootKeys.deals, 'detail', dealId];
}

export function useDeals(
  params: ListDealsParams,
): UseInfiniteQueryResult<InfiniteData<PageDealSummary>> {
  return useInfiniteQuery({
    queryKey: [rootKeys.deals, 'list', params],
    queryFn: ({ pageParam, signal }) => listDeals({ ...params, cursor: pageParam }, { signal }),
    ...cursorPaging,
    ...getPersistenceOptions({ isPinned: params.isActive }),
  });
}

export function useDealCounts(): UseQueryResult<DealCounts> {
  return useQuery({
    queryKey: [rootKeys.deals, 'counts'],
    queryFn: () => getDealCounts(),
    ...getPersistenceOptions({ isPinned: true }),
  });
}

export function useDeal(dealId: string): UseQueryResult<DealDetail> {
  return useQuery({
    queryKey: getDealKey(dealId),
    queryFn: () => getDeal(dealId),
    ...getPersistenceOptions(),
  });
}

/** Also refetches after a failure, which usually means that the deal on screen is outdated. */
function useDealMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<DealDetail>,
): DealMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (deal) => queryClient.setQueryData(getDealKey(deal.id), deal),
    onSettled: useInvalidateRecord('deal'),
  });
}

export function useCreateDeal(): DealMutation<DealCreate> {
  return useDealMutation((deal) => createDeal(deal));
}

export function useChangeDealStage(dealId: string): DealMutation<StageUpdate> {
  return useDealMutation((update) => changeDealStage(dealId, update));
}

export function useChangeSalePrice(dealId: string): DealMutation<number> {
  return useDealMutation((salePriceEgp) => changeSalePrice(dealId, { salePriceEgp }));
}

export function useMarkDealInvoiced(dealId: string): DealMutation {
  return useDealMutation(() => markDealInvoiced(dealId));
}

export function useSetDealShare(dealId: string, memberId: string): DealMutation<number> {
  return useDealMutation((sharePct) => setDealShare(dealId, memberId, { sharePct }));
}

export function useRemoveDealShare(dealId: string, memberId: string): DealMutation {
  return useDealMutation(() => removeDealShare(dealId, memberId));
}
