import {
  type Transaction,
  type TransactionPage,
  transactionEndpoints,
} from "@homesum/domain/transactions/schemas.ts";
import {
  type InfiniteData,
  type QueryClient,
  useMutation,
  useQueryClient,
} from "@tanstack/react-query";
import { useApi } from "./client.ts";
import { asFailure } from "./failure.ts";
import { useRead } from "./reading.ts";
import { type Saving, useSave, useWrite, type Writing } from "./writing.ts";

/**
 * Fetches on every mount, because a form that starts from a stale row would overwrite newer values.
 * If the server is unreachable, `data` is the row from a cached list.
 */
export function useTransaction(id: string): { data: Transaction | undefined; error: Error | null } {
  const queryClient = useQueryClient();
  const { data, error, errorUpdateCount } = useRead(
    transactionEndpoints.read,
    { id },
    { gcTime: 0, meta: { offline: "never" } },
  );
  // `error` resets during a refetch, which would unmount the form. `errorUpdateCount` does not.
  const isUnreachable = errorUpdateCount > 0 && asFailure(error)?.kind !== "refused";
  return {
    data: data ?? (isUnreachable ? findCachedTransaction(queryClient, id) : undefined),
    error,
  };
}

function findCachedTransaction(queryClient: QueryClient, id: string): Transaction | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [transactionEndpoints.list.path, "pages"] })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as InfiniteData<TransactionPage> | undefined)?.pages ?? [])
    .flatMap((page) => page.items)
    .find((transaction) => transaction.id === id);
}

export function useSaveTransaction(): Saving<typeof transactionEndpoints> {
  return useSave(transactionEndpoints);
}

/** A 404 counts as success, because an earlier attempt that timed out may have deleted the row. */
export function useDeleteTransaction(): Writing<typeof transactionEndpoints.remove> {
  const call = useApi();
  return useMutation({
    mutationFn: (request) =>
      call(transactionEndpoints.remove, request).catch((error: unknown) => {
        if (asFailure(error)?.status !== 404) throw error;
      }),
  });
}

export function useRestoreTransaction(): Writing<typeof transactionEndpoints.restore> {
  return useWrite(transactionEndpoints.restore);
}
