import {
  getProject,
  listProjects,
  type ListProjectsParams,
  type PageProjectSummary,
  type ProjectDetail,
} from '@moftah/api-client';
import {
  type InfiniteData,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { cursorPaging } from '@/lib/paging';
import { getListPersistenceOptions, getPersistenceOptions } from '@/lib/queryPersistence';

import { rootKeys } from './rootKeys';

export function useProjects(
  params: ListProjectsParams,
): UseInfiniteQueryResult<InfiniteData<PageProjectSummary>> {
  return useInfiniteQuery({
    queryKey: [rootKeys.projects, 'list', params],
    queryFn: ({ pageParam, signal }) => listProjects({ ...params, cursor: pageParam }, { signal }),
    placeholderData: keepPreviousData,
    ...cursorPaging,
    ...getListPersistenceOptions(params),
  });
}

export function useProject(projectId: string | undefined): UseQueryResult<ProjectDetail> {
  return useQuery({
    queryKey: [rootKeys.projects, 'detail', projectId],
    queryFn: projectId ? () => getProject(projectId) : skipToken,
    ...getPersistenceOptions(),
  });
}
