/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  AdminCilSummary,
  CilRejection,
  ListAllCilsParams,
  PageAdminCilSummary
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List All Cils
 */
export const listAllCils = (
    params?: ListAllCilsParams,
 options?: SecondParameter<typeof sendRequest<PageAdminCilSummary>>,) => {
      return sendRequest<PageAdminCilSummary>(
      {url: `/admin/cils`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Approve Cil
 */
export const approveCil = (
    cilId: string,
 options?: SecondParameter<typeof sendRequest<AdminCilSummary>>,) => {
      return sendRequest<AdminCilSummary>(
      {url: `/admin/cils/${cilId}/approve`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Reject Cil
 */
export const rejectCil = (
    cilId: string,
    cilRejection: CilRejection,
 options?: SecondParameter<typeof sendRequest<AdminCilSummary>>,) => {
      return sendRequest<AdminCilSummary>(
      {url: `/admin/cils/${cilId}/reject`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: cilRejection
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListAllCilsResult = NonNullable<Awaited<ReturnType<typeof listAllCils>>>
export type ApproveCilResult = NonNullable<Awaited<ReturnType<typeof approveCil>>>
export type RejectCilResult = NonNullable<Awaited<ReturnType<typeof rejectCil>>>
