import { type AdminQueues, getQueues } from '@moftah/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

const REFETCH_INTERVAL_MS = 15_000;

export function useQueues(): UseQueryResult<AdminQueues> {
  return useQuery({
    queryKey: ['queues'],
    queryFn: () => getQueues(),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
