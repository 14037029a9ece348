import { MutationCache, QueryClient, type QueryFilters } from "@tanstack/react-query";

const FRESH_MS = 60_000;

export function newQueryClient(): QueryClient {
  const client: QueryClient = new QueryClient({
    defaultOptions: {
      // With networkMode "always", an offline request rejects instead of pausing.
      queries: {
        networkMode: "always",
        retry: false,
        refetchOnReconnect: "always",
        staleTime: FRESH_MS,
        gcTime: Number.POSITIVE_INFINITY,
      },
      mutations: { networkMode: "always" },
    },
    mutationCache: new MutationCache({
      onSettled() {
        // Any mutation can affect any query, and one that timed out may have been committed.
        void rereadAfterWrite(client);
      },
    }),
  });
  return client;
}

async function rereadAfterWrite(client: QueryClient): Promise<void> {
  const touched: QueryFilters = { predicate: (query) => !query.meta?.outlivesWrites };
  // A first read that is under way would otherwise pass for fresh, with what it saw before the write.
  await client.cancelQueries(touched);
  await client.invalidateQueries(touched);
}
