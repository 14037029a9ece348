import { MutationCache, QueryClient, type QueryFilters } from "@tanstack/react-query";
import { type ApiFailure, asFailure } from "./failure.ts";

const FRESH_MS = 60_000;

export function newQueryClient(onPlanLimit: (failure: ApiFailure) => void): QueryClient {
  const client: QueryClient = new QueryClient({
    defaultOptions: {
      // Offline, a call fails at once and says so, in place of waiting unseen.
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
      onSettled(_reply, error) {
        const failure = asFailure(error);
        if (failure?.status === 402) onPlanLimit(failure);
        // Nearly any write can move any figure, and one that seems to have failed may have arrived.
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
