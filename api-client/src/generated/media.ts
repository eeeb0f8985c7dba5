/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Download Media
 */
export const downloadMedia = (
    mediaId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/media/${mediaId}`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Download Thumbnail
 */
export const downloadThumbnail = (
    mediaId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/media/${mediaId}/thumbnail`, method: 'GET'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type DownloadMediaResult = NonNullable<Awaited<ReturnType<typeof downloadMedia>>>
export type DownloadThumbnailResult = NonNullable<Awaited<ReturnType<typeof downloadThumbnail>>>
