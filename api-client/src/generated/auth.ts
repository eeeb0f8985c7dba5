/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  Credentials,
  LoginResponse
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
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type LogInMemberResult = NonNullable<Awaited<ReturnType<typeof logInMember>>>
export type LogOutMemberResult = NonNullable<Awaited<ReturnType<typeof logOutMember>>>
