import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createQueryClient } from '@/lib/queryClient';

import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

/** Gives each member a cache of their own, and remounts the screens when the member changes. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { connectivity } = useServices();
  const { session } = useSession();

  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <MemberCache key={session?.member.id}>{children}</MemberCache>;
}

function MemberCache({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
