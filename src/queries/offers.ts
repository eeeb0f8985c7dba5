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
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { cursorPaging } from '@/lib/paging';
import { getPersistenceOptions } from '@/lib/queryPersistence';

import { useInvalidateRecord } from './invalidation';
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

/** Also refetches after a failure, which usually means that the offer on screen is outdated. */
function useOfferMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<OfferDetail>,
): OfferMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (offer) => queryClient.setQueryData(getOfferKey(offer.id), offer),
    onSettled: useInvalidateRecord('offer'),
  });
}

export function useCreateOffer(): OfferMutation<OfferCreate> {
  return useOfferMutation((offer) => createOffer(offer));
}

export function useCloseOffer(offerId: string): OfferMutation {
  return useOfferMutation(() => closeOffer(offerId));
}

export function useSendOfferRequest(offerId: string): OfferMutation<OfferRequestCreate> {
  return useOfferMutation((request) => sendOfferRequest(offerId, request));
}

export function useWithdrawOfferRequest(offerId: string): OfferMutation {
  return useOfferMutation(() => withdrawOfferRequest(offerId));
}

export function useAcceptOfferRequest(
  offerId: string,
  requestId: string,
): OfferMutation<OfferAcceptance> {
  return useOfferMutation((acceptance) => acceptOfferRequest(offerId, requestId, acceptance));
}

export function useDeclineOfferRequest(offerId: string, requestId: string): OfferMutation {
  return useOfferMutation(() => declineOfferRequest(offerId, requestId));
}

export function useReleaseOfferSplit(offerId: string): OfferMutation {
  return useOfferMutation(() => releaseOfferSplit(offerId));
}
