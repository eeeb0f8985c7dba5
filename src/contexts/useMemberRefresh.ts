import { getProfile, type MemberProfile } from '@moftah/api-client';
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { reportAppLanguage } from '@/lib/language';

import { useServices } from './ServicesContext';

/**
 * Fetches the member when the session of token starts, reconnects or returns to the foreground.
 *
 * Returns a function that cancels the request in flight, so that it cannot overwrite a newer edit.
 */
export function useMemberRefresh(
  token: string | undefined,
  onRefresh: (member: MemberProfile) => void,
): () => void {
  const { connectivity } = useServices();
  const controllerRef = useRef<AbortController>(null);
  const cancelRefresh = useCallback(() => controllerRef.current?.abort(), []);

  useEffect(() => {
    if (!token) return;

    function refreshMember(): void {
      cancelRefresh();
      controllerRef.current = new AbortController();
      const requestOptions = { signal: controllerRef.current.signal };
      getProfile(requestOptions)
        .then((member) => reportAppLanguage(member, requestOptions))
        // After a failure the cached member stays until the next refresh.
        .then(onRefresh, () => {});
    }

    const unsubscribe = connectivity.subscribe((isOnline) => isOnline && refreshMember());
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refreshMember(),
    );
    return () => {
      unsubscribe();
      subscription.remove();
      cancelRefresh();
    };
  }, [token, connectivity, onRefresh, cancelRefresh]);

  return cancelRefresh;
}
