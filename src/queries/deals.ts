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
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { cursorPaging } from '@/lib/paging';
import { getPersistenceOptions } from '@/lib/queryPersistence';

import { useRecordMutation } from './recordMutation';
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

export function useCreateDeal(): DealMutation<DealCreate> {
  return useRecordMutation('deal', getDealKey, (deal) => createDeal(deal));
}

export function useChangeDealStage(dealId: string): DealMutation<StageUpdate> {
  return useRecordMutation('deal', getDealKey, (update) => changeDealStage(dealId, update));
}

export function useChangeSalePrice(dealId: string): DealMutation<number> {
  return useRecordMutation('deal', getDealKey, (salePriceEgp) =>
    changeSalePrice(dealId, { salePriceEgp }),
  );
}

export function useMarkDealInvoiced(dealId: string): DealMutation {
  return useRecordMutation('deal', getDealKey, () => markDealInvoiced(dealId));
}

export function useSetDealShare(dealId: string, memberId: string): DealMutation<number> {
  return useRecordMutation('deal', getDealKey, (sharePct) =>
    setDealShare(dealId, memberId, { sharePct }),
  );
}

export function useRemoveDealShare(dealId: string, memberId: string): DealMutation {
  return useRecordMutation('deal', getDealKey, () => removeDealShare(dealId, memberId));
}
