import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppErrorBoundary } from '@/components/AppErrorBoundary';
import { OverlayProvider } from '@/contexts/OverlayContext';
import { QueryProvider } from '@/contexts/QueryProvider';
import { ServicesContext } from '@/contexts/ServicesContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { useAppStartup } from '@/hooks/useAppStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppServices } from '@/services/types';

export function App({ services }: { services: AppServices }): ReactNode {
  const isReady = useAppStartup(services);
  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <AppErrorBoundary>
          <OverlayProvider>
            <ToastProvider>
              <SessionProvider>
                <QueryProvider>
                  <RootNavigator />
                </QueryProvider>
              </SessionProvider>
            </ToastProvider>
          </OverlayProvider>
        </AppErrorBoundary>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
