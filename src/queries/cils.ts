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
    queryKey: [rootKeys.cils, 'detail', cilId],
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

function useCilMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<CilSummary>,
): UseMutationResult<CilSummary, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (cil) => queryClient.setQueryData([rootKeys.cils, 'detail', cil.id], cil),
    // A 409 also means that the cached state is out of date.
    onSettled: useInvalidateRecord('cil'),
  });
}

export function useRegisterCil(): UseMutationResult<CilSummary, Error, CilCreate> {
  return useCilMutation((body) => registerCil(body));
}

export function useWithdrawCil(cilId: string): UseMutationResult<CilSummary, Error, void> {
  return useCilMutation(() => withdrawCil(cilId));
}
