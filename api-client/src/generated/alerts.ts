/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  GetLeadMatchSummary200,
  ListLeadMatchesParams,
  SavedSearchInput,
  UnitPage
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Save Lead Search
 */
export const saveLeadSearch = (
    leadId: string,
    savedSearchInput: SavedSearchInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/leads/${leadId}/saved-search`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: savedSearchInput
    },
      options);
    }
  /**
 * @summary Delete Lead Search
 */
export const deleteLeadSearch = (
    leadId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/leads/${leadId}/saved-search`, method: 'DELETE'
    },
      options);
    }
  /**
 * Return null if the lead has neither a saved search nor a budget.
 * @summary Get Lead Match Summary
 */
export const getLeadMatchSummary = (
    leadId: string,
 options?: SecondParameter<typeof sendRequest<GetLeadMatchSummary200>>,) => {
      return sendRequest<GetLeadMatchSummary200>(
      {url: `/leads/${leadId}/match-summary`, method: 'GET'
    },
      options);
    }
  /**
 * `developers` has those of the page's units, on the first page too.
 * @summary List Lead Matches
 */
export const listLeadMatches = (
    leadId: string,
    params?: ListLeadMatchesParams,
 options?: SecondParameter<typeof sendRequest<UnitPage>>,) => {
      return sendRequest<UnitPage>(
      {url: `/leads/${leadId}/matches`, method: 'GET',
        params
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type SaveLeadSearchResult = NonNullable<Awaited<ReturnType<typeof saveLeadSearch>>>
export type DeleteLeadSearchResult = NonNullable<Awaited<ReturnType<typeof deleteLeadSearch>>>
export type GetLeadMatchSummaryResult = NonNullable<Awaited<ReturnType<typeof getLeadMatchSummary>>>
export type ListLeadMatchesResult = NonNullable<Awaited<ReturnType<typeof listLeadMatches>>>
