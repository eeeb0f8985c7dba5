/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  ListQuotesParams,
  PageQuoteSummary,
  PaymentSchedule,
  QuoteCreate,
  QuoteDetail,
  QuotePdfUpdate
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * Return the schedule that a quote created today would have.
 * @summary Get Payment Schedule
 */
export const getPaymentSchedule = (
    unitId: string,
    planId: string,
 options?: SecondParameter<typeof sendRequest<PaymentSchedule>>,) => {
      return sendRequest<PaymentSchedule>(
      {url: `/units/${unitId}/payment-plans/${planId}/schedule`, method: 'GET'
    },
      options);
    }
  /**
 * @summary List Quotes
 */
export const listQuotes = (
    params?: ListQuotesParams,
 options?: SecondParameter<typeof sendRequest<PageQuoteSummary>>,) => {
      return sendRequest<PageQuoteSummary>(
      {url: `/quotes`, method: 'GET',
        params
    },
      options);
    }
  /**
 * A repeated request returns the same quote while its date, unit and plan are unchanged.
 * @summary Create Quote
 */
export const createQuote = (
    quoteCreate: QuoteCreate,
 options?: SecondParameter<typeof sendRequest<QuoteDetail>>,) => {
      return sendRequest<QuoteDetail>(
      {url: `/quotes`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: quoteCreate
    },
      options);
    }
  /**
 * @summary Get Quote
 */
export const getQuote = (
    quoteId: string,
 options?: SecondParameter<typeof sendRequest<QuoteDetail>>,) => {
      return sendRequest<QuoteDetail>(
      {url: `/quotes/${quoteId}`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Delete Quote
 */
export const deleteQuote = (
    quoteId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/quotes/${quoteId}`, method: 'DELETE'
    },
      options);
    }
  /**
 * @summary Attach Quote Pdf
 */
export const attachQuotePdf = (
    quoteId: string,
    quotePdfUpdate: QuotePdfUpdate,
 options?: SecondParameter<typeof sendRequest<QuoteDetail>>,) => {
      return sendRequest<QuoteDetail>(
      {url: `/quotes/${quoteId}/pdf`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: quotePdfUpdate
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type GetPaymentScheduleResult = NonNullable<Awaited<ReturnType<typeof getPaymentSchedule>>>
export type ListQuotesResult = NonNullable<Awaited<ReturnType<typeof listQuotes>>>
export type CreateQuoteResult = NonNullable<Awaited<ReturnType<typeof createQuote>>>
export type GetQuoteResult = NonNullable<Awaited<ReturnType<typeof getQuote>>>
export type DeleteQuoteResult = NonNullable<Awaited<ReturnType<typeof deleteQuote>>>
export type AttachQuotePdfResult = NonNullable<Awaited<ReturnType<typeof attachQuotePdf>>>
