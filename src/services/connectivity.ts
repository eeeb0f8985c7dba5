import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface ConnectivityService {
  /** Calls listener with the current state and with each change. Returns an unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** Online means that the Moftah server answers, not that the phone has a network. */
export function createConnectivityService(apiUrl: string): ConnectivityService {
  NetInfo.configure({
    reachabilityUrl: new URL('/reachability', apiUrl).href,
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });
  // A suspended app misses network changes, and its last check may have failed in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return {
    subscribe: (listener) =>
      // Both values are null until they are known.
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
