import AsyncStorage from '@react-native-async-storage/async-storage';
import { type InfiniteData, QueryClient } from '@tanstack/react-query';

import {
  clearPersistedQueries,
  getPersistenceOptions,
  startQueryPersistence,
} from './queryPersistence';

async function restoreClient(memberId = 'member-1') {
  const queryClient = new QueryClient();
  const [, restoration] = startQueryPersistence(queryClient, memberId);
  await restoration;
  return queryClient;
}

function fetchPersistedQuery(client: QueryClient, name: string, data: unknown, isPinned = false) {
  const options = getPersistenceOptions({ isPinned });
  return client.fetchQuery({ queryKey: [name], queryFn: () => data, ...options });
}

async function fetchLargeQueries(client: QueryClient, queryCount: number) {
  const data = 'x'.repeat(149_000);
  for (let index = 0; index < queryCount; index += 1) {
    await fetchPersistedQuery(client, `large-${index}`, data);
    client.setQueryData([`large-${index}`], data, { updatedAt: Date.now() + 1_000 * (index + 1) });
  }
}

function listQueryNames(client: QueryClient) {
  const queries = client.getQueryCache().getAll();
  return queries.map((query) => query.queryKey[0]).sort();
}

async function getRestoredPageCount(pages: string[]) {
  await fetchPersistedQuery(await restoreClient(), 'list', {
    pages,
    pageParams: [...pages.keys()],
  });
  return (await restoreClient()).getQueryData<InfiniteData<string>>(['list'])?.pages.length;
}

test('restores only the queries that opted in', async () => {
  const client = await restoreClient();
  await fetchPersistedQuery(client, 'persisted', 1);
  await client.fetchQuery({ queryKey: ['transient'], queryFn: () => 2 });

  expect(listQueryNames(await restoreClient())).toEqual(['persisted']);
});

test("deletes one member's queries when another member's are restored", async () => {
  await fetchPersistedQuery(await restoreClient('member-1'), 'leads', 1);

  const client = await restoreClient('member-2');

  expect(listQueryNames(client)).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('keeps the data of a query whose refetch failed', async () => {
  const client = await restoreClient();
  await fetchPersistedQuery(client, 'units', 'cached');

  await client.prefetchQuery({
    queryKey: ['units'],
    queryFn: () => Promise.reject(new Error('network error')),
    ...getPersistenceOptions(),
  });

  expect((await restoreClient()).getQueryData(['units'])).toBe('cached');
});

test('stores a change that setQueryData makes to a restored query', async () => {
  await fetchPersistedQuery(await restoreClient(), 'lead', 'original');

  (await restoreClient()).setQueryData(['lead'], 'edited');

  expect((await restoreClient()).getQueryData(['lead'])).toBe('edited');
});

test('evicts the oldest queries past the total limit', async () => {
  await fetchLargeQueries(await restoreClient(), 10);

  const expectedNames = [2, 3, 4, 5, 6, 7, 8, 9].map((index) => `large-${index}`);
  expect(listQueryNames(await restoreClient())).toEqual(expectedNames);
});

test('evicts a pinned query last', async () => {
  const client = await restoreClient();
  await fetchPersistedQuery(client, 'pinned', 'x'.repeat(149_000), true);

  await fetchLargeQueries(client, 10);

  expect(listQueryNames(await restoreClient())).toContain('pinned');
});

test('stores the first five pages of a list', async () => {
  expect(await getRestoredPageCount(Array(8).fill('page'))).toBe(5);
});

test('stores only the pages that fit in one entry', async () => {
  expect(await getRestoredPageCount(Array(4).fill('x'.repeat(90_000)))).toBe(2);
});

test('does not store a query past the entry limit', async () => {
  await fetchPersistedQuery(await restoreClient(), 'oversized', 'x'.repeat(200_000));

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('clearPersistedQueries deletes no other entry', async () => {
  await AsyncStorage.setItem('language', 'ar');
  await fetchPersistedQuery(await restoreClient(), 'units', 1);

  await clearPersistedQueries();

  expect(await AsyncStorage.getAllKeys()).toEqual(['language']);
});
