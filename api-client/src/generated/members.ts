/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  MemberProfile
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Get Profile
 */
export const getProfile = (
    
 options?: SecondParameter<typeof sendRequest<MemberProfile>>,) => {
      return sendRequest<MemberProfile>(
      {url: `/me`, method: 'GET'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type GetProfileResult = NonNullable<Awaited<ReturnType<typeof getProfile>>>
