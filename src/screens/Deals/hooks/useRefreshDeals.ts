import { useQueryClient } from '@tanstack/react-query';

import { refetchResources } from '@/queries/invalidation';

/** Returns a function that refetches a list together with the counts and totals above it. */
export function useRefreshDeals(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => refetchResources(queryClient, ['deals']);
}
