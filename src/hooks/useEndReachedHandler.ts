import { useEffect, useState } from 'react';

import type { PagedQuery } from '@/lib/paging';

/**
 * Returns the `onEndReached` handler of a list that shows query.
 *
 * A list reports the end of its data only once, and a refetch cancels a request for the next page.
 * The page is therefore requested whenever the query is idle, until the data changes.
 */
export function useEndReachedHandler<Item>(query: PagedQuery<Item>): () => void {
  const { data, fetchNextPage, fetchStatus, hasNextPage, isFetchNextPageError } = query;
  const [dataAtEnd, setDataAtEnd] = useState<typeof data>();
  const shouldFetch =
    data === dataAtEnd && hasNextPage && fetchStatus === 'idle' && !isFetchNextPageError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetch, fetchNextPage]);

  return () => setDataAtEnd(data);
}
