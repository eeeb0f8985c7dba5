/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  AdminDeal,
  AdminDealCreate,
  DealCancellation,
  ListAllDealsParams,
  ListAllPayoutsParams,
  PageAdminDeal,
  PayoutCalculation,
  PayoutPayment,
  PreviewMemberShareParams,
  ShareUpdate
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List All Deals
 */
export const listAllDeals = (
    params?: ListAllDealsParams,
 options?: SecondParameter<typeof sendRequest<PageAdminDeal>>,) => {
      return sendRequest<PageAdminDeal>(
      {url: `/admin/deals`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Create Member Deal
 */
export const createMemberDeal = (
    adminDealCreate: AdminDealCreate,
 options?: SecondParameter<typeof sendRequest<AdminDeal>>,) => {
      return sendRequest<AdminDeal>(
      {url: `/admin/deals`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: adminDealCreate
    },
      options);
    }
  /**
 * @summary Get Member Deal
 */
export const getMemberDeal = (
    dealId: string,
 options?: SecondParameter<typeof sendRequest<AdminDeal>>,) => {
      return sendRequest<AdminDeal>(
      {url: `/admin/deals/${dealId}`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Cancel Member Deal
 */
export const cancelMemberDeal = (
    dealId: string,
    dealCancellation: DealCancellation,
 options?: SecondParameter<typeof sendRequest<AdminDeal>>,) => {
      return sendRequest<AdminDeal>(
      {url: `/admin/deals/${dealId}/cancellation`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: dealCancellation
    },
      options);
    }
  /**
 * @summary Preview Member Share
 */
export const previewMemberShare = (
    dealId: string,
    memberId: string,
    params: PreviewMemberShareParams,
 options?: SecondParameter<typeof sendRequest<PayoutCalculation>>,) => {
      return sendRequest<PayoutCalculation>(
      {url: `/admin/deals/${dealId}/splits/${memberId}/preview`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Correct Member Share
 */
export const correctMemberShare = (
    dealId: string,
    memberId: string,
    shareUpdate: ShareUpdate,
 options?: SecondParameter<typeof sendRequest<AdminDeal>>,) => {
      return sendRequest<AdminDeal>(
      {url: `/admin/deals/${dealId}/splits/${memberId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: shareUpdate
    },
      options);
    }
  /**
 * @summary Remove Member Share
 */
export const removeMemberShare = (
    dealId: string,
    memberId: string,
 options?: SecondParameter<typeof sendRequest<AdminDeal>>,) => {
      return sendRequest<AdminDeal>(
      {url: `/admin/deals/${dealId}/splits/${memberId}`, method: 'DELETE'
    },
      options);
    }
  /**
 * @summary List All Payouts
 */
export const listAllPayouts = (
    params?: ListAllPayoutsParams,
 options?: SecondParameter<typeof sendRequest<PageAdminDeal>>,) => {
      return sendRequest<PageAdminDeal>(
      {url: `/admin/payouts`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Mark Payout Invoiced
 */
export const markPayoutInvoiced = (
    dealId: string,
 options?: SecondParameter<typeof sendRequest<AdminDeal>>,) => {
      return sendRequest<AdminDeal>(
      {url: `/admin/deals/${dealId}/invoice`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Revert Payout Invoice
 */
export const revertPayoutInvoice = (
    dealId: string,
 options?: SecondParameter<typeof sendRequest<AdminDeal>>,) => {
      return sendRequest<AdminDeal>(
      {url: `/admin/deals/${dealId}/invoice`, method: 'DELETE'
    },
      options);
    }
  /**
 * @summary Mark Payout Paid
 */
export const markPayoutPaid = (
    dealId: string,
    payoutPayment: PayoutPayment,
 options?: SecondParameter<typeof sendRequest<AdminDeal>>,) => {
      return sendRequest<AdminDeal>(
      {url: `/admin/deals/${dealId}/payment`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: payoutPayment
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListAllDealsResult = NonNullable<Awaited<ReturnType<typeof listAllDeals>>>
export type CreateMemberDealResult = NonNullable<Awaited<ReturnType<typeof createMemberDeal>>>
export type GetMemberDealResult = NonNullable<Awaited<ReturnType<typeof getMemberDeal>>>
export type CancelMemberDealResult = NonNullable<Awaited<ReturnType<typeof cancelMemberDeal>>>
export type PreviewMemberShareResult = NonNullable<Awaited<ReturnType<typeof previewMemberShare>>>
export type CorrectMemberShareResult = NonNullable<Awaited<ReturnType<typeof correctMemberShare>>>
export type RemoveMemberShareResult = NonNullable<Awaited<ReturnType<typeof removeMemberShare>>>
export type ListAllPayoutsResult = NonNullable<Awaited<ReturnType<typeof listAllPayouts>>>
export type MarkPayoutInvoicedResult = NonNullable<Awaited<ReturnType<typeof markPayoutInvoiced>>>
export type RevertPayoutInvoiceResult = NonNullable<Awaited<ReturnType<typeof revertPayoutInvoice>>>
export type MarkPayoutPaidResult = NonNullable<Awaited<ReturnType<typeof markPayoutPaid>>>
