import { listProjects, type ListProjectsParams, type PageProjectSummary } from '@moftah/api-client';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { cursorPaging } from '@/lib/paging';

import { rootKeys } from './rootKeys';

export function useProjects(
  params: ListProjectsParams,
): UseInfiniteQueryResult<InfiniteData<PageProjectSummary>> {
  return useInfiniteQuery({
    queryKey: [rootKeys.projects, 'list', params],
    queryFn: ({ pageParam, signal }) => listProjects({ ...params, cursor: pageParam }, { signal }),
    placeholderData: keepPreviousData,
    ...cursorPaging,
  });
}
