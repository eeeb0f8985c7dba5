/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  Health
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * Answer 200 if the database answers, else 503.
 * @summary Check Health
 */
export const checkHealth = (
    
 options?: SecondParameter<typeof sendRequest<Health>>,) => {
      return sendRequest<Health>(
      {url: `/health`, method: 'GET'
    },
      options);
    }
  /**
 * Answer the app's connectivity probe without touching the database.
 * @summary Check Reachability
 */
export const checkReachability = (
    
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/reachability`, method: 'HEAD'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type CheckHealthResult = NonNullable<Awaited<ReturnType<typeof checkHealth>>>
export type CheckReachabilityResult = NonNullable<Awaited<ReturnType<typeof checkReachability>>>
