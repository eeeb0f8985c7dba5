import { getErrorCode, getErrorStatus } from '@moftah/api-client';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

export const SESSION_QUERY_KEY = ['session'];
/** How often an open list or record picks up the changes of members and other admins. */
export const REFETCH_INTERVAL_MS = 30_000;

const MAX_RETRY_COUNT = 1;

export function isSessionError(error: unknown): boolean {
  return ['unauthenticated', 'access_not_active'].includes(getErrorCode(error));
}

/** Shows the sign-in page, and drops the records that the previous admin loaded. */
export function clearSession(): void {
  queryClient.setQueryData(SESSION_QUERY_KEY, null);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_QUERY_KEY[0] });
}

function handleError(error: unknown): void {
  if (isSessionError(error)) clearSession();
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleError }),
  mutationCache: new MutationCache({
    onError: handleError,
    // One change affects queues, counts and the audit log, and a 409 means that the page is stale.
    onSettled: () => void queryClient.invalidateQueries(),
  }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT && (getErrorStatus(error) ?? 500) >= 500,
    },
    // The default mode would hold a decision made offline and send it at reconnection.
    mutations: { networkMode: 'always' },
  },
});
