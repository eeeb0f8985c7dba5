/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  CodeRedemption,
  Credentials,
  LoginResponse,
  PasswordChange,
  ResetRequest
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Log In Member
 */
export const logInMember = (
    credentials: Credentials,
 options?: SecondParameter<typeof sendRequest<LoginResponse>>,) => {
      return sendRequest<LoginResponse>(
      {url: `/auth/login`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: credentials
    },
      options);
    }
  /**
 * @summary Log Out Member
 */
export const logOutMember = (
    
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/logout`, method: 'POST'
    },
      options);
    }
  /**
 * Mail a one-time code. The response is the same for an unknown email.
 * @summary Request Password Reset
 */
export const requestPasswordReset = (
    resetRequest: ResetRequest,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/reset`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: resetRequest
    },
      options);
    }
  /**
 * Set the password with a reset or invitation code, and sign in.
 * @summary Set Member Password
 */
export const setMemberPassword = (
    codeRedemption: CodeRedemption,
 options?: SecondParameter<typeof sendRequest<LoginResponse>>,) => {
      return sendRequest<LoginResponse>(
      {url: `/auth/reset/confirm`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: codeRedemption
    },
      options);
    }
  /**
 * @summary Change Member Password
 */
export const changeMemberPassword = (
    passwordChange: PasswordChange,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/password`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: passwordChange
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type LogInMemberResult = NonNullable<Awaited<ReturnType<typeof logInMember>>>
export type LogOutMemberResult = NonNullable<Awaited<ReturnType<typeof logOutMember>>>
export type RequestPasswordResetResult = NonNullable<Awaited<ReturnType<typeof requestPasswordReset>>>
export type SetMemberPasswordResult = NonNullable<Awaited<ReturnType<typeof setMemberPassword>>>
export type ChangeMemberPasswordResult = NonNullable<Awaited<ReturnType<typeof changeMemberPassword>>>
