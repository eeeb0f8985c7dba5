import {
  acceptOfferRequest,
  closeOffer,
  createOffer,
  declineOfferRequest,
  getOffer,
  listOffers,
  type ListOffersParams,
  type OfferAcceptance,
  type OfferCreate,
  type OfferDetail,
  type OfferRequestCreate,
  type PageOfferSummary,
  releaseOfferSplit,
  sendOfferRequest,
  withdrawOfferRequest,
} from '@moftah/api-client';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { cursorPaging } from '@/lib/paging';
import { getPersistenceOptions } from '@/lib/queryPersistence';

import { useRecordMutation } from './recordMutation';
import { rootKeys } from './rootKeys';

type OfferMutation<Variables = void> = UseMutationResult<OfferDetail, Error, Variables>;

function getOfferKey(offerId: string): string[] {
  return [rootKeys.offers, 'detail', offerId];
}

export function useOffers(
  params: ListOffersParams,
): UseInfiniteQueryResult<InfiniteData<PageOfferSummary>> {
  return useInfiniteQuery({
    queryKey: [rootKeys.offers, 'list', params],
    queryFn: ({ pageParam, signal }) => listOffers({ ...params, cursor: pageParam }, { signal }),
    ...cursorPaging,
    ...getPersistenceOptions(),
  });
}

export function useOffer(offerId: string): UseQueryResult<OfferDetail> {
  return useQuery({
    queryKey: getOfferKey(offerId),
    queryFn: () => getOffer(offerId),
    ...getPersistenceOptions(),
  });
}

export function useCreateOffer(): OfferMutation<OfferCreate> {
  return useRecordMutation('offer', getOfferKey, (offer) => createOffer(offer));
}

export function useCloseOffer(offerId: string): OfferMutation {
  return useRecordMutation('offer', getOfferKey, () => closeOffer(offerId));
}

export function useSendOfferRequest(offerId: string): OfferMutation<OfferRequestCreate> {
  return useRecordMutation('offer', getOfferKey, (request) => sendOfferRequest(offerId, request));
}

export function useWithdrawOfferRequest(offerId: string): OfferMutation {
  return useRecordMutation('offer', getOfferKey, () => withdrawOfferRequest(offerId));
}

export function useAcceptOfferRequest(
  offerId: string,
  requestId: string,
): OfferMutation<OfferAcceptance> {
  return useRecordMutation('offer', getOfferKey, (acceptance) =>
    acceptOfferRequest(offerId, requestId, acceptance),
  );
}

export function useDeclineOfferRequest(offerId: string, requestId: string): OfferMutation {
  return useRecordMutation('offer', getOfferKey, () => declineOfferRequest(offerId, requestId));
}

export function useReleaseOfferSplit(offerId: string): OfferMutation {
  return useRecordMutation('offer', getOfferKey, () => releaseOfferSplit(offerId));
}
