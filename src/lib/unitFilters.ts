import { type GetUnitCountParams, type LeadMatchSummary, UnitStatus } from '@moftah/api-client';

/** What a member has chosen to filter units by. The empty object selects all available units. */
export type UnitFilters = Omit<GetUnitCountParams, 'searchQuery' | 'project' | 'status'> & {
  project?: { id: string; name: string };
  status?: UnitStatus | 'any';
};

/** Applies changes and drops unset values, so that equal filters have the same query key. */
export function mergeFilters(filters: UnitFilters, changes: UnitFilters): UnitFilters {
  const merged = { ...filters, ...changes };
  if (merged.status === 'available') delete merged.status;
  return Object.fromEntries(Object.entries(merged).filter(([, value]) => isSet(value)));
}

function isSet(value: unknown): boolean {
  return Array.isArray(value) ? value.length > 0 : value !== null && value !== undefined;
}

export function buildUnitParams(filters: UnitFilters, searchText: string): GetUnitCountParams {
  const { project, status } = filters;
  return {
    ...filters,
    searchQuery: searchText.trim() || undefined,
    project: project?.id,
    status: status === 'any' ? Object.values(UnitStatus) : status && [status],
  };
}

export function hasPaymentLimit(filters: UnitFilters): boolean {
  return isSet(filters.downPaymentMax) || isSet(filters.monthlyInstalmentMax);
}

/** Returns the filters behind a lead's matches. The search text is not one of them. */
export function parseLeadFilters({ filters, project }: LeadMatchSummary): UnitFilters {
  const values = {
    ...filters,
    searchQuery: undefined,
    status: undefined,
    isReadyToMove: filters.isReadyToMove || undefined,
    project: project ?? undefined,
  };
  return mergeFilters({}, values);
}
