import {
  attachQuotePdf,
  createQuote,
  deleteQuote,
  getPaymentSchedule,
  getQuote,
  listQuotes,
  type PageQuoteSummary,
  type PaymentSchedule,
  type QuoteCreate,
  type QuoteDetail,
} from '@moftah/api-client';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { cursorPaging } from '@/lib/paging';
import { getPersistenceOptions } from '@/lib/queryPersistence';
import type { UploadFile } from '@/services/uploadFile';

import { useInvalidateRecord, useInvalidateResources } from './invalidation';
import { uploadMedia } from './media';
import { rootKeys } from './rootKeys';

export function usePaymentSchedule(
  unitId: string,
  planId: string,
): UseQueryResult<PaymentSchedule> {
  return useQuery({
    queryKey: [rootKeys.units, 'schedule', unitId, planId],
    queryFn: () => getPaymentSchedule(unitId, planId),
  });
}

export function useQuotes(
  searchQuery: string,
): UseInfiniteQueryResult<InfiniteData<PageQuoteSummary>> {
  return useInfiniteQuery({
    queryKey: [rootKeys.quotes, 'list', searchQuery],
    queryFn: ({ pageParam, signal }) => listQuotes({ searchQuery, cursor: pageParam }, { signal }),
    placeholderData: keepPreviousData,
    ...cursorPaging,
    ...getPersistenceOptions(),
  });
}

export function useQuote(quoteId: string): UseQueryResult<QuoteDetail> {
  return useQuery({
    queryKey: [rootKeys.quotes, 'detail', quoteId],
    queryFn: () => getQuote(quoteId),
    ...getPersistenceOptions(),
  });
}

export function useCreateQuote(): UseMutationResult<QuoteDetail, Error, QuoteCreate> {
  return useMutation({
    mutationFn: (quote) => createQuote(quote),
    onSuccess: useInvalidateRecord('quote'),
    // A refusal means that the cached unit or its plans are out of date.
    onError: useInvalidateResources('units'),
  });
}

interface QuotePdfUpload {
  quoteId: string;
  file: UploadFile;
}

export function useUploadQuotePdf(): UseMutationResult<QuoteDetail, Error, QuotePdfUpload> {
  return useMutation({
    async mutationFn({ quoteId, file }) {
      const media = await uploadMedia(file, 'quote_pdf');
      return attachQuotePdf(quoteId, { mediaId: media.id });
    },
    onSuccess: useInvalidateResources('quotes'),
  });
}

export function useDeleteQuote(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (quoteId) => deleteQuote(quoteId),
    onSuccess: useInvalidateRecord('quote'),
  });
}
