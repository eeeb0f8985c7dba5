import { type Query, type QueryClient, useQueryClient } from '@tanstack/react-query';

import type { RecordType } from '@/lib/notifications';

import type { RootKey } from './rootKeys';

export type ChangedRecordType = RecordType | 'quote';

/** The resources whose screens show a record of each type, apart from Home, which shows all. */
const RESOURCES_BY_RECORD_TYPE: Record<ChangedRecordType, RootKey[]> = {
  lead: ['leads', 'cils', 'deals', 'offers', 'quotes', 'visits'],
  cil: ['cils', 'leads'],
  deal: ['deals', 'leads', 'offers', 'projects', 'quotes', 'units'],
  offer: ['offers', 'deals'],
  quote: ['quotes', 'leads'],
  visit: ['visits', 'leads'],
  project: ['projects'],
  unit: ['units', 'deals', 'leads', 'projects', 'quotes'],
};

export function listAffectedResources(recordType: ChangedRecordType): RootKey[] {
  return ['home', ...RESOURCES_BY_RECORD_TYPE[recordType]];
}

/** Resolves when the mounted queries of resources have data that was requested after this call. */
export async function refetchResources(
  queryClient: QueryClient,
  resources: RootKey[],
): Promise<void> {
  const predicate = ({ queryKey }: Query): boolean =>
    resources.some((resource) => resource === queryKey[0]);
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);

  await queryClient.invalidateQueries({ predicate });
  // An invalidation does not replace a query's first request, whose response can predate the change.
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}

/** Returns a function that refetches the queries of resources without waiting for them. */
export function useInvalidateResources(...resources: RootKey[]): () => void {
  const queryClient = useQueryClient();
  return () => void refetchResources(queryClient, resources);
}

/** Returns a function that refetches every resource that shows a record of recordType. */
export function useInvalidateRecord(recordType: ChangedRecordType): () => void {
  return useInvalidateResources(...listAffectedResources(recordType));
}
