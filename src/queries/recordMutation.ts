import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { type ChangedRecordType, useInvalidateRecord } from './invalidation';

/**
 * A mutation that returns the changed record, and caches it under getRecordKey.
 *
 * It also refetches after a failure, which usually means that the record on screen is outdated.
 */
export function useRecordMutation<Data extends { id: string }, Variables>(
  recordType: ChangedRecordType,
  getRecordKey: (recordId: string) => QueryKey,
  mutationFn: (variables: Variables) => Promise<Data>,
): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (record) => queryClient.setQueryData(getRecordKey(record.id), record),
    onSettled: useInvalidateRecord(recordType),
  });
}
