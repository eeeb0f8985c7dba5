import { useEffect, useState } from 'react';

import type { PagedQuery } from '@/lib/paging';

/**
 * Returns the `onEndReached` handler of a list that shows query.
 *
 * A list reports the end of its data only once, and a refetch cancels a request for the next page.
 * The page is therefore requested whenever the query is idle, until it arrives.
 */
export function useEndReachedHandler<Item>(query: PagedQuery<Item>): () => void {
  const { data, fetchNextPage, fetchStatus, hasNextPage, isFetchNextPageError } = query;
  const pageCount = data?.pages.length ?? 0;
  const [pageCountAtEnd, setPageCountAtEnd] = useState<number | null>(null);
  const isPageNeeded = hasNextPage && pageCount === pageCountAtEnd;
  const shouldFetch = isPageNeeded && fetchStatus === 'idle' && !isFetchNextPageError;

  if (pageCountAtEnd !== null && !isPageNeeded) setPageCountAtEnd(null);

  useEffect(() => {
    if (shouldFetch) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetch, fetchNextPage]);

  return () => setPageCountAtEnd(pageCount);
}
