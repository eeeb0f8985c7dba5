/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  HomeSummary
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Get Home
 */
export const getHome = (
    
 options?: SecondParameter<typeof sendRequest<HomeSummary>>,) => {
      return sendRequest<HomeSummary>(
      {url: `/home`, method: 'GET'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type GetHomeResult = NonNullable<Awaited<ReturnType<typeof getHome>>>
