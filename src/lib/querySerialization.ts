/**
 * Selection of the queries that fit in the offline cache.
 *
 * Android limits AsyncStorage to 2 MB per entry and 6 MB in total, which the lead queue shares.
 * Lengths count characters, and an Arabic character takes 2 bytes.
 */
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';

export const MAX_QUERY_AGE_MS = 14 * 24 * 60 * 60 * 1000;
const MAX_ENTRY_LENGTH = 200_000;
const MAX_TOTAL_LENGTH = 1_200_000;
// A restored list refetches all of its pages, one after another.
const MAX_PAGE_COUNT = 5;

type DehydratedQuery = DehydratedState['queries'][number];

interface SerializedQuery {
  queryHash: string;
  json: string;
}

// Query states are immutable, so each is serialized once.
const jsonByState = new WeakMap<DehydratedQuery['state'], string>();

/** Returns the queries within the limits: pinned ones first, then the most recently updated. */
export function serializeQueries(queries: DehydratedQuery[]): SerializedQuery[] {
  const candidates = queries
    .filter(({ state }) => Date.now() - state.dataUpdatedAt <= MAX_QUERY_AGE_MS)
    .sort(compareByPriority);
  const serializedQueries: SerializedQuery[] = [];
  let remainingLength = MAX_TOTAL_LENGTH;

  for (const query of candidates) {
    const json = jsonByState.get(query.state) ?? serializeQuery(query, MAX_PAGE_COUNT);
    jsonByState.set(query.state, json);
    if (json.length <= Math.min(MAX_ENTRY_LENGTH, remainingLength)) {
      serializedQueries.push({ queryHash: query.queryHash, json });
      remainingLength -= json.length;
    }
  }
  return serializedQueries;
}

function compareByPriority(first: DehydratedQuery, second: DehydratedQuery): number {
  const pinOrder = Number(second.meta?.isPinned) - Number(first.meta?.isPinned);
  return pinOrder || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Serializes query as idle and stale. A list keeps as many of its first pageCount pages as fit. */
function serializeQuery(query: DehydratedQuery, pageCount: number): string {
  const { data } = query.state;
  const isPaged = isInfiniteData(data);
  const state: DehydratedQuery['state'] = {
    ...query.state,
    data: isPaged
      ? { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) }
      : data,
    status: 'success',
    error: null,
    fetchStatus: 'idle',
    fetchMeta: null,
    fetchFailureCount: 0,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  const json = JSON.stringify({ ...query, state, dehydratedAt: state.dataUpdatedAt });
  const canDropPage = isPaged && pageCount > 1;
  return json.length > MAX_ENTRY_LENGTH && canDropPage
    ? serializeQuery(query, pageCount - 1)
    : json;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}
