import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { onlineManager, QueryClient } from '@tanstack/react-query';

import { isPermanentError } from '@/lib/api/errors';
import type { FileStorage } from '@/services/file-storage';

const CONTENT_STALE_TIME_MS = 60 * 60 * 1000;
/** Raise it whenever the shape of a cached reply changes. */
const CACHE_VERSION = '1';

/** Replies are cached as files, since Android caps AsyncStorage at 6 MB in total. */
export function createQueryClient(files: FileStorage, directory: string): QueryClient {
  const getPath = (key: string): string => `${directory}/cache/${key.replace(/[^\w-]+/g, '_')}.json`;
  const { persisterFn } = createQueryPersister({
    buster: CACHE_VERSION,
    maxAge: Infinity,
    storage: {
      getItem: (key) => files.readText(getPath(key)),
      // A reply that cannot be cached is still shown, and is fetched again next time.
      setItem: (key, value) => files.writeText(getPath(key), value).catch(() => undefined),
      removeItem: (key) => files.deleteFile(getPath(key)),
    },
  });

  return new QueryClient({
    defaultOptions: {
      queries: {
        persister: persisterFn,
        staleTime: CONTENT_STALE_TIME_MS,
        // Offline, a query must still run: it reads the cache, or fails so that the screen can say why.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < 1 && onlineManager.isOnline() && !isPermanentError(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
}
