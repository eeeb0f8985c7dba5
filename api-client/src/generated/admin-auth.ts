/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  AdminProfile,
  Credentials
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Log In Admin
 */
export const logInAdmin = (
    credentials: Credentials,
 options?: SecondParameter<typeof sendRequest<AdminProfile>>,) => {
      return sendRequest<AdminProfile>(
      {url: `/admin/auth/login`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: credentials
    },
      options);
    }
  /**
 * @summary Log Out Admin
 */
export const logOutAdmin = (
    
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/auth/logout`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Get Current Admin
 */
export const getCurrentAdmin = (
    
 options?: SecondParameter<typeof sendRequest<AdminProfile>>,) => {
      return sendRequest<AdminProfile>(
      {url: `/admin/auth/me`, method: 'GET'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type LogInAdminResult = NonNullable<Awaited<ReturnType<typeof logInAdmin>>>
export type LogOutAdminResult = NonNullable<Awaited<ReturnType<typeof logOutAdmin>>>
export type GetCurrentAdminResult = NonNullable<Awaited<ReturnType<typeof getCurrentAdmin>>>
