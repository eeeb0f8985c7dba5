/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  AdminQueues,
  ExportDealsParams,
  ExportMembersParams,
  ExportPayoutsParams,
  NetworkTotals,
  SheetSourceSummary
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Get Queues
 */
export const getQueues = (
    
 options?: SecondParameter<typeof sendRequest<AdminQueues>>,) => {
      return sendRequest<AdminQueues>(
      {url: `/admin/queues`, method: 'GET'
    },
      options);
    }
  /**
 * @summary List Sheet Problems
 */
export const listSheetProblems = (
    
 options?: SecondParameter<typeof sendRequest<SheetSourceSummary[]>>,) => {
      return sendRequest<SheetSourceSummary[]>(
      {url: `/admin/sheet-problems`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Get Network Totals
 */
export const getNetworkTotals = (
    
 options?: SecondParameter<typeof sendRequest<NetworkTotals>>,) => {
      return sendRequest<NetworkTotals>(
      {url: `/admin/totals`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Export Members
 */
export const exportMembers = (
    params?: ExportMembersParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/admin/exports/members`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }
  /**
 * @summary Export Deals
 */
export const exportDeals = (
    params?: ExportDealsParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/admin/exports/deals`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }
  /**
 * @summary Export Payouts
 */
export const exportPayouts = (
    params?: ExportPayoutsParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/admin/exports/payouts`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type GetQueuesResult = NonNullable<Awaited<ReturnType<typeof getQueues>>>
export type ListSheetProblemsResult = NonNullable<Awaited<ReturnType<typeof listSheetProblems>>>
export type GetNetworkTotalsResult = NonNullable<Awaited<ReturnType<typeof getNetworkTotals>>>
export type ExportMembersResult = NonNullable<Awaited<ReturnType<typeof exportMembers>>>
export type ExportDealsResult = NonNullable<Awaited<ReturnType<typeof exportDeals>>>
export type ExportPayoutsResult = NonNullable<Awaited<ReturnType<typeof exportPayouts>>>
