/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  LeadCreate,
  LeadSummary,
  ListLeadsParams,
  PageLeadSummary
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List Leads
 */
export const listLeads = (
    params?: ListLeadsParams,
 options?: SecondParameter<typeof sendRequest<PageLeadSummary>>,) => {
      return sendRequest<PageLeadSummary>(
      {url: `/leads`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Create Lead
 */
export const createLead = (
    leadCreate: LeadCreate,
 options?: SecondParameter<typeof sendRequest<LeadSummary>>,) => {
      return sendRequest<LeadSummary>(
      {url: `/leads`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: leadCreate
    },
      options);
    }
  /**
 * @summary Get Lead
 */
export const getLead = (
    leadId: string,
 options?: SecondParameter<typeof sendRequest<LeadSummary>>,) => {
      return sendRequest<LeadSummary>(
      {url: `/leads/${leadId}`, method: 'GET'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListLeadsResult = NonNullable<Awaited<ReturnType<typeof listLeads>>>
export type CreateLeadResult = NonNullable<Awaited<ReturnType<typeof createLead>>>
export type GetLeadResult = NonNullable<Awaited<ReturnType<typeof getLead>>>
