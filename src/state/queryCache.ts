import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { millisecondsInDay } from 'date-fns/constants';

import { STORAGE_FORMAT_VERSION } from '@/config/storage';
import type { KeyValueStorage } from '@/device/types';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Stored on the device for offline use. Never set it on data with patient references. */
      isPersisted?: boolean;
      /** Fetched again whenever a sync brings changes. */
      isLive?: boolean;
    };
  }
}

const MAX_AGE_MS = 7 * millisecondsInDay;
/** A query that is collected in memory also leaves the stored cache. */
const UNUSED_QUERY_LIFETIME_MS = millisecondsInDay;
/** A character takes up to 3 bytes, and Android stores at most 2 MB a key. */
const MAX_PERSISTED_CHARACTERS = 600_000;

export interface QueryCache {
  client: QueryClient;
  persistOptions: Omit<PersistQueryClientOptions, 'queryClient'>;
}

/** Keeps the newest queries that fit the size limit. */
function serializeNewestQueries(persisted: PersistedClient): string {
  let characterCount = 0;
  const queries = [...persisted.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => (characterCount += JSON.stringify(query).length) < MAX_PERSISTED_CHARACTERS);
  return JSON.stringify({ ...persisted, clientState: { mutations: [], queries } });
}

export function createQueryCache(storage: KeyValueStorage, storageKey: string): QueryCache {
  return {
    // Only the server's answer says whether it is reachable, so requests never wait for a network.
    client: new QueryClient({
      defaultOptions: {
        queries: { networkMode: 'always', retry: false, gcTime: UNUSED_QUERY_LIFETIME_MS },
        mutations: { networkMode: 'always' },
      },
    }),
    persistOptions: {
      persister: createAsyncStoragePersister({
        storage,
        key: storageKey,
        serialize: serializeNewestQueries,
      }),
      maxAge: MAX_AGE_MS,
      buster: String(STORAGE_FORMAT_VERSION),
      dehydrateOptions: {
        shouldDehydrateQuery: ({ meta, state }) =>
          meta?.isPersisted === true && state.data !== undefined,
      },
    },
  };
}
