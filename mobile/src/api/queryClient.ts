import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import type { KeyValueStore } from '../services/KeyValueStore';

const REFRESH_INTERVAL_MS = 3 * 60 * 60 * 1000;

/** Increment when a cached response changes shape: a cache of another version is discarded. */
const CACHE_VERSION = '1';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: REFRESH_INTERVAL_MS,
        // A list of any age is the offline fallback.
        gcTime: Infinity,
        // The first failure shows the cached or offline state, where the user can retry.
        networkMode: 'always',
        retry: false,
      },
    },
  });
}

export function createPersistOptions(
  storage: KeyValueStore,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queryCache' }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    // By default a query is dropped from storage as soon as one of its refreshes fails.
    dehydrateOptions: { shouldDehydrateQuery: query => query.state.data !== undefined },
  };
}
