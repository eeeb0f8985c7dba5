/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  ListOffersParams,
  OfferAcceptance,
  OfferCreate,
  OfferDetail,
  OfferRequestCreate,
  PageOfferSummary
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List Offers
 */
export const listOffers = (
    params?: ListOffersParams,
 options?: SecondParameter<typeof sendRequest<PageOfferSummary>>,) => {
      return sendRequest<PageOfferSummary>(
      {url: `/offers`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Create Offer
 */
export const createOffer = (
    offerCreate: OfferCreate,
 options?: SecondParameter<typeof sendRequest<OfferDetail>>,) => {
      return sendRequest<OfferDetail>(
      {url: `/offers`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: offerCreate
    },
      options);
    }
  /**
 * @summary Get Offer
 */
export const getOffer = (
    offerId: string,
 options?: SecondParameter<typeof sendRequest<OfferDetail>>,) => {
      return sendRequest<OfferDetail>(
      {url: `/offers/${offerId}`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Close Offer
 */
export const closeOffer = (
    offerId: string,
 options?: SecondParameter<typeof sendRequest<OfferDetail>>,) => {
      return sendRequest<OfferDetail>(
      {url: `/offers/${offerId}/closure`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Send Offer Request
 */
export const sendOfferRequest = (
    offerId: string,
    offerRequestCreate: OfferRequestCreate,
 options?: SecondParameter<typeof sendRequest<OfferDetail>>,) => {
      return sendRequest<OfferDetail>(
      {url: `/offers/${offerId}/requests`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: offerRequestCreate
    },
      options);
    }
  /**
 * @summary Withdraw Offer Request
 */
export const withdrawOfferRequest = (
    offerId: string,
 options?: SecondParameter<typeof sendRequest<OfferDetail>>,) => {
      return sendRequest<OfferDetail>(
      {url: `/offers/${offerId}/requests/mine`, method: 'DELETE'
    },
      options);
    }
  /**
 * @summary Accept Offer Request
 */
export const acceptOfferRequest = (
    offerId: string,
    requestId: string,
    offerAcceptance: OfferAcceptance,
 options?: SecondParameter<typeof sendRequest<OfferDetail>>,) => {
      return sendRequest<OfferDetail>(
      {url: `/offers/${offerId}/requests/${requestId}/acceptance`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: offerAcceptance
    },
      options);
    }
  /**
 * @summary Decline Offer Request
 */
export const declineOfferRequest = (
    offerId: string,
    requestId: string,
 options?: SecondParameter<typeof sendRequest<OfferDetail>>,) => {
      return sendRequest<OfferDetail>(
      {url: `/offers/${offerId}/requests/${requestId}/rejection`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Release Offer Split
 */
export const releaseOfferSplit = (
    offerId: string,
 options?: SecondParameter<typeof sendRequest<OfferDetail>>,) => {
      return sendRequest<OfferDetail>(
      {url: `/offers/${offerId}/split`, method: 'DELETE'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListOffersResult = NonNullable<Awaited<ReturnType<typeof listOffers>>>
export type CreateOfferResult = NonNullable<Awaited<ReturnType<typeof createOffer>>>
export type GetOfferResult = NonNullable<Awaited<ReturnType<typeof getOffer>>>
export type CloseOfferResult = NonNullable<Awaited<ReturnType<typeof closeOffer>>>
export type SendOfferRequestResult = NonNullable<Awaited<ReturnType<typeof sendOfferRequest>>>
export type WithdrawOfferRequestResult = NonNullable<Awaited<ReturnType<typeof withdrawOfferRequest>>>
export type AcceptOfferRequestResult = NonNullable<Awaited<ReturnType<typeof acceptOfferRequest>>>
export type DeclineOfferRequestResult = NonNullable<Awaited<ReturnType<typeof declineOfferRequest>>>
export type ReleaseOfferSplitResult = NonNullable<Awaited<ReturnType<typeof releaseOfferSplit>>>
