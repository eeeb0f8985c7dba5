/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  LeadCounts,
  LeadCreate,
  LeadDetail,
  LeadNoteSave,
  LeadSummary,
  LeadUpdate,
  ListLeadTimelineParams,
  ListLeadsParams,
  PageLeadListItem,
  PageTimelineEntry
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List Leads
 */
export const listLeads = (
    params?: ListLeadsParams,
 options?: SecondParameter<typeof sendRequest<PageLeadListItem>>,) => {
      return sendRequest<PageLeadListItem>(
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
 * @summary Count Leads
 */
export const countLeads = (
    
 options?: SecondParameter<typeof sendRequest<LeadCounts>>,) => {
      return sendRequest<LeadCounts>(
      {url: `/lead-counts`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Get Lead
 */
export const getLead = (
    leadId: string,
 options?: SecondParameter<typeof sendRequest<LeadDetail>>,) => {
      return sendRequest<LeadDetail>(
      {url: `/leads/${leadId}`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Update Lead
 */
export const updateLead = (
    leadId: string,
    leadUpdate: LeadUpdate,
 options?: SecondParameter<typeof sendRequest<LeadDetail>>,) => {
      return sendRequest<LeadDetail>(
      {url: `/leads/${leadId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: leadUpdate
    },
      options);
    }
  /**
 * @summary List Lead Timeline
 */
export const listLeadTimeline = (
    leadId: string,
    params?: ListLeadTimelineParams,
 options?: SecondParameter<typeof sendRequest<PageTimelineEntry>>,) => {
      return sendRequest<PageTimelineEntry>(
      {url: `/leads/${leadId}/timeline`, method: 'GET',
        params
    },
      options);
    }
  /**
 * Create or edit a note. The client generates note_id, so a repeated request adds one note.
 * @summary Save Lead Note
 */
export const saveLeadNote = (
    leadId: string,
    noteId: string,
    leadNoteSave: LeadNoteSave,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/leads/${leadId}/notes/${noteId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: leadNoteSave
    },
      options);
    }
  /**
 * @summary Delete Lead Note
 */
export const deleteLeadNote = (
    leadId: string,
    noteId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/leads/${leadId}/notes/${noteId}`, method: 'DELETE'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListLeadsResult = NonNullable<Awaited<ReturnType<typeof listLeads>>>
export type CreateLeadResult = NonNullable<Awaited<ReturnType<typeof createLead>>>
export type CountLeadsResult = NonNullable<Awaited<ReturnType<typeof countLeads>>>
export type GetLeadResult = NonNullable<Awaited<ReturnType<typeof getLead>>>
export type UpdateLeadResult = NonNullable<Awaited<ReturnType<typeof updateLead>>>
export type ListLeadTimelineResult = NonNullable<Awaited<ReturnType<typeof listLeadTimeline>>>
export type SaveLeadNoteResult = NonNullable<Awaited<ReturnType<typeof saveLeadNote>>>
export type DeleteLeadNoteResult = NonNullable<Awaited<ReturnType<typeof deleteLeadNote>>>
