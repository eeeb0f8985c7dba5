/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  AdminApplication,
  ApplicationRejection,
  ListApplicationsParams,
  PageAdminApplication
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List Applications
 */
export const listApplications = (
    params?: ListApplicationsParams,
 options?: SecondParameter<typeof sendRequest<PageAdminApplication>>,) => {
      return sendRequest<PageAdminApplication>(
      {url: `/admin/applications`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Get Application
 */
export const getApplication = (
    applicationId: string,
 options?: SecondParameter<typeof sendRequest<AdminApplication>>,) => {
      return sendRequest<AdminApplication>(
      {url: `/admin/applications/${applicationId}`, method: 'GET'
    },
      options);
    }
  /**
 * Create the member and mail the invitation code.
 * @summary Approve Application
 */
export const approveApplication = (
    applicationId: string,
 options?: SecondParameter<typeof sendRequest<AdminApplication>>,) => {
      return sendRequest<AdminApplication>(
      {url: `/admin/applications/${applicationId}/approve`, method: 'POST'
    },
      options);
    }
  /**
 * Reject the application and mail the reason.
 * @summary Reject Application
 */
export const rejectApplication = (
    applicationId: string,
    applicationRejection: ApplicationRejection,
 options?: SecondParameter<typeof sendRequest<AdminApplication>>,) => {
      return sendRequest<AdminApplication>(
      {url: `/admin/applications/${applicationId}/reject`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: applicationRejection
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListApplicationsResult = NonNullable<Awaited<ReturnType<typeof listApplications>>>
export type GetApplicationResult = NonNullable<Awaited<ReturnType<typeof getApplication>>>
export type ApproveApplicationResult = NonNullable<Awaited<ReturnType<typeof approveApplication>>>
export type RejectApplicationResult = NonNullable<Awaited<ReturnType<typeof rejectApplication>>>
