export const SEARCH_SCOPES = ['all', 'leads', 'projects', 'units'] as const;

export type SearchScope = (typeof SEARCH_SCOPES)[number];
