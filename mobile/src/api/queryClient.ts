import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { millisecondsInHour } from 'date-fns/constants';
import type { KeyValueStore } from '../services/KeyValueStore';

/** The first key element of every server query. Device queries are neither kept nor persisted. */
export const API_QUERY_KEY = 'api';

/** Increment when a cached response changes shape: a cache of another version is discarded. */
const CACHE_VERSION = '1';

export function createQueryClient(): QueryClient {
  // The first failure shows the cached or offline state, where the user can retry.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false } },
  });
  // A response of any age is the offline fallback, so none is collected.
  queryClient.setQueryDefaults([API_QUERY_KEY], {
    staleTime: 3 * millisecondsInHour,
    gcTime: Infinity,
  });
  return queryClient;
}

export function createPersistOptions(
  storage: KeyValueStore,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    // A delayed write could land after Delete all data.
    persister: createAsyncStoragePersister({ storage, key: 'queryCache', throttleTime: 0 }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default would drop a response from storage as soon as one refresh fails.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] === API_QUERY_KEY && state.data !== undefined,
    },
  };
}
