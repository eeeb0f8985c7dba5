/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  CheckCilConflictParams,
  CilConflictCheck,
  CilCreate,
  CilSummary,
  ListCilsParams,
  PageCilSummary
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List Cils
 */
export const listCils = (
    params?: ListCilsParams,
 options?: SecondParameter<typeof sendRequest<PageCilSummary>>,) => {
      return sendRequest<PageCilSummary>(
      {url: `/cils`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Register Cil
 */
export const registerCil = (
    cilCreate: CilCreate,
 options?: SecondParameter<typeof sendRequest<CilSummary>>,) => {
      return sendRequest<CilSummary>(
      {url: `/cils`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: cilCreate
    },
      options);
    }
  /**
 * @summary Check Cil Conflict
 */
export const checkCilConflict = (
    params: CheckCilConflictParams,
 options?: SecondParameter<typeof sendRequest<CilConflictCheck>>,) => {
      return sendRequest<CilConflictCheck>(
      {url: `/cil-conflicts`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Get Cil
 */
export const getCil = (
    cilId: string,
 options?: SecondParameter<typeof sendRequest<CilSummary>>,) => {
      return sendRequest<CilSummary>(
      {url: `/cils/${cilId}`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Withdraw Cil
 */
export const withdrawCil = (
    cilId: string,
 options?: SecondParameter<typeof sendRequest<CilSummary>>,) => {
      return sendRequest<CilSummary>(
      {url: `/cils/${cilId}/withdraw`, method: 'POST'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListCilsResult = NonNullable<Awaited<ReturnType<typeof listCils>>>
export type RegisterCilResult = NonNullable<Awaited<ReturnType<typeof registerCil>>>
export type CheckCilConflictResult = NonNullable<Awaited<ReturnType<typeof checkCilConflict>>>
export type GetCilResult = NonNullable<Awaited<ReturnType<typeof getCil>>>
export type WithdrawCilResult = NonNullable<Awaited<ReturnType<typeof withdrawCil>>>
