import type { UnitFilters } from '@/lib/unitFilters';
import { Stack } from '@/navigation/Stack';
import { ProjectDetailScreen } from '@/screens/Inventory/ProjectDetailScreen';
import { UnitDetailScreen } from '@/screens/Inventory/UnitDetailScreen';

export type InventoryParamList = {
  UnitDetail: { unitId: string };
  ProjectDetail: { projectId: string };
};

/** Navigating with params replaces the search and the filters that the tab had. */
export interface InventoryTabParams {
  segment?: 'units' | 'catalog';
  searchQuery?: string;
  isHotLaunch?: boolean;
  unitFilters?: UnitFilters;
}

export const inventoryRoutes = (
  <>
    <Stack.Screen name="UnitDetail" component={UnitDetailScreen} />
    <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
  </>
);
