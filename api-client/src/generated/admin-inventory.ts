/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  ListAllUnitsParams,
  PageAdminUnitSummary
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List All Units
 */
export const listAllUnits = (
    params?: ListAllUnitsParams,
 options?: SecondParameter<typeof sendRequest<PageAdminUnitSummary>>,) => {
      return sendRequest<PageAdminUnitSummary>(
      {url: `/admin/units`, method: 'GET',
        params
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListAllUnitsResult = NonNullable<Awaited<ReturnType<typeof listAllUnits>>>
