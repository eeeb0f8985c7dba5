import { listMembers, type ListMembersParams, type PageMemberReference } from '@moftah/api-client';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { cursorPaging } from '@/lib/paging';

/** Lists the other active members, with whom a deal can be split. */
export function usePartners(
  params: ListMembersParams,
): UseInfiniteQueryResult<InfiniteData<PageMemberReference>> {
  return useInfiniteQuery({
    queryKey: ['partners', params],
    queryFn: ({ pageParam, signal }) => listMembers({ ...params, cursor: pageParam }, { signal }),
    placeholderData: keepPreviousData,
    ...cursorPaging,
  });
}
