/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  GetUnitCountParams,
  ListUnitsParams,
  UnitCount,
  UnitDetail,
  UnitFilterOptions,
  UnitPage
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List Units
 */
export const listUnits = (
    params?: ListUnitsParams,
 options?: SecondParameter<typeof sendRequest<UnitPage>>,) => {
      return sendRequest<UnitPage>(
      {url: `/units`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Get Unit Count
 */
export const getUnitCount = (
    params?: GetUnitCountParams,
 options?: SecondParameter<typeof sendRequest<UnitCount>>,) => {
      return sendRequest<UnitCount>(
      {url: `/unit-count`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Get Unit Filter Options
 */
export const getUnitFilterOptions = (
    
 options?: SecondParameter<typeof sendRequest<UnitFilterOptions>>,) => {
      return sendRequest<UnitFilterOptions>(
      {url: `/unit-filter-options`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Get Unit
 */
export const getUnit = (
    unitId: string,
 options?: SecondParameter<typeof sendRequest<UnitDetail>>,) => {
      return sendRequest<UnitDetail>(
      {url: `/units/${unitId}`, method: 'GET'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListUnitsResult = NonNullable<Awaited<ReturnType<typeof listUnits>>>
export type GetUnitCountResult = NonNullable<Awaited<ReturnType<typeof getUnitCount>>>
export type GetUnitFilterOptionsResult = NonNullable<Awaited<ReturnType<typeof getUnitFilterOptions>>>
export type GetUnitResult = NonNullable<Awaited<ReturnType<typeof getUnit>>>
