import {
  type ApplicationReceipt,
  getApplicationProgress,
  type MemberFields,
  submitApplication,
} from '@moftah/api-client';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { loadApplication, saveApplication } from '@/lib/applicationStorage';
import { buildBearerOptions } from '@/lib/authorization';
import { getAppLanguage } from '@/lib/language';
import type { PickedPhoto } from '@/services/photoPicker';

import { type PhotoMutation, usePhotoMutation } from './media';

const STORED_APPLICATION_KEY = ['application', 'stored'];
const POLL_INTERVAL_MS = 30_000;

type ApplicationFields = MemberFields & { photo: PickedPhoto };

export function useStoredApplication(): UseQueryResult<ApplicationReceipt | null> {
  return useQuery({
    queryKey: STORED_APPLICATION_KEY,
    queryFn: loadApplication,
    networkMode: 'always',
  });
}

/** Polls the application until it is reviewed, and stores each state for offline restarts. */
export function useApplicationProgress({
  id,
  statusToken,
}: ApplicationReceipt): UseQueryResult<ApplicationReceipt> {
  const storeApplication = useStoreApplication();
  return useQuery({
    queryKey: ['application', 'progress', id],
    // The signal keeps a late response from storing an application that was deleted or replaced.
    queryFn: async ({ signal }) => {
      const progress = await getApplicationProgress({ ...buildBearerOptions(statusToken), signal });
      return storeApplication({ ...progress, statusToken });
    },
    staleTime: 0,
    refetchInterval: (query) => (query.state.data?.reviewedAt ? false : POLL_INTERVAL_MS),
  });
}

export function useSubmitApplication(): PhotoMutation<ApplicationReceipt, ApplicationFields> {
  const storeApplication = useStoreApplication();
  return usePhotoMutation('application_document', async (documentId, { photo: _, ...fields }) =>
    storeApplication(
      await submitApplication({ ...fields, documentId, language: getAppLanguage() }),
    ),
  );
}

function useStoreApplication(): (application: ApplicationReceipt) => Promise<ApplicationReceipt> {
  const queryClient = useQueryClient();
  return async (application) => {
    await saveApplication(application);
    queryClient.setQueryData(STORED_APPLICATION_KEY, application);
    return application;
  };
}
