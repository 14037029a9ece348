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
      onSuccess() {
        void retryFailedQueries(client);
      },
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

/** A successful write ends an outage. This covers the queries that `rereadAfterWrite` skips. */
function retryFailedQueries(client: QueryClient): Promise<void> {
  return client.refetchQueries({
    type: "active",
    // The catch-up query runs a mutation, so it must not be restarted while it is fetching.
    fetchStatus: "idle",
    predicate: ({ meta, state }) => meta?.outlivesWrites === true && state.status === "error",
  });
}
