import {
  bookVisit,
  cancelVisit,
  getVisit,
  listOpenVisitSlots,
  listVisits,
  type PageVisitSlotSummary,
  type PageVisitSummary,
  type VisitCreate,
  type VisitPeriod,
  type VisitSummary,
} from '@moftah/api-client';
import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { cursorPaging } from '@/lib/paging';

import { rootKeys, useInvalidateResources } from './rootKeys';

const getDetailKey = (visitId: string): string[] => [rootKeys.visits, 'detail', visitId];

export type OpenSlotsQuery = UseInfiniteQueryResult<InfiniteData<PageVisitSlotSummary>>;

export function useOpenVisitSlots(projectId: string | undefined): OpenSlotsQuery {
  return useInfiniteQuery({
    queryKey: [rootKeys.visits, 'slots', projectId],
    queryFn: projectId
      ? ({ pageParam }) => listOpenVisitSlots(projectId, { cursor: pageParam })
      : skipToken,
    // Other members take seats at any time.
    staleTime: 0,
    ...cursorPaging,
  });
}

export function useVisits(
  period: VisitPeriod,
): UseInfiniteQueryResult<InfiniteData<PageVisitSummary>> {
  return useInfiniteQuery({
    queryKey: [rootKeys.visits, 'list', period],
    queryFn: ({ pageParam }) => listVisits({ period, cursor: pageParam }),
    ...cursorPaging,
  });
}

export function useVisit(visitId: string): UseQueryResult<VisitSummary> {
  return useQuery({ queryKey: getDetailKey(visitId), queryFn: () => getVisit(visitId) });
}

function useVisitMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<VisitSummary>,
): UseMutationResult<VisitSummary, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (visit) => queryClient.setQueryData(getDetailKey(visit.id), visit),
    // A conflict also means that the cached slots or visits are out of date.
    onSettled: useInvalidateResources('visits', 'leads', 'home'),
  });
}

export function useBookVisit(): UseMutationResult<VisitSummary, Error, VisitCreate> {
  return useVisitMutation((visit) => bookVisit(visit));
}

export function useCancelVisit(): UseMutationResult<VisitSummary, Error, string> {
  return useVisitMutation((visitId) => cancelVisit(visitId));
}
