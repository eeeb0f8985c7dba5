import { useQueryClient } from '@tanstack/react-query';

/** The first element of every query key, so that one resource can invalidate another. */
export const rootKeys = {
  cils: 'cils',
  deals: 'deals',
  home: 'home',
  leads: 'leads',
  notifications: 'notifications',
  offers: 'offers',
  profile: 'profile',
  projects: 'projects',
  quotes: 'quotes',
  units: 'units',
  visits: 'visits',
} as const;

export type RootKey = keyof typeof rootKeys;

/** Returns a function that refetches the queries of resources without waiting for them. */
export function useInvalidateResources(...resources: RootKey[]): () => void {
  const queryClient = useQueryClient();
  return () => {
    for (const resource of resources) void queryClient.invalidateQueries({ queryKey: [resource] });
  };
}
