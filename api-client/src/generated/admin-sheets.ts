/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  BodyUploadSheetFile,
  ListSheetRunsParams,
  ListSheetSourcesParams,
  PageSheetRunSummary,
  PageSheetSourceSummary,
  SheetMappingUpdate,
  SheetProjectCreate,
  SheetRunDetail,
  SheetRunSummary,
  SheetSourceCreate,
  SheetSourceDetail,
  SheetSourceUpdate
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List Sheet Sources
 */
export const listSheetSources = (
    params?: ListSheetSourcesParams,
 options?: SecondParameter<typeof sendRequest<PageSheetSourceSummary>>,) => {
      return sendRequest<PageSheetSourceSummary>(
      {url: `/admin/sheet-sources`, method: 'GET',
        params
    },
      options);
    }
  /**
 * Create a source. With a url, its first run is queued at once.
 * @summary Create Sheet Source
 */
export const createSheetSource = (
    sheetSourceCreate: SheetSourceCreate,
 options?: SecondParameter<typeof sendRequest<SheetSourceDetail>>,) => {
      return sendRequest<SheetSourceDetail>(
      {url: `/admin/sheet-sources`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: sheetSourceCreate
    },
      options);
    }
  /**
 * @summary Get Sheet Source
 */
export const getSheetSource = (
    sourceId: string,
 options?: SecondParameter<typeof sendRequest<SheetSourceDetail>>,) => {
      return sendRequest<SheetSourceDetail>(
      {url: `/admin/sheet-sources/${sourceId}`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Update Sheet Source
 */
export const updateSheetSource = (
    sourceId: string,
    sheetSourceUpdate: SheetSourceUpdate,
 options?: SecondParameter<typeof sendRequest<SheetSourceDetail>>,) => {
      return sendRequest<SheetSourceDetail>(
      {url: `/admin/sheet-sources/${sourceId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: sheetSourceUpdate
    },
      options);
    }
  /**
 * Stop syncing the source and unlist its units.
 * @summary Retire Sheet Source
 */
export const retireSheetSource = (
    sourceId: string,
 options?: SecondParameter<typeof sendRequest<SheetSourceDetail>>,) => {
      return sendRequest<SheetSourceDetail>(
      {url: `/admin/sheet-sources/${sourceId}/retire`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Sync Sheet Source
 */
export const syncSheetSource = (
    sourceId: string,
 options?: SecondParameter<typeof sendRequest<SheetRunSummary>>,) => {
      return sendRequest<SheetRunSummary>(
      {url: `/admin/sheet-sources/${sourceId}/sync`, method: 'POST'
    },
      options);
    }
  /**
 * Save the choices, and queue a new preview that supersedes the run under review.
 * @summary Update Sheet Mapping
 */
export const updateSheetMapping = (
    sourceId: string,
    sheetMappingUpdate: SheetMappingUpdate,
 options?: SecondParameter<typeof sendRequest<SheetRunSummary>>,) => {
      return sendRequest<SheetRunSummary>(
      {url: `/admin/sheet-sources/${sourceId}/mapping`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: sheetMappingUpdate
    },
      options);
    }
  /**
 * Create a project for an unknown name in the sheet, map the name, and queue a new preview.
 * @summary Create Sheet Project
 */
export const createSheetProject = (
    sourceId: string,
    sheetProjectCreate: SheetProjectCreate,
 options?: SecondParameter<typeof sendRequest<SheetRunSummary>>,) => {
      return sendRequest<SheetRunSummary>(
      {url: `/admin/sheet-sources/${sourceId}/projects`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: sheetProjectCreate
    },
      options);
    }
  /**
 * @summary List Sheet Runs
 */
export const listSheetRuns = (
    sourceId: string,
    params?: ListSheetRunsParams,
 options?: SecondParameter<typeof sendRequest<PageSheetRunSummary>>,) => {
      return sendRequest<PageSheetRunSummary>(
      {url: `/admin/sheet-sources/${sourceId}/runs`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Get Sheet Run
 */
export const getSheetRun = (
    runId: string,
 options?: SecondParameter<typeof sendRequest<SheetRunDetail>>,) => {
      return sendRequest<SheetRunDetail>(
      {url: `/admin/sheet-runs/${runId}`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Confirm Sheet Run
 */
export const confirmSheetRun = (
    runId: string,
 options?: SecondParameter<typeof sendRequest<SheetRunSummary>>,) => {
      return sendRequest<SheetRunSummary>(
      {url: `/admin/sheet-runs/${runId}/confirm`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Discard Sheet Run
 */
export const discardSheetRun = (
    runId: string,
 options?: SecondParameter<typeof sendRequest<SheetRunSummary>>,) => {
      return sendRequest<SheetRunSummary>(
      {url: `/admin/sheet-runs/${runId}/discard`, method: 'POST'
    },
      options);
    }
  /**
 * Queue a preview of the file. Nothing changes until the run is confirmed.
 * @summary Upload Sheet File
 */
export const uploadSheetFile = (
    sourceId: string,
    bodyUploadSheetFile: BodyUploadSheetFile,
 options?: SecondParameter<typeof sendRequest<SheetRunSummary>>,) => {const formData = new FormData();
formData.append(`file`, bodyUploadSheetFile.file)

      return sendRequest<SheetRunSummary>(
      {url: `/admin/sheet-sources/${sourceId}/file`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListSheetSourcesResult = NonNullable<Awaited<ReturnType<typeof listSheetSources>>>
export type CreateSheetSourceResult = NonNullable<Awaited<ReturnType<typeof createSheetSource>>>
export type GetSheetSourceResult = NonNullable<Awaited<ReturnType<typeof getSheetSource>>>
export type UpdateSheetSourceResult = NonNullable<Awaited<ReturnType<typeof updateSheetSource>>>
export type RetireSheetSourceResult = NonNullable<Awaited<ReturnType<typeof retireSheetSource>>>
export type SyncSheetSourceResult = NonNullable<Awaited<ReturnType<typeof syncSheetSource>>>
export type UpdateSheetMappingResult = NonNullable<Awaited<ReturnType<typeof updateSheetMapping>>>
export type CreateSheetProjectResult = NonNullable<Awaited<ReturnType<typeof createSheetProject>>>
export type ListSheetRunsResult = NonNullable<Awaited<ReturnType<typeof listSheetRuns>>>
export type GetSheetRunResult = NonNullable<Awaited<ReturnType<typeof getSheetRun>>>
export type ConfirmSheetRunResult = NonNullable<Awaited<ReturnType<typeof confirmSheetRun>>>
export type DiscardSheetRunResult = NonNullable<Awaited<ReturnType<typeof discardSheetRun>>>
export type UploadSheetFileResult = NonNullable<Awaited<ReturnType<typeof uploadSheetFile>>>
