import {
  getUnit,
  listUnits,
  type ListUnitsParams,
  type UnitDetail,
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

import { rootKeys } from './rootKeys';

export function useUnits(params: ListUnitsParams): UseInfiniteQueryResult<InfiniteData<UnitPage>> {
  return useInfiniteQuery({
    queryKey: [rootKeys.units, 'list', params],
    queryFn: ({ pageParam, signal }) => listUnits({ ...params, cursor: pageParam }, { signal }),
    placeholderData: keepPreviousData,
    ...cursorPaging,
  });
}

export function useUnit(unitId: string | undefined): UseQueryResult<UnitDetail> {
  return useQuery({
    queryKey: [rootKeys.units, 'detail', unitId],
    queryFn: unitId ? () => getUnit(unitId) : skipToken,
  });
}
