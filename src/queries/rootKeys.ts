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
