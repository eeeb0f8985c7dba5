import {
  checkCilConflict,
  type CilConflictCheck,
  type CilCreate,
  type CilSummary,
  getCil,
  listCils,
  type ListCilsParams,
  type PageCilSummary,
  registerCil,
  withdrawCil,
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

function getCilKey(cilId: string): string[] {
  return [rootKeys.cils, 'detail', cilId];
}

export function useCils(
  params: ListCilsParams,
): UseInfiniteQueryResult<InfiniteData<PageCilSummary>> {
  return useInfiniteQuery({
    queryKey: [rootKeys.cils, 'list', params],
    queryFn: ({ pageParam }) => listCils({ ...params, cursor: pageParam }),
    ...cursorPaging,
    ...getPersistenceOptions(),
  });
}

export function useCil(cilId: string): UseQueryResult<CilSummary> {
  return useQuery({
    queryKey: getCilKey(cilId),
    queryFn: () => getCil(cilId),
    ...getPersistenceOptions(),
  });
}

export function useCilConflictCheck(params: CilCreate): UseQueryResult<CilConflictCheck> {
  return useQuery({
    queryKey: [rootKeys.cils, 'conflict', params],
    queryFn: () => checkCilConflict(params),
    // Another member can register at any time, so an earlier answer is never reused.
    gcTime: 0,
  });
}

export function useRegisterCil(): UseMutationResult<CilSummary, Error, CilCreate> {
  return useRecordMutation('cil', getCilKey, (body) => registerCil(body));
}

export function useWithdrawCil(cilId: string): UseMutationResult<CilSummary, Error, void> {
  return useRecordMutation('cil', getCilKey, () => withdrawCil(cilId));
}
