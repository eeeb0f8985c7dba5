import type { ReactNode } from 'react';

import { accessRoutes } from './routes/access';
import { Stack } from './Stack';

export function SignedOutNavigator(): ReactNode {
  return <Stack.Navigator screenOptions={{ headerShown: false }}>{accessRoutes}</Stack.Navigator>;
}
