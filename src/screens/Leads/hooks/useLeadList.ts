import type { LeadCounts, LeadStatus } from '@moftah/api-client';

import { useLeadQueue } from '@/contexts/LeadQueueContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { type ListedLead, matchesSearch } from '@/lib/leads';
import { flattenPages } from '@/lib/paging';
import { useLeadCounts, useLeads } from '@/queries/leads';

interface LeadList {
  query: ReturnType<typeof useLeads>;
  searchQuery: string;
  leads: ListedLead[];
  counts: LeadCounts | undefined;
  pendingCount: number;
  refetchList: () => Promise<unknown>;
}

/** Returns the queued leads followed by the server's. Offline, it filters the cached list. */
export function useLeadList(searchText: string, status: LeadStatus | undefined): LeadList {
  const isOnline = useIsOnline();
  const { queuedLeads } = useLeadQueue();
  const searchQuery = useDebouncedValue(searchText);
  const query = useLeads(isOnline ? { searchQuery, status } : {});
  const { data: savedCounts, refetch: refetchCounts } = useLeadCounts();

  function matchesFilters(lead: ListedLead): boolean {
    return (!status || lead.status === status) && matchesSearch(lead, searchQuery);
  }

  const savedLeads = flattenPages(query.data).filter((lead) => isOnline || matchesFilters(lead));
  const unsavedLeads = queuedLeads.filter(
    (lead) => matchesFilters(lead) && !savedLeads.some(({ id }) => id === lead.id),
  );
  return {
    query,
    searchQuery,
    leads: [...unsavedLeads, ...savedLeads],
    counts: savedCounts && {
      ...savedCounts,
      total: savedCounts.total + queuedLeads.length,
      new: savedCounts.new + queuedLeads.length,
    },
    pendingCount: queuedLeads.filter((lead) => !lead.queueEntry?.rejectionCode).length,
    refetchList: () => Promise.all([query.refetch(), refetchCounts()]),
  };
}
