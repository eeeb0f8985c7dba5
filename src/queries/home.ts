import { getHome, type HomeSummary } from '@moftah/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getPersistenceOptions } from '@/lib/queryPersistence';

import { rootKeys } from './rootKeys';

export function useHome(): UseQueryResult<HomeSummary> {
  return useQuery({
    queryKey: [rootKeys.home],
    queryFn: () => getHome(),
    ...getPersistenceOptions({ isPinned: true }),
  });
}
