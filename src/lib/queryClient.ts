import { getErrorStatus } from '@moftah/api-client';
import { QueryClient } from '@tanstack/react-query';

export const STALE_TIME_MS = 30_000;

function shouldRetry(failureCount: number, error: unknown): boolean {
  const status = getErrorStatus(error);
  return failureCount < 1 && (status === undefined || status >= 500);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, retry: shouldRetry },
      // Offline, a mutation fails at once instead of running at an unexpected later time.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
