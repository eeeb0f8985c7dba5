import {
  createLead,
  getLead,
  type LeadCreate,
  type LeadSummary,
  listLeads,
  type ListLeadsParams,
  type PageLeadSummary,
} from '@moftah/api-client';
import {
  type InfiniteData,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { cursorPaging } from '@/lib/paging';

import { rootKeys, useInvalidateResources } from './rootKeys';

export function useLeads(
  params: ListLeadsParams,
): UseInfiniteQueryResult<InfiniteData<PageLeadSummary>> {
  return useInfiniteQuery({
    queryKey: [rootKeys.leads, 'list', params],
    queryFn: ({ pageParam, signal }) => listLeads({ ...params, cursor: pageParam }, { signal }),
    placeholderData: keepPreviousData,
    ...cursorPaging,
  });
}

export function useLead(leadId: string | undefined): UseQueryResult<LeadSummary> {
  return useQuery({
    queryKey: [rootKeys.leads, 'detail', leadId],
    queryFn: leadId ? () => getLead(leadId) : skipToken,
  });
}

export function useCreateLead(): UseMutationResult<LeadSummary, Error, LeadCreate> {
  const onSuccess = useInvalidateResources('leads', 'home');
  return useMutation({ mutationFn: (lead) => createLead(lead), onSuccess });
}
