/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  ApplicationCreate,
  ApplicationProgress,
  ApplicationReceipt
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Submit Application
 */
export const submitApplication = (
    applicationCreate: ApplicationCreate,
 options?: SecondParameter<typeof sendRequest<ApplicationReceipt>>,) => {
      return sendRequest<ApplicationReceipt>(
      {url: `/applications`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: applicationCreate
    },
      options);
    }
  /**
 * Return the application whose statusToken is the bearer token.
 * @summary Get Application Progress
 */
export const getApplicationProgress = (
    
 options?: SecondParameter<typeof sendRequest<ApplicationProgress>>,) => {
      return sendRequest<ApplicationProgress>(
      {url: `/applications/status`, method: 'GET'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type SubmitApplicationResult = NonNullable<Awaited<ReturnType<typeof submitApplication>>>
export type GetApplicationProgressResult = NonNullable<Awaited<ReturnType<typeof getApplicationProgress>>>
