import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Shows the spinner only for a pull, not for a background refetch. */
export function usePullToRefresh(refetch?: () => Promise<unknown>): RefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    // An offline refetch stays pending until the connection returns.
    setIsRefreshing(onlineManager.isOnline());
    void refetch?.().finally(() => setIsRefreshing(false));
  }

  return { refreshing: isRefreshing, onRefresh: startRefresh };
}
