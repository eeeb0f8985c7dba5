import {
  deleteLeadSearch,
  getLeadMatchSummary,
  type LeadMatchSummary,
  listLeadMatches,
  type SavedSearchInput,
  saveLeadSearch,
  type UnitPage,
} from '@moftah/api-client';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { cursorPaging } from '@/lib/paging';
import { getPersistenceOptions } from '@/lib/queryPersistence';

import { useInvalidateResources } from './invalidation';
import { rootKeys } from './rootKeys';

interface LeadSearch {
  leadId: string;
  filters: SavedSearchInput;
}

/** The data is null if the lead has neither a saved search nor a budget. */
export function useLeadMatchSummary(leadId: string): UseQueryResult<LeadMatchSummary | null> {
  return useQuery({
    queryKey: [rootKeys.leads, 'matchSummary', leadId],
    queryFn: ({ signal }) => getLeadMatchSummary(leadId, { signal }),
    ...getPersistenceOptions(),
  });
}

export function useLeadMatches(
  leadId: string,
  params: { isRecent: boolean },
): UseInfiniteQueryResult<InfiniteData<UnitPage>> {
  return useInfiniteQuery({
    queryKey: [rootKeys.leads, 'matches', leadId, params],
    queryFn: ({ pageParam, signal }) =>
      listLeadMatches(leadId, { ...params, cursor: pageParam }, { signal }),
    ...cursorPaging,
  });
}

export function useSaveLeadSearch(): UseMutationResult<void, Error, LeadSearch> {
  return useMutation({
    mutationFn: ({ leadId, filters }) => saveLeadSearch(leadId, filters),
    onSuccess: useInvalidateResources('leads'),
  });
}

export function useDeleteLeadSearch(leadId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => deleteLeadSearch(leadId),
    onSuccess: useInvalidateResources('leads'),
  });
}
