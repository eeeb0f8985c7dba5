import type { LeadCounts } from '@moftah/api-client';

import { useLeadQueue } from '@/contexts/LeadQueueContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useLeadSearch } from '@/hooks/useLeadSearch';
import type { LeadFilter, ListedLead } from '@/lib/leads';
import { useLeadCounts, type useLeads } from '@/queries/leads';

interface LeadList {
  query: ReturnType<typeof useLeads>;
  searchQuery: string;
  leads: ListedLead[];
  counts: LeadCounts | undefined;
  pendingCount: number;
  refetchList: () => Promise<unknown>;
}

/** Returns the rows of the Leads tab, and its counts including the queued leads. */
export function useLeadList(searchText: string, filter: LeadFilter): LeadList {
  const { queuedLeads } = useLeadQueue();
  const searchQuery = useDebouncedValue(searchText);
  const { query, leads } = useLeadSearch(searchQuery, filter);
  const { data: savedCounts, refetch: refetchCounts } = useLeadCounts();

  return {
    query,
    searchQuery,
    leads,
    counts: savedCounts && {
      ...savedCounts,
      total: savedCounts.total + queuedLeads.length,
      new: savedCounts.new + queuedLeads.length,
    },
    pendingCount: queuedLeads.filter((lead) => !lead.queueEntry?.rejectionCode).length,
    refetchList: () => Promise.all([query.refetch(), refetchCounts()]),
  };
}
