import type { ReactNode } from 'react';

import { useClientMode } from '@/contexts/ClientModeContext';
import { LeadQueueProvider } from '@/contexts/LeadQueueContext';

import { LiveUpdates } from './LiveUpdates';
import { MemberTabs } from './MemberTabs';
import { returnToOpenRecord } from './recordRouter';
import { dealRoutes } from './routes/deals';
import { inventoryRoutes } from './routes/inventory';
import { homeRoutes } from './routes/home';
import { leadRoutes } from './routes/leads';
import { networkRoutes } from './routes/network';
import { profileRoutes } from './routes/profile';
import { quoteRoutes } from './routes/quotes';
import { visitRoutes } from './routes/visits';
import { Stack } from './Stack';

/** In client mode the private routes do not exist, which also removes them from the stack. */
export function MemberNavigator(): ReactNode {
  const { isClientMode } = useClientMode();
  return (
    <LeadQueueProvider>
      <Stack.Navigator UNSTABLE_router={returnToOpenRecord} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MemberTabs} />
        {inventoryRoutes}
        {!isClientMode && (
          <>
            {dealRoutes}
            {homeRoutes}
            {leadRoutes}
            {networkRoutes}
            {profileRoutes}
            {quoteRoutes}
            {visitRoutes}
          </>
        )}
      </Stack.Navigator>
      {!isClientMode && <LiveUpdates />}
    </LeadQueueProvider>
  );
}
