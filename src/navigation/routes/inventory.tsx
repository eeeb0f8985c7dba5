import { Stack } from '@/navigation/Stack';
import { UnitDetailScreen } from '@/screens/Inventory/UnitDetailScreen';

export type InventoryParamList = {
  UnitDetail: { unitId: string };
  ProjectDetail: { projectId: string };
};

export interface InventoryTabParams {
  segment?: 'units' | 'catalog';
  searchQuery?: string;
  isHotLaunch?: boolean;
}

export const inventoryRoutes = <Stack.Screen name="UnitDetail" component={UnitDetailScreen} />;
