/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  AdminOffer,
  ListAllOffersParams,
  PageAdminOffer
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List All Offers
 */
export const listAllOffers = (
    params?: ListAllOffersParams,
 options?: SecondParameter<typeof sendRequest<PageAdminOffer>>,) => {
      return sendRequest<PageAdminOffer>(
      {url: `/admin/offers`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Close Member Offer
 */
export const closeMemberOffer = (
    offerId: string,
 options?: SecondParameter<typeof sendRequest<AdminOffer>>,) => {
      return sendRequest<AdminOffer>(
      {url: `/admin/offers/${offerId}/closure`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Release Member Split
 */
export const releaseMemberSplit = (
    offerId: string,
 options?: SecondParameter<typeof sendRequest<AdminOffer>>,) => {
      return sendRequest<AdminOffer>(
      {url: `/admin/offers/${offerId}/split`, method: 'DELETE'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListAllOffersResult = NonNullable<Awaited<ReturnType<typeof listAllOffers>>>
export type CloseMemberOfferResult = NonNullable<Awaited<ReturnType<typeof closeMemberOffer>>>
export type ReleaseMemberSplitResult = NonNullable<Awaited<ReturnType<typeof releaseMemberSplit>>>
