/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Download Application Document
 */
export const downloadApplicationDocument = (
    mediaId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/admin/media/${mediaId}`, method: 'GET'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type DownloadApplicationDocumentResult = NonNullable<Awaited<ReturnType<typeof downloadApplicationDocument>>>
