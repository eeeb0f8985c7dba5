import type { RealtimeEvent } from '@moftah/api-client';
import type { QueryClient } from '@tanstack/react-query';

import { getRecordType, type RecordType } from '@/lib/notifications';

import type { RootKey } from './rootKeys';

/** The resources whose screens show a record of each type, apart from Home, which shows all. */
const RESOURCES_BY_RECORD_TYPE: Record<RecordType, RootKey[]> = {
  lead: ['leads', 'cils'],
  cil: ['cils', 'leads'],
  deal: ['deals', 'leads', 'offers', 'units'],
  offer: ['offers', 'deals'],
  visit: ['visits', 'leads'],
  project: ['projects'],
  unit: ['units', 'deals', 'quotes'],
};

export function listChangedResources({ type, notificationKind }: RealtimeEvent): RootKey[] {
  if (type === 'launch.created') return ['home', ...RESOURCES_BY_RECORD_TYPE.project];
  if (type === 'deal.updated') return ['home', ...RESOURCES_BY_RECORD_TYPE.deal];
  const recordType = getRecordType(notificationKind);
  return ['home', 'notifications', ...(recordType ? RESOURCES_BY_RECORD_TYPE[recordType] : [])];
}

/** Resolves when the mounted queries of resources have been refetched. */
export function refetchResources(queryClient: QueryClient, resources: RootKey[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => resources.some((resource) => resource === queryKey[0]),
  });
}
