/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  MediaUpload,
  UploadedMedia
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * Serve a project photo or a firm logo to anyone, and a quote PDF to its owner.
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
  /**
 * Store a file of at most 10 MB. A signed-out caller can store only an application document.
 * @summary Create Media
 */
export const createMedia = (
    mediaUpload: MediaUpload,
 options?: SecondParameter<typeof sendRequest<UploadedMedia>>,) => {const formData = new FormData();
formData.append(`file`, mediaUpload.file)
formData.append(`purpose`, mediaUpload.purpose)

      return sendRequest<UploadedMedia>(
      {url: `/media`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type DownloadMediaResult = NonNullable<Awaited<ReturnType<typeof downloadMedia>>>
export type DownloadThumbnailResult = NonNullable<Awaited<ReturnType<typeof downloadThumbnail>>>
export type CreateMediaResult = NonNullable<Awaited<ReturnType<typeof createMedia>>>
