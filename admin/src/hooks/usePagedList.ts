import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useLocation, useSearchParams } from 'react-router';

import { REFETCH_INTERVAL_MS } from '../lib/queryClient';

const PAGE_SIZE = 25;

interface ListPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedListOptions<Item, Params> {
  queryKey: QueryKey;
  fetchPage: (params: Params) => Promise<ListPage<Item>>;
  /** Applied where the URL does not name the filter. An empty value in the URL removes one. */
  defaultFilters?: Record<string, string>;
  getRefetchInterval?: (items: Item[]) => number | undefined;
}

export interface ListFilters<Params> {
  filters: Record<string, string>;
  hasCustomFilters: boolean;
  setFilter: (name: keyof Params & string, value: string) => void;
  clearFilters: () => void;
}

export interface ListPaging {
  /** Null when a shared link opened the list in the middle. */
  pageNumber: number | null;
  showNextPage?: () => void;
  showPreviousPage?: () => void;
}

export interface PagedList<Item, Params> extends ListFilters<Params>, ListPaging {
  query: UseQueryResult<ListPage<Item>>;
}

/**
 * Loads one page of a list. The URL's query string holds the API's parameters, and the history
 * entry holds the cursors of the preceding pages, because the API pages forward only.
 */
export function usePagedList<Item, Params>({
  queryKey,
  fetchPage,
  defaultFilters = {},
  getRefetchInterval,
}: PagedListOptions<Item, Params>): PagedList<Item, NonNullable<Params>> {
  const [searchParams, setSearchParams] = useSearchParams();
  const previousCursors: string[] = useLocation().state?.previousCursors ?? [];
  const { cursor, ...urlFilters } = Object.fromEntries(searchParams);
  const filters = Object.fromEntries(
    Object.entries({ ...defaultFilters, ...urlFilters }).filter(([, value]) => value !== ''),
  );

  const query = useQuery({
    queryKey: [...queryKey, filters, cursor],
    queryFn: () => fetchPage({ ...filters, cursor, limit: PAGE_SIZE } as Params),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      getRefetchInterval?.(state.data?.items ?? []) ?? REFETCH_INTERVAL_MS,
  });
  const nextCursor = query.isPlaceholderData ? null : query.data?.nextCursor;

  function setFilter(name: string, value: string): void {
    const nextFilters = { ...urlFilters, [name]: value };
    if (value === (defaultFilters[name] ?? '')) delete nextFilters[name];
    setSearchParams(nextFilters, { replace: true, preventScrollReset: true });
  }

  function showPage(cursors: string[]): void {
    const pageCursor = cursors.at(-1);
    setSearchParams(pageCursor ? { ...urlFilters, cursor: pageCursor } : urlFilters, {
      state: { previousCursors: cursors.slice(0, -1) },
    });
  }

  const visitedCursors = [...previousCursors, cursor ?? ''];
  return {
    query,
    filters,
    hasCustomFilters: Object.values(urlFilters).some(Boolean),
    setFilter,
    clearFilters: () => setSearchParams({}),
    pageNumber: visitedCursors[0] === '' ? visitedCursors.length : null,
    showNextPage: nextCursor ? () => showPage([...visitedCursors, nextCursor]) : undefined,
    showPreviousPage: cursor ? () => showPage(previousCursors) : undefined,
  };
}
