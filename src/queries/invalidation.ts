import type { RecordType } from '@/lib/notifications';

import { type RootKey, useInvalidateResources } from './rootKeys';

type ChangedRecordType = RecordType | 'quote';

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

/** Returns a function that refetches every resource that shows a record of recordType. */
export function useInvalidateRecord(recordType: ChangedRecordType): () => void {
  return useInvalidateResources(...listAffectedResources(recordType));
}
