import { type AdminProfile, getCurrentAdmin } from '@moftah/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isSessionError, SESSION_QUERY_KEY } from '../lib/queryClient';

async function findCurrentAdmin(): Promise<AdminProfile | null> {
  try {
    return await getCurrentAdmin();
  } catch (error) {
    if (isSessionError(error)) return null;
    throw error;
  }
}

/** The data is null while nobody is signed in. */
export function useCurrentAdmin(): UseQueryResult<AdminProfile | null> {
  return useQuery({ queryKey: SESSION_QUERY_KEY, queryFn: findCurrentAdmin, staleTime: 'static' });
}
