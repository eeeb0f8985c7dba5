/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  AdminProfile,
  CodeRedemption,
  Credentials,
  PasswordChange,
  ResetRequest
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
  /**
 * Mail a one-time code. The response is the same for an unknown email.
 * @summary Request Admin Password Reset
 */
export const requestAdminPasswordReset = (
    resetRequest: ResetRequest,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/auth/reset`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: resetRequest
    },
      options);
    }
  /**
 * Set the password with a reset or invitation code, and sign in.
 * @summary Set Admin Password
 */
export const setAdminPassword = (
    codeRedemption: CodeRedemption,
 options?: SecondParameter<typeof sendRequest<AdminProfile>>,) => {
      return sendRequest<AdminProfile>(
      {url: `/admin/auth/reset/confirm`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: codeRedemption
    },
      options);
    }
  /**
 * @summary Change Admin Password
 */
export const changeAdminPassword = (
    passwordChange: PasswordChange,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/auth/password`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: passwordChange
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type LogInAdminResult = NonNullable<Awaited<ReturnType<typeof logInAdmin>>>
export type LogOutAdminResult = NonNullable<Awaited<ReturnType<typeof logOutAdmin>>>
export type GetCurrentAdminResult = NonNullable<Awaited<ReturnType<typeof getCurrentAdmin>>>
export type RequestAdminPasswordResetResult = NonNullable<Awaited<ReturnType<typeof requestAdminPasswordReset>>>
export type SetAdminPasswordResult = NonNullable<Awaited<ReturnType<typeof setAdminPassword>>>
export type ChangeAdminPasswordResult = NonNullable<Awaited<ReturnType<typeof changeAdminPassword>>>
