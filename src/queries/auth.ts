import {
  changeMemberPassword,
  type CodeRedemption,
  type Credentials,
  logInMember,
  type LoginResponse,
  type PasswordChange,
  requestPasswordReset,
  type ResetRequest,
  setMemberPassword,
} from '@moftah/api-client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/contexts/SessionContext';
import { deleteApplication } from '@/lib/applicationStorage';
import { buildBearerOptions } from '@/lib/authorization';
import { reportAppLanguage } from '@/lib/language';

function useCompleteSignIn(): (session: LoginResponse) => Promise<void> {
  const { startSession } = useSession();
  return async ({ token, member }) => {
    await deleteApplication(member.email);
    // Reported before Home loads its notifications. After a failure the session reports it again.
    const updatedMember = await reportAppLanguage(member, buildBearerOptions(token)).catch(
      () => member,
    );
    await startSession({ token, member: updatedMember });
  };
}

export function useSignIn(): UseMutationResult<LoginResponse, Error, Credentials> {
  const onSuccess = useCompleteSignIn();
  return useMutation({ mutationFn: (credentials) => logInMember(credentials), onSuccess });
}

export function useRequestPasswordReset(): UseMutationResult<void, Error, ResetRequest> {
  return useMutation({ mutationFn: (request) => requestPasswordReset(request) });
}

/** Sets the password with an invitation or reset code, and signs in. */
export function useSetPassword(): UseMutationResult<LoginResponse, Error, CodeRedemption> {
  const onSuccess = useCompleteSignIn();
  return useMutation({ mutationFn: (redemption) => setMemberPassword(redemption), onSuccess });
}

export function useChangePassword(): UseMutationResult<void, Error, PasswordChange> {
  return useMutation({ mutationFn: (change) => changeMemberPassword(change) });
}
