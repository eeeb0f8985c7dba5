import type { UnitSort } from '@moftah/api-client';

import { useTabState } from '@/hooks/useTabState';
import type { UnitFilters } from '@/lib/unitFilters';
import type { InventoryTabParams } from '@/navigation/routes/inventory';

import type { FilterScope } from '../filters/FilterSheet';

export const DEFAULT_UNIT_SORT: UnitSort = 'price_asc';

interface InventoryState {
  segment: 'units' | 'catalog';
  searchText: string;
  unitFilters: UnitFilters;
  unitSort: UnitSort;
  /** The scope of the open filter sheet, or null if it is closed. */
  filterScope: FilterScope | null;
  catalogFilters: { city?: string; isHotLaunch?: true };
  lead: InventoryTabParams['lead'];
}

export interface InventoryStore {
  state: InventoryState;
  updateState: (changes: Partial<InventoryState>) => void;
}

function buildInitialState(params: InventoryTabParams = {}): InventoryState {
  return {
    segment: params.segment ?? (params.isHotLaunch ? 'catalog' : 'units'),
    searchText: params.searchQuery ?? '',
    unitFilters: params.unitFilters ?? {},
    unitSort: DEFAULT_UNIT_SORT,
    filterScope: params.isFilterSheetOpen ? 'all' : null,
    catalogFilters: params.isHotLaunch ? { isHotLaunch: true } : {},
    lead: params.lead,
  };
}

/** Holds the state of both segments, and resets it each time another screen passes params. */
export function useInventoryState(params: InventoryTabParams | undefined): InventoryStore {
  return useTabState(params, buildInitialState);
}
