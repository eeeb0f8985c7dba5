/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  DealCounts,
  DealCreate,
  DealDetail,
  Earnings,
  ListDealsParams,
  ListPayoutsParams,
  PageDealSummary,
  PayoutCalculation,
  PreviewDealParams,
  PreviewDealShareParams,
  PreviewSalePriceParams,
  SalePriceUpdate,
  ShareUpdate,
  StageUpdate
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List Deals
 */
export const listDeals = (
    params?: ListDealsParams,
 options?: SecondParameter<typeof sendRequest<PageDealSummary>>,) => {
      return sendRequest<PageDealSummary>(
      {url: `/deals`, method: 'GET',
        params
    },
      options);
    }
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
 * @summary Get Deal Counts
 */
export const getDealCounts = (
    
 options?: SecondParameter<typeof sendRequest<DealCounts>>,) => {
      return sendRequest<DealCounts>(
      {url: `/deal-counts`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Preview Deal
 */
export const previewDeal = (
    params: PreviewDealParams,
 options?: SecondParameter<typeof sendRequest<PayoutCalculation>>,) => {
      return sendRequest<PayoutCalculation>(
      {url: `/deal-preview`, method: 'GET',
        params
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
  /**
 * @summary Change Deal Stage
 */
export const changeDealStage = (
    dealId: string,
    stageUpdate: StageUpdate,
 options?: SecondParameter<typeof sendRequest<DealDetail>>,) => {
      return sendRequest<DealDetail>(
      {url: `/deals/${dealId}/stage`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: stageUpdate
    },
      options);
    }
  /**
 * @summary Preview Sale Price
 */
export const previewSalePrice = (
    dealId: string,
    params: PreviewSalePriceParams,
 options?: SecondParameter<typeof sendRequest<PayoutCalculation>>,) => {
      return sendRequest<PayoutCalculation>(
      {url: `/deals/${dealId}/sale-price/preview`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Change Sale Price
 */
export const changeSalePrice = (
    dealId: string,
    salePriceUpdate: SalePriceUpdate,
 options?: SecondParameter<typeof sendRequest<DealDetail>>,) => {
      return sendRequest<DealDetail>(
      {url: `/deals/${dealId}/sale-price`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: salePriceUpdate
    },
      options);
    }
  /**
 * @summary Mark Deal Invoiced
 */
export const markDealInvoiced = (
    dealId: string,
 options?: SecondParameter<typeof sendRequest<DealDetail>>,) => {
      return sendRequest<DealDetail>(
      {url: `/deals/${dealId}/invoice`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Preview Deal Share
 */
export const previewDealShare = (
    dealId: string,
    memberId: string,
    params: PreviewDealShareParams,
 options?: SecondParameter<typeof sendRequest<PayoutCalculation>>,) => {
      return sendRequest<PayoutCalculation>(
      {url: `/deals/${dealId}/splits/${memberId}/preview`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Set Deal Share
 */
export const setDealShare = (
    dealId: string,
    memberId: string,
    shareUpdate: ShareUpdate,
 options?: SecondParameter<typeof sendRequest<DealDetail>>,) => {
      return sendRequest<DealDetail>(
      {url: `/deals/${dealId}/splits/${memberId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: shareUpdate
    },
      options);
    }
  /**
 * @summary Remove Deal Share
 */
export const removeDealShare = (
    dealId: string,
    memberId: string,
 options?: SecondParameter<typeof sendRequest<DealDetail>>,) => {
      return sendRequest<DealDetail>(
      {url: `/deals/${dealId}/splits/${memberId}`, method: 'DELETE'
    },
      options);
    }
  /**
 * @summary Get Earnings
 */
export const getEarnings = (
    
 options?: SecondParameter<typeof sendRequest<Earnings>>,) => {
      return sendRequest<Earnings>(
      {url: `/earnings`, method: 'GET'
    },
      options);
    }
  /**
 * @summary List Payouts
 */
export const listPayouts = (
    params?: ListPayoutsParams,
 options?: SecondParameter<typeof sendRequest<PageDealSummary>>,) => {
      return sendRequest<PageDealSummary>(
      {url: `/payouts`, method: 'GET',
        params
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListDealsResult = NonNullable<Awaited<ReturnType<typeof listDeals>>>
export type CreateDealResult = NonNullable<Awaited<ReturnType<typeof createDeal>>>
export type GetDealCountsResult = NonNullable<Awaited<ReturnType<typeof getDealCounts>>>
export type PreviewDealResult = NonNullable<Awaited<ReturnType<typeof previewDeal>>>
export type GetDealResult = NonNullable<Awaited<ReturnType<typeof getDeal>>>
export type ChangeDealStageResult = NonNullable<Awaited<ReturnType<typeof changeDealStage>>>
export type PreviewSalePriceResult = NonNullable<Awaited<ReturnType<typeof previewSalePrice>>>
export type ChangeSalePriceResult = NonNullable<Awaited<ReturnType<typeof changeSalePrice>>>
export type MarkDealInvoicedResult = NonNullable<Awaited<ReturnType<typeof markDealInvoiced>>>
export type PreviewDealShareResult = NonNullable<Awaited<ReturnType<typeof previewDealShare>>>
export type SetDealShareResult = NonNullable<Awaited<ReturnType<typeof setDealShare>>>
export type RemoveDealShareResult = NonNullable<Awaited<ReturnType<typeof removeDealShare>>>
export type GetEarningsResult = NonNullable<Awaited<ReturnType<typeof getEarnings>>>
export type ListPayoutsResult = NonNullable<Awaited<ReturnType<typeof listPayouts>>>
