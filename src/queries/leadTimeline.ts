import {
  deleteLeadNote,
  listLeadTimeline,
  type PageTimelineEntry,
  saveLeadNote,
} from '@moftah/api-client';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';

import { cursorPaging } from '@/lib/paging';
import { getPersistenceOptions } from '@/lib/queryPersistence';

import { useInvalidateResources } from './invalidation';
import { rootKeys } from './rootKeys';

export function useLeadTimeline(
  leadId: string,
): UseInfiniteQueryResult<InfiniteData<PageTimelineEntry>> {
  return useInfiniteQuery({
    queryKey: [rootKeys.leads, 'timeline', leadId],
    queryFn: ({ pageParam }) => listLeadTimeline(leadId, { cursor: pageParam }),
    ...cursorPaging,
    ...getPersistenceOptions(),
  });
}

export function useSaveNote(
  leadId: string,
  noteId: string,
): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (text) => saveLeadNote(leadId, noteId, { text }),
    onSuccess: useInvalidateResources('leads'),
  });
}

export function useDeleteNote(
  leadId: string,
  noteId: string,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => deleteLeadNote(leadId, noteId),
    onSuccess: useInvalidateResources('leads'),
  });
}
