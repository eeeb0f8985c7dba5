/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  AdminVisitSlot,
  ListAllVisitSlotsParams,
  ListVisitAttendeesParams,
  PageAdminVisitSlot,
  PageVisitAttendee,
  VisitSlotCreate,
  VisitSlotUpdate
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List All Visit Slots
 */
export const listAllVisitSlots = (
    params?: ListAllVisitSlotsParams,
 options?: SecondParameter<typeof sendRequest<PageAdminVisitSlot>>,) => {
      return sendRequest<PageAdminVisitSlot>(
      {url: `/admin/visit-slots`, method: 'GET',
        params
    },
      options);
    }
  /**
 * Return the created slots. A week in which the project already has that time is skipped.
 * @summary Create Visit Slots
 */
export const createVisitSlots = (
    visitSlotCreate: VisitSlotCreate,
 options?: SecondParameter<typeof sendRequest<AdminVisitSlot[]>>,) => {
      return sendRequest<AdminVisitSlot[]>(
      {url: `/admin/visit-slots`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: visitSlotCreate
    },
      options);
    }
  /**
 * @summary Get Visit Slot
 */
export const getVisitSlot = (
    slotId: string,
 options?: SecondParameter<typeof sendRequest<AdminVisitSlot>>,) => {
      return sendRequest<AdminVisitSlot>(
      {url: `/admin/visit-slots/${slotId}`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Update Visit Slot
 */
export const updateVisitSlot = (
    slotId: string,
    visitSlotUpdate: VisitSlotUpdate,
 options?: SecondParameter<typeof sendRequest<AdminVisitSlot>>,) => {
      return sendRequest<AdminVisitSlot>(
      {url: `/admin/visit-slots/${slotId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: visitSlotUpdate
    },
      options);
    }
  /**
 * @summary Cancel Visit Slot
 */
export const cancelVisitSlot = (
    slotId: string,
 options?: SecondParameter<typeof sendRequest<AdminVisitSlot>>,) => {
      return sendRequest<AdminVisitSlot>(
      {url: `/admin/visit-slots/${slotId}/cancel`, method: 'POST'
    },
      options);
    }
  /**
 * @summary List Visit Attendees
 */
export const listVisitAttendees = (
    slotId: string,
    params?: ListVisitAttendeesParams,
 options?: SecondParameter<typeof sendRequest<PageVisitAttendee>>,) => {
      return sendRequest<PageVisitAttendee>(
      {url: `/admin/visit-slots/${slotId}/attendees`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Mark Visit Done
 */
export const markVisitDone = (
    visitId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/visits/${visitId}/done`, method: 'POST'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListAllVisitSlotsResult = NonNullable<Awaited<ReturnType<typeof listAllVisitSlots>>>
export type CreateVisitSlotsResult = NonNullable<Awaited<ReturnType<typeof createVisitSlots>>>
export type GetVisitSlotResult = NonNullable<Awaited<ReturnType<typeof getVisitSlot>>>
export type UpdateVisitSlotResult = NonNullable<Awaited<ReturnType<typeof updateVisitSlot>>>
export type CancelVisitSlotResult = NonNullable<Awaited<ReturnType<typeof cancelVisitSlot>>>
export type ListVisitAttendeesResult = NonNullable<Awaited<ReturnType<typeof listVisitAttendees>>>
export type MarkVisitDoneResult = NonNullable<Awaited<ReturnType<typeof markVisitDone>>>
