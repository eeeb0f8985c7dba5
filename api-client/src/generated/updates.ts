/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Get Update Manifest
 */
export const getUpdateManifest = (
    
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/updates/manifest`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Download Update Asset
 */
export const downloadUpdateAsset = (
    assetHash: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/updates/assets/${assetHash}`, method: 'GET'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type GetUpdateManifestResult = NonNullable<Awaited<ReturnType<typeof getUpdateManifest>>>
export type DownloadUpdateAssetResult = NonNullable<Awaited<ReturnType<typeof downloadUpdateAsset>>>
