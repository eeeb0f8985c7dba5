import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createQueryClient } from '@/lib/queryClient';
import { clearPersistedQueries, startQueryPersistence } from '@/lib/queryPersistence';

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

  const memberId = session?.member.id;
  return (
    <MemberCache key={memberId} memberId={memberId}>
      {children}
    </MemberCache>
  );
}

/** Renders children once the stored queries are restored. Without a member, it deletes them. */
function MemberCache({ memberId, children }: PropsWithChildren<{ memberId?: string }>): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(memberId === undefined);

  useEffect(() => {
    if (memberId === undefined) {
      void clearPersistedQueries();
      return;
    }
    const [stopPersistence, restoration] = startQueryPersistence(queryClient, memberId);
    // If the entries are unreadable they are deleted, and the app starts with an empty cache.
    void Promise.allSettled([restoration]).then(() => setIsRestored(true));
    return stopPersistence;
  }, [queryClient, memberId]);

  return <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>;
}
