/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  AdminLeadSummary,
  LeadAssignment,
  LeadReassignment,
  ListAllLeadsParams,
  PageAdminLeadSummary
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List All Leads
 */
export const listAllLeads = (
    params?: ListAllLeadsParams,
 options?: SecondParameter<typeof sendRequest<PageAdminLeadSummary>>,) => {
      return sendRequest<PageAdminLeadSummary>(
      {url: `/admin/leads`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Assign Lead
 */
export const assignLead = (
    leadAssignment: LeadAssignment,
 options?: SecondParameter<typeof sendRequest<AdminLeadSummary>>,) => {
      return sendRequest<AdminLeadSummary>(
      {url: `/admin/leads`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: leadAssignment
    },
      options);
    }
  /**
 * @summary Reassign Lead
 */
export const reassignLead = (
    leadId: string,
    leadReassignment: LeadReassignment,
 options?: SecondParameter<typeof sendRequest<AdminLeadSummary>>,) => {
      return sendRequest<AdminLeadSummary>(
      {url: `/admin/leads/${leadId}/reassign`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: leadReassignment
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListAllLeadsResult = NonNullable<Awaited<ReturnType<typeof listAllLeads>>>
export type AssignLeadResult = NonNullable<Awaited<ReturnType<typeof assignLead>>>
export type ReassignLeadResult = NonNullable<Awaited<ReturnType<typeof reassignLead>>>
