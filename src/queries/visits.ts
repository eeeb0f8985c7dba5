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
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { cursorPaging, flattenPages } from '@/lib/paging';
import { getPersistenceOptions } from '@/lib/queryPersistence';

import { useRecordMutation } from './recordMutation';
import { rootKeys } from './rootKeys';

function getVisitKey(visitId: string): string[] {
  return [rootKeys.visits, 'detail', visitId];
}

function getVisitListKey(period: VisitPeriod): string[] {
  return [rootKeys.visits, 'list', period];
}

type VisitPages = InfiniteData<PageVisitSummary>;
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

export function useVisits(period: VisitPeriod): UseInfiniteQueryResult<VisitPages> {
  return useInfiniteQuery({
    queryKey: getVisitListKey(period),
    queryFn: ({ pageParam }) => listVisits({ period, cursor: pageParam }),
    ...cursorPaging,
    ...getPersistenceOptions({ isPinned: period === 'upcoming' }),
  });
}

/** Until the server answers, and offline, the data is the visit's row in the cached upcoming list. */
export function useVisit(visitId: string): UseQueryResult<VisitSummary> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getVisitKey(visitId),
    queryFn: () => getVisit(visitId),
    placeholderData() {
      const pages = queryClient.getQueryData<VisitPages>(getVisitListKey('upcoming'));
      return flattenPages(pages).find(({ id }) => id === visitId);
    },
    ...getPersistenceOptions(),
  });
}

export function useBookVisit(): UseMutationResult<VisitSummary, Error, VisitCreate> {
  return useRecordMutation('visit', getVisitKey, (visit) => bookVisit(visit));
}

export function useCancelVisit(): UseMutationResult<VisitSummary, Error, string> {
  return useRecordMutation('visit', getVisitKey, (visitId) => cancelVisit(visitId));
}
