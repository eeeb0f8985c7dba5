import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';

const CHECK_INTERVAL_MS = 30 * 60 * 1000;

/** Checks at start, and on returning to the foreground, until an update has been downloaded. */
export function useIsUpdateReady(): boolean {
  const { appUpdates } = useServices();
  const { data: isUpdateReady = false } = useQuery({
    queryKey: ['appUpdate'],
    queryFn: () => appUpdates.downloadUpdate(),
    staleTime: (query) => (query.state.data ? 'static' : CHECK_INTERVAL_MS),
  });
  return isUpdateReady;
}
