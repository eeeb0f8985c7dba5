/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  ListNotificationsParams,
  MemberProfile,
  PageNotificationSummary,
  PushDeviceRegistration,
  PushPreference,
  UnreadNotifications
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List Notifications
 */
export const listNotifications = (
    params?: ListNotificationsParams,
 options?: SecondParameter<typeof sendRequest<PageNotificationSummary>>,) => {
      return sendRequest<PageNotificationSummary>(
      {url: `/notifications`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Get Unread Notifications
 */
export const getUnreadNotifications = (
    
 options?: SecondParameter<typeof sendRequest<UnreadNotifications>>,) => {
      return sendRequest<UnreadNotifications>(
      {url: `/notifications/unread`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Mark All Notifications Read
 */
export const markAllNotificationsRead = (
    
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/notifications/read`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Mark Notification Read
 */
export const markNotificationRead = (
    notificationId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/notifications/${notificationId}/read`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Register Push Device
 */
export const registerPushDevice = (
    pushDeviceRegistration: PushDeviceRegistration,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/push/device`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: pushDeviceRegistration
    },
      options);
    }
  /**
 * @summary Set Push Preference
 */
export const setPushPreference = (
    pushPreference: PushPreference,
 options?: SecondParameter<typeof sendRequest<MemberProfile>>,) => {
      return sendRequest<MemberProfile>(
      {url: `/push/preference`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: pushPreference
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListNotificationsResult = NonNullable<Awaited<ReturnType<typeof listNotifications>>>
export type GetUnreadNotificationsResult = NonNullable<Awaited<ReturnType<typeof getUnreadNotifications>>>
export type MarkAllNotificationsReadResult = NonNullable<Awaited<ReturnType<typeof markAllNotificationsRead>>>
export type MarkNotificationReadResult = NonNullable<Awaited<ReturnType<typeof markNotificationRead>>>
export type RegisterPushDeviceResult = NonNullable<Awaited<ReturnType<typeof registerPushDevice>>>
export type SetPushPreferenceResult = NonNullable<Awaited<ReturnType<typeof setPushPreference>>>
