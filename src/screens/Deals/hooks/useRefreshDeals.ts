import { useQueryClient } from '@tanstack/react-query';

import { rootKeys } from '@/queries/rootKeys';

/** Returns a function that refetches a list together with the counts and totals above it. */
export function useRefreshDeals(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [rootKeys.deals] });
}
