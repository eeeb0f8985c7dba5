import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

/** The `useInfiniteQuery` options that follow the API's keyset cursors. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor ?? undefined,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Offline, the results of the previous filters would stay on screen as if they matched. */
export function getDisplayableData<Item>(query: PagedQuery<Item>): PagedQuery<Item>['data'] {
  return query.isPlaceholderData && query.isPaused ? undefined : query.data;
}
