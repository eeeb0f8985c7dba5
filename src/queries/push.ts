import { registerPushDevice, setPushPreference } from '@moftah/api-client';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useMember, useSession } from '@/contexts/SessionContext';
import type { PushPermission } from '@/services/push';

const PERMISSION_QUERY_KEY = ['push', 'permission'];
const REGISTRATION_STALE_TIME_MS = 60 * 60 * 1000;

/** Reads the permission again whenever the app returns from the background. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export function useIsPushEnabled(): boolean {
  const { pushOptIn } = useMember();
  return usePushPermission() === 'granted' && pushOptIn;
}

/**
 * Sends this phone's token to the server while push is enabled, and again when the result is
 * stale, because the system rotates tokens. Its data is false if the phone has no token.
 */
export function usePushRegistration(): UseQueryResult<boolean> {
  const { push } = useServices();
  return useQuery({
    queryKey: ['push', 'registration'],
    async queryFn() {
      const registration = await push.register();
      if (registration) await registerPushDevice(registration);
      return registration !== null;
    },
    enabled: useIsPushEnabled(),
    staleTime: REGISTRATION_STALE_TIME_MS,
  });
}

/** Opts in or out, and resolves to whether push is now enabled on this phone. */
export function useSetPushOptIn(): UseMutationResult<boolean, Error, boolean> {
  const { push } = useServices();
  const { updateMember } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(pushOptIn) {
      const permission = await (pushOptIn ? push.requestPermission() : push.getPermission());
      queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
      // The opt-in is stored after a denial too, so that a later grant in Settings takes effect.
      updateMember(await setPushPreference({ pushOptIn }));
      return pushOptIn && permission === 'granted';
    },
  });
}
