/** The server's calculation of amounts that are not saved yet. A null input pauses a preview. */
import {
  getErrorStatus,
  type PayoutCalculation,
  previewDeal,
  type PreviewDealParams,
  previewDealShare,
  previewSalePrice,
} from '@moftah/api-client';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';

export type PayoutPreviewQuery = UseQueryResult<PayoutCalculation>;

/** Returns whether a business rule, rather than a failed request, prevents the preview. */
export function isPreviewRefused(query: PayoutPreviewQuery): boolean {
  return getErrorStatus(query.error) === HttpStatusCode.Conflict;
}

function usePayoutPreview<Input>(
  recordIds: string[],
  input: Input | null,
  fetchPreview: (input: Input) => Promise<PayoutCalculation>,
): PayoutPreviewQuery {
  return useQuery({
    queryKey: ['payoutPreviews', recordIds, input],
    queryFn: input === null ? skipToken : () => fetchPreview(input),
    // A preview is fetched once per input, and dropped as soon as it leaves the screen.
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useDealPreview(deal: PreviewDealParams | null): PayoutPreviewQuery {
  return usePayoutPreview([], deal, previewDeal);
}

export function useSalePricePreview(
  dealId: string,
  salePriceEgp: number | null,
): PayoutPreviewQuery {
  return usePayoutPreview([dealId], salePriceEgp, (input) =>
    previewSalePrice(dealId, { salePriceEgp: input }),
  );
}

export function useSharePreview(
  { dealId, memberId }: { dealId: string; memberId: string },
  sharePct: number | null,
): PayoutPreviewQuery {
  return usePayoutPreview([dealId, memberId], sharePct, (input) =>
    previewDealShare(dealId, memberId, { sharePct: input }),
  );
}
