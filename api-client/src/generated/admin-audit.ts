/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type {
  ListAuditRecordsParams,
  PageAuditEntry
} from './moftah.schemas';

import { sendRequest } from '../httpClient';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List Audit Records
 */
export const listAuditRecords = (
    params?: ListAuditRecordsParams,
 options?: SecondParameter<typeof sendRequest<PageAuditEntry>>,) => {
      return sendRequest<PageAuditEntry>(
      {url: `/admin/audit-records`, method: 'GET',
        params
    },
      options);
    }
  
type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type ListAuditRecordsResult = NonNullable<Awaited<ReturnType<typeof listAuditRecords>>>
