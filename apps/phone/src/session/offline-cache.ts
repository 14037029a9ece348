import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import { packCache } from "./pack-cache.ts";

const KEY = "homesum.cache";

/** `isSignedIn` stops a delayed save from bringing back a cache that signing out has erased. */
export function offlineCacheOf(
  userId: string,
  isSignedIn: () => boolean,
): Omit<PersistQueryClientOptions, "queryClient"> {
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    setItem: (key: string, value: string) => isSignedIn() && AsyncStorage.setItem(key, value),
  };
  return {
    persister: createAsyncStoragePersister({
      key: KEY,
      storage,
      serialize: packCache,
      throttleTime: 300,
    }),
    buster: userId,
    maxAge: Number.POSITIVE_INFINITY,
    dehydrateOptions: {
      // By default a failed refresh would drop the data that it failed to replace.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.offline !== "never",
    },
  };
}

export function eraseOfflineCache(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}
