import type { RealtimeEvent } from '@moftah/api-client';

import { getRecordType } from '@/lib/notifications';

import { listAffectedResources } from './invalidation';
import type { RootKey } from './rootKeys';

export function listChangedResources({ type, notificationKind }: RealtimeEvent): RootKey[] {
  if (type === 'launch.created' || type === 'launch.ended') return listAffectedResources('project');
  if (type === 'deal.updated') return listAffectedResources('deal');
  const recordType = getRecordType(notificationKind);
  return recordType
    ? ['notifications', ...listAffectedResources(recordType)]
    : ['notifications', 'home'];
}
