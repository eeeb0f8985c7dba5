import {
  cancelAccountDeletion,
  getSupportContact,
  type Language,
  type MemberProfile,
  type ProfileDetailsUpdate,
  requestAccountDeletion,
  type SupportContact,
  updateLanguage,
  updateLogo,
  updateProfileDetails,
} from '@moftah/api-client';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { switchLanguage } from '@/lib/language';
import type { PickedPhoto } from '@/services/photoPicker';

import { type PhotoMutation, usePhotoMutation } from './media';
import { rootKeys } from './rootKeys';

const LANGUAGE_UPDATE_TIMEOUT_MS = 2_000;

type ProfileMutation<Variables = void> = UseMutationResult<MemberProfile, Error, Variables>;

function useProfileMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<MemberProfile>,
): ProfileMutation<Variables> {
  const { updateMember } = useSession();
  return useMutation({ mutationFn, onSuccess: updateMember });
}

export function useSupportContact(): UseQueryResult<SupportContact> {
  return useQuery({ queryKey: [rootKeys.profile, 'support'], queryFn: () => getSupportContact() });
}

export function useUpdateProfileDetails(): ProfileMutation<ProfileDetailsUpdate> {
  return useProfileMutation((details) => updateProfileDetails(details));
}

export function useUploadLogo(): PhotoMutation<void, { photo: PickedPhoto }> {
  const { updateMember } = useSession();
  return usePhotoMutation('firm_logo', (logoId) => updateLogo({ logoId }).then(updateMember));
}

export function useRemoveLogo(): ProfileMutation {
  return useProfileMutation(() => updateLogo({ logoId: null }));
}

export function useRequestAccountDeletion(): ProfileMutation {
  return useProfileMutation(() => requestAccountDeletion());
}

export function useCancelAccountDeletion(): ProfileMutation {
  return useProfileMutation(() => cancelAccountDeletion());
}

/** Switches the app even if the server is unreachable; the session reports the language later. */
export function useSwitchMemberLanguage(): ProfileMutation<Language> {
  const { layoutDirection } = useServices();
  return useMutation({
    mutationFn: (language) => updateLanguage({ language }, { timeout: LANGUAGE_UPDATE_TIMEOUT_MS }),
    onSettled: (_member, _error, language) => switchLanguage(language, layoutDirection),
  });
}
