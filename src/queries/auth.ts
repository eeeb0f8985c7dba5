import { type Credentials, logInMember, type LoginResponse } from '@moftah/api-client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/contexts/SessionContext';

export function useSignIn(): UseMutationResult<LoginResponse, Error, Credentials> {
  const { startSession } = useSession();
  return useMutation({
    mutationFn: (credentials) => logInMember(credentials),
    onSuccess: (session) => startSession(session),
  });
}
