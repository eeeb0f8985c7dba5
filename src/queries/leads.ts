import {
  countLeads,
  createLead,
  getLead,
  type LeadCounts,
  type LeadCreate,
  type LeadDetail,
  type LeadSummary,
  type LeadUpdate,
  listLeads,
  type ListLeadsParams,
  type PageLeadListItem,
  updateLead,
} from '@moftah/api-client';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { cursorPaging, flattenPages } from '@/lib/paging';
import { getPersistenceOptions } from '@/lib/queryPersistence';

import { useInvalidateRecord } from './invalidation';
import { rootKeys } from './rootKeys';

type LeadPages = InfiniteData<PageLeadListItem>;

// The API's largest page, because the unfiltered list is what a member can search offline.
const UNFILTERED_PAGE_SIZE = 100;
const UNFILTERED_LIST_KEY = [rootKeys.leads, 'list', {}];

export function useLeads(params: ListLeadsParams): UseInfiniteQueryResult<LeadPages> {
  const filters = { ...params, searchQuery: params.searchQuery?.trim() || undefined };
  const isUnfiltered = !Object.values(filters).some(Boolean);
  const limit = isUnfiltered ? UNFILTERED_PAGE_SIZE : filters.limit;
  return useInfiniteQuery({
    queryKey: isUnfiltered ? UNFILTERED_LIST_KEY : [rootKeys.leads, 'list', filters],
    queryFn: ({ pageParam, signal }) =>
      listLeads({ ...filters, limit, cursor: pageParam }, { signal }),
    placeholderData: keepPreviousData,
    ...cursorPaging,
    ...(isUnfiltered && getPersistenceOptions({ isPinned: true })),
  });
}

export function useLeadsWithPhone(phone: string | null): UseQueryResult<PageLeadListItem> {
  return useQuery({
    queryKey: [rootKeys.leads, 'phone', phone],
    queryFn: phone ? ({ signal }) => listLeads({ phone }, { signal }) : skipToken,
  });
}

export function useLeadCounts(): UseQueryResult<LeadCounts> {
  return useQuery({
    queryKey: [rootKeys.leads, 'counts'],
    queryFn: () => countLeads(),
    ...getPersistenceOptions({ isPinned: true }),
  });
}

/** Until the server answers, and offline, the data is the lead's row in the cached list. */
export function useLead(leadId: string | undefined): UseQueryResult<LeadDetail> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [rootKeys.leads, 'detail', leadId],
    queryFn: leadId ? () => getLead(leadId) : skipToken,
    placeholderData() {
      const cachedLeads = flattenPages(queryClient.getQueryData<LeadPages>(UNFILTERED_LIST_KEY));
      const lead = cachedLeads.find(({ id }) => id === leadId);
      return lead && { ...lead, isPhoneLocked: false, isStatusLocked: false };
    },
    ...getPersistenceOptions(),
  });
}

/** Adds lead to the cached list, where it stays if the connection drops before the refetch. */
export async function cacheCreatedLead(queryClient: QueryClient, lead: LeadSummary): Promise<void> {
  // The response to a request that is already in flight may lack the lead.
  await queryClient.cancelQueries({ queryKey: [rootKeys.leads] });
  queryClient.setQueryData<LeadPages>(UNFILTERED_LIST_KEY, (data) => {
    if (!data || flattenPages(data).some(({ id }) => id === lead.id)) return data;
    const pages = data.pages.map((page, index) =>
      index === 0 ? { ...page, items: [{ ...lead, isProtected: false }, ...page.items] } : page,
    );
    return { ...data, pages };
  });
  const leadsRefetch = queryClient.invalidateQueries({ queryKey: [rootKeys.leads] });
  void queryClient.invalidateQueries({ queryKey: [rootKeys.home] });
  // Without a cached list, a lead that left the queue now would vanish until the list has loaded.
  if (!queryClient.getQueryData(UNFILTERED_LIST_KEY)) await leadsRefetch;
}

export function useCreateLead(): UseMutationResult<LeadSummary, Error, LeadCreate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (lead) => createLead(lead),
    onSuccess: (lead) => cacheCreatedLead(queryClient, lead),
  });
}

export function useUpdateLead(leadId: string): UseMutationResult<LeadDetail, Error, LeadUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => updateLead(leadId, changes),
    onSuccess: (lead) => queryClient.setQueryData([rootKeys.leads, 'detail', leadId], lead),
    onSettled: useInvalidateRecord('lead'),
  });
}
