import { Stack } from '@/navigation/Stack';
import { UnitDetailScreen } from '@/screens/Inventory/UnitDetailScreen';

export type InventoryParamList = {
  UnitDetail: { unitId: string };
};

export const inventoryRoutes = <Stack.Screen name="UnitDetail" component={UnitDetailScreen} />;
