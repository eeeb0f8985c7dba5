import { useLeadQueue } from '@/contexts/LeadQueueContext';
import {
  type LeadFilter,
  type ListedLead,
  matchesFilter,
  matchesSearch,
  omitDeliveredLeads,
} from '@/lib/leads';
import { flattenPages } from '@/lib/paging';
import { useLeads } from '@/queries/leads';

import { useIsOnline } from './useIsOnline';

interface LeadSearch {
  query: ReturnType<typeof useLeads>;
  leads: ListedLead[];
}

/** Returns the matching queued leads and then the server's. Offline, it filters the cached list. */
export function useLeadSearch(searchQuery: string, filter: LeadFilter = 'all'): LeadSearch {
  const isOnline = useIsOnline();
  const { queuedLeads } = useLeadQueue();
  const isFollowUpDue = filter === 'followUpDue';
  const status = isFollowUpDue || filter === 'all' ? undefined : filter;
  const query = useLeads(isOnline ? { searchQuery, status, isFollowUpDue } : {});

  const isMatch = (lead: ListedLead): boolean =>
    matchesFilter(lead, filter) && matchesSearch(lead, searchQuery);
  const loadedLeads = flattenPages(query.data);
  const unsentLeads = omitDeliveredLeads(queuedLeads, loadedLeads);
  const savedLeads = loadedLeads.filter(
    (lead) => (isOnline || isMatch(lead)) && !unsentLeads.some(({ id }) => id === lead.id),
  );
  return { query, leads: [...unsentLeads.filter(isMatch), ...savedLeads] };
}
