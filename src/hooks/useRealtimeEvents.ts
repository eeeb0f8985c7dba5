import type { RealtimeEvent } from '@moftah/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { RealtimeClient } from '@/lib/realtimeClient';
import { refetchResources } from '@/queries/invalidation';
import { rootKeys } from '@/queries/rootKeys';

import { useIsOnline } from './useIsOnline';

// One transaction can publish several events, and they should cause one refetch.
const BATCH_WINDOW_MS = 100;

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Holds the socket while the app is online and in the foreground, and refetches on connection. */
export function useRealtimeEvents(onEvents: (events: RealtimeEvent[]) => void): void {
  const { apiUrl } = useServices();
  const token = useSession().session?.token;
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const emitEvents = useEffectEvent(onEvents);

  useEffect(() => {
    if (!token || !isOnline || isInBackground) return;
    const batch: RealtimeEvent[] = [];
    let batchTimer: ReturnType<typeof setTimeout> | undefined;
    const client = new RealtimeClient({
      apiUrl,
      token,
      onReady: () => void refetchResources(queryClient, Object.values(rootKeys)),
      onEvent(event) {
        if (batch.length === 0) {
          batchTimer = setTimeout(() => emitEvents(batch.splice(0)), BATCH_WINDOW_MS);
        }
        batch.push(event);
      },
      // The 401 or 403 of this request ends the session with its reason.
      onTokenRefused: () => void refetchResources(queryClient, ['notifications']),
    });
    client.connect();
    return () => {
      clearTimeout(batchTimer);
      client.disconnect();
    };
  }, [apiUrl, token, isOnline, isInBackground, queryClient]);
}
