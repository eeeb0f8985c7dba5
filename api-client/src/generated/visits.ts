/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  ListOpenVisitSlotsParams,
  ListVisitsParams,
  PageVisitSlotSummary,
  PageVisitSummary,
  VisitCreate,
  VisitSummary
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List Open Visit Slots
 */
export const listOpenVisitSlots = (
    projectId: string,
    params?: ListOpenVisitSlotsParams,
 options?: SecondParameter<typeof sendRequest<PageVisitSlotSummary>>,) => {
      return sendRequest<PageVisitSlotSummary>(
      {url: `/projects/${projectId}/visit-slots`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary List Visits
 */
export const listVisits = (
    params?: ListVisitsParams,
 options?: SecondParameter<typeof sendRequest<PageVisitSummary>>,) => {
      return sendRequest<PageVisitSummary>(
      {url: `/visits`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Book Visit
 */
export const bookVisit = (
    visitCreate: VisitCreate,
 options?: SecondParameter<typeof sendRequest<VisitSummary>>,) => {
      return sendRequest<VisitSummary>(
      {url: `/visits`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: visitCreate
    },
      options);
    }
  /**
 * @summary Get Visit
 */
export const getVisit = (
    visitId: string,
 options?: SecondParameter<typeof sendRequest<VisitSummary>>,) => {
      return sendRequest<VisitSummary>(
      {url: `/visits/${visitId}`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Cancel Visit
 */
export const cancelVisit = (
    visitId: string,
 options?: SecondParameter<typeof sendRequest<VisitSummary>>,) => {
      return sendRequest<VisitSummary>(
      {url: `/visits/${visitId}/cancel`, method: 'POST'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListOpenVisitSlotsResult = NonNullable<Awaited<ReturnType<typeof listOpenVisitSlots>>>
export type ListVisitsResult = NonNullable<Awaited<ReturnType<typeof listVisits>>>
export type BookVisitResult = NonNullable<Awaited<ReturnType<typeof bookVisit>>>
export type GetVisitResult = NonNullable<Awaited<ReturnType<typeof getVisit>>>
export type CancelVisitResult = NonNullable<Awaited<ReturnType<typeof cancelVisit>>>
