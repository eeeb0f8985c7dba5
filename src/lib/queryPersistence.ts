/** The offline copy of a member's queries, stored as one AsyncStorage entry per query. */
import { getErrorStatus } from '@moftah/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Persister, persistQueryClient } from '@tanstack/query-persist-client-core';
import type { Query, QueryClient, QueryMeta } from '@tanstack/react-query';
import { updateId } from 'expo-updates';

import { MAX_QUERY_AGE_MS, serializeQueries } from './querySerialization';

const STORAGE_KEY_PREFIX = 'queries/';

interface PersistenceOptions {
  gcTime: number;
  meta: QueryMeta;
}

/**
 * Returns the options that keep a query readable offline after a restart.
 *
 * A pinned query is evicted last. Pin what a tab shows when it opens, so that a series of searches
 * does not evict it.
 */
export function getPersistenceOptions({ isPinned = false } = {}): PersistenceOptions {
  return { gcTime: MAX_QUERY_AGE_MS, meta: { isPersisted: true, isPinned } };
}

/** Returns the persistence options of a list, which is pinned while none of its params is set. */
export function getListPersistenceOptions(params: object): PersistenceOptions {
  const isPinned = Object.values(params).every((value) => (value ?? '') === '');
  return getPersistenceOptions({ isPinned });
}

/** Deletes the stored queries of every member. Queries in memory are not affected. */
export async function clearPersistedQueries(): Promise<void> {
  await removeEntries(await listStorageKeys());
}

/** Restores the queries of memberId into queryClient, and then stores each change. */
export function startQueryPersistence(
  queryClient: QueryClient,
  memberId: string,
): [stopPersistence: () => void, restoration: Promise<void>] {
  return persistQueryClient({
    queryClient,
    // Another version of the app may expect other fields, so each update has its own entries.
    persister: createPersister(`${STORAGE_KEY_PREFIX}${updateId}/${memberId}/`),
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
    hydrateOptions: { defaultOptions: { queries: { gcTime: MAX_QUERY_AGE_MS } } },
  });
}

/** A failed refetch keeps the stored data, unless the server answers that the record is gone. */
function shouldPersistQuery({ meta, state }: Query): boolean {
  return (
    meta?.isPersisted === true && state.data !== undefined && getErrorStatus(state.error) !== 404
  );
}

function createPersister(keyPrefix: string): Persister {
  let storedEntries = new Map<string, string | null>();

  return {
    async restoreClient() {
      const keys = await listStorageKeys();
      await removeEntries(keys.filter((key) => !key.startsWith(keyPrefix)));
      const entries = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(keyPrefix)));
      storedEntries = new Map(entries);
      const queries = entries.flatMap(([, json]) => (json ? [JSON.parse(json)] : []));
      return { timestamp: Date.now(), buster: '', clientState: { queries, mutations: [] } };
    },

    async persistClient({ clientState }) {
      const previousEntries = storedEntries;
      const entries = serializeQueries(clientState.queries).map(
        ({ queryHash, json }): [string, string] => [keyPrefix + queryHash, json],
      );
      storedEntries = new Map(entries);
      const evictedKeys = [...previousEntries.keys()].filter((key) => !storedEntries.has(key));
      const changedEntries = entries.filter(([key, json]) => previousEntries.get(key) !== json);
      // A write fails when the storage is full; the app then continues without the offline copy.
      await Promise.allSettled([
        removeEntries(evictedKeys),
        ...changedEntries.map(([key, json]) => AsyncStorage.setItem(key, json)),
      ]);
    },

    removeClient: clearPersistedQueries,
  };
}

async function listStorageKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
}

async function removeEntries(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
