import {
  getUnit,
  getUnitCount,
  type GetUnitCountParams,
  getUnitFilterOptions,
  listUnits,
  type ListUnitsParams,
  type UnitDetail,
  type UnitFilterOptions,
  type UnitPage,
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

export function useUnits(params: ListUnitsParams): UseInfiniteQueryResult<InfiniteData<UnitPage>> {
  return useInfiniteQuery({
    queryKey: [rootKeys.units, 'list', params],
    queryFn: ({ pageParam, signal }) => listUnits({ ...params, cursor: pageParam }, { signal }),
    placeholderData: keepPreviousData,
    ...cursorPaging,
    ...getListPersistenceOptions(params),
  });
}

export function useUnit(unitId: string | undefined): UseQueryResult<UnitDetail> {
  return useQuery({
    queryKey: [rootKeys.units, 'detail', unitId],
    queryFn: unitId ? () => getUnit(unitId) : skipToken,
    ...getPersistenceOptions(),
  });
}

/** Returns the number of units that match params, or undefined if it cannot be fetched. */
export function useUnitCount(params: GetUnitCountParams): number | undefined {
  const { data, isPaused } = useQuery({
    queryKey: [rootKeys.units, 'count', params],
    queryFn: ({ signal }) => getUnitCount(params, { signal }),
    placeholderData: keepPreviousData,
  });
  return isPaused ? undefined : data?.totalCount;
}

export function useUnitFilterOptions(): UseQueryResult<UnitFilterOptions> {
  return useQuery({
    queryKey: [rootKeys.projects, 'filterOptions'],
    queryFn: () => getUnitFilterOptions(),
    ...getPersistenceOptions({ isPinned: true }),
  });
}
