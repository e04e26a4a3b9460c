import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

import { useSessionStore } from '../stores/session';
import { isOutcomeUnknown } from './errors';

const STALE_TIME_MS = 30_000;
const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;
const MAX_RETRY_COUNT = 2;
// Android cannot read an AsyncStorage value above 2 MB.
const MAX_PERSISTED_QUERY_COUNT = 50;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) => isOutcomeUnknown(error) && failureCount < MAX_RETRY_COUNT,
      },
      // A paused mutation would run later, when the user no longer expects it.
      mutations: { networkMode: 'always' },
    },
  });
}

function getPersistencePriority(query) {
  return query.meta?.isPinned ? Number.MAX_SAFE_INTEGER : query.state.dataUpdatedAt;
}

export function trimToFirstPage(data) {
  return data?.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
}

function serializeCache(cache) {
  const queries = [...cache.clientState.queries]
    .sort((first, second) => getPersistencePriority(second) - getPersistencePriority(first))
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map((query) => ({
      ...query,
      state: { ...query.state, data: trimToFirstPage(query.state.data), status: 'success', error: null },
    }));
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

// Writes are throttled, so one can arrive after sign-out has removed the cache.
function createUserStorage(userId) {
  const isSignedIn = () => userId !== undefined && useSessionStore.getState().session?.userId === userId;
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => isSignedIn() && AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}

/**
 * Stores one user's recent queries. `meta: { isPersisted: false }` excludes a query, and
 * `meta: { isPinned: true }` keeps one however old it is. A new `appVersion` discards the stored cache.
 */
export function createPersistOptions({ userId, appVersion }) {
  return {
    persister: createAsyncStoragePersister({
      storage: createUserStorage(userId),
      key: `query-cache:${userId}`,
      serialize: serializeCache,
    }),
    buster: appVersion,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  };
}

/** Refetches the mounted queries whose key starts with one of `rootKeys`, and marks the others as stale. */
export function invalidateQueryRoots(queryClient, rootKeys) {
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => rootKeys.includes(queryKey[0]) });
}
