import type { ReactNode } from 'react';

import { MemberTabs } from './MemberTabs';
import { dealRoutes } from './routes/deals';
import { inventoryRoutes } from './routes/inventory';
import { Stack } from './Stack';

export function MemberNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MemberTabs} />
      {inventoryRoutes}
      {dealRoutes}
    </Stack.Navigator>
  );
}
