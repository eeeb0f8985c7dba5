/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  DealCreate,
  DealDetail
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Create Deal
 */
export const createDeal = (
    dealCreate: DealCreate,
 options?: SecondParameter<typeof sendRequest<DealDetail>>,) => {
      return sendRequest<DealDetail>(
      {url: `/deals`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: dealCreate
    },
      options);
    }
  /**
 * @summary Get Deal
 */
export const getDeal = (
    dealId: string,
 options?: SecondParameter<typeof sendRequest<DealDetail>>,) => {
      return sendRequest<DealDetail>(
      {url: `/deals/${dealId}`, method: 'GET'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type CreateDealResult = NonNullable<Awaited<ReturnType<typeof createDeal>>>
export type GetDealResult = NonNullable<Awaited<ReturnType<typeof getDeal>>>
