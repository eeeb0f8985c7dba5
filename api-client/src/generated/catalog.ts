/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  ListProjectsParams,
  PageProjectSummary,
  ProjectDetail
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List Projects
 */
export const listProjects = (
    params?: ListProjectsParams,
 options?: SecondParameter<typeof sendRequest<PageProjectSummary>>,) => {
      return sendRequest<PageProjectSummary>(
      {url: `/projects`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Get Project
 */
export const getProject = (
    projectId: string,
 options?: SecondParameter<typeof sendRequest<ProjectDetail>>,) => {
      return sendRequest<ProjectDetail>(
      {url: `/projects/${projectId}`, method: 'GET'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListProjectsResult = NonNullable<Awaited<ReturnType<typeof listProjects>>>
export type GetProjectResult = NonNullable<Awaited<ReturnType<typeof getProject>>>
