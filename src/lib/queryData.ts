import { getErrorCode } from '@moftah/api-client';
import type { UseQueryResult } from '@tanstack/react-query';

/** Returns the data of query, unless the record was deleted or the member has lost access to it. */
export function getAccessibleData<Data>(query: UseQueryResult<Data>): Data | undefined {
  return getErrorCode(query.error) === 'not_found' ? undefined : query.data;
}
