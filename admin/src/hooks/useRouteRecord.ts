import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useParams } from 'react-router';

import { REFETCH_INTERVAL_MS } from '../lib/queryClient';

/** Loads the record that the route's `:id` names. */
export function useRouteRecord<Data>(
  resourceName: string,
  fetchRecord: (id: string) => Promise<Data>,
  getRefetchInterval?: (record: Data) => number | undefined,
): UseQueryResult<Data> {
  const { id = '' } = useParams();
  return useQuery<Data>({
    queryKey: [resourceName, id],
    queryFn: () => fetchRecord(id),
    refetchInterval: ({ state }) =>
      (state.data && getRefetchInterval?.(state.data)) ?? REFETCH_INTERVAL_MS,
  });
}
