/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  RequireSocketUpgrade200
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * A WebSocket; a request without an upgrade gets 426.

The client sends `{"token": ...}` as its first message. The response schema describes the
messages that it then receives.
 * @summary Require Socket Upgrade
 */
export const requireSocketUpgrade = (
    
 options?: SecondParameter<typeof sendRequest<RequireSocketUpgrade200>>,) => {
      return sendRequest<RequireSocketUpgrade200>(
      {url: `/ws`, method: 'GET'
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type RequireSocketUpgradeResult = NonNullable<Awaited<ReturnType<typeof requireSocketUpgrade>>>
