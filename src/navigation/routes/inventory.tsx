import type { UnitFilters } from '@/lib/unitFilters';
import { Stack } from '@/navigation/Stack';
import { ProjectDetailScreen } from '@/screens/Inventory/ProjectDetailScreen';
import { UnitDetailScreen } from '@/screens/Inventory/UnitDetailScreen';

export type InventoryParamList = {
  /** planId and leadId preselect the plan and the client of the unit's actions. */
  UnitDetail: { unitId: string; planId?: string; leadId?: string };
  ProjectDetail: { projectId: string };
};

/** Navigating with params replaces the search and the filters that the tab had. */
export interface InventoryTabParams {
  segment?: 'units' | 'catalog';
  searchQuery?: string;
  isHotLaunch?: boolean;
  unitFilters?: UnitFilters;
  isFilterSheetOpen?: boolean;
  /** The lead that the member is searching for. */
  lead?: { id: string; name: string };
}

export const inventoryRoutes = (
  <>
    <Stack.Screen
      name="UnitDetail"
      component={UnitDetailScreen}
      getId={({ params }) => params.unitId}
    />
    <Stack.Screen
      name="ProjectDetail"
      component={ProjectDetailScreen}
      getId={({ params }) => params.projectId}
    />
  </>
);
