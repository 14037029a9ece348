import {
  type Account,
  type AccountUsage,
  accountEndpoints,
  type BalanceUpdate,
} from "@homesum/domain/accounts/schemas.ts";
import { ID_TAKEN } from "@homesum/domain/api/repeated-create.ts";
import { transactionEndpoints } from "@homesum/domain/transactions/schemas.ts";
import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useApi } from "./client.ts";
import { asFailure } from "./failure.ts";
import { itemsOf, type Reading, useRead } from "./reading.ts";
import { type Saving, useSave, useWrite, type Writing } from "./writing.ts";

/** In the user's order, archived ones included. */
export function useAccountList(): Reading<Account[]> {
  return useRead(accountEndpoints.list, {}, { select: itemsOf, meta: { offline: "first" } });
}

export function useAccountUsage(id: string | undefined): Reading<AccountUsage> {
  return useRead(accountEndpoints.usage, { id: id ?? "" }, { enabled: id !== undefined });
}

/** Bypasses the cache, because a confirmation dialog needs the current counts. */
export function useFetchAccountUsage(): (id: string) => Promise<AccountUsage> {
  const call = useApi();
  return (id) => call(accountEndpoints.usage, { id });
}

export function useSaveAccount(): Saving<typeof accountEndpoints> {
  return useSave(accountEndpoints);
}

export function useReorderAccounts(): Writing<typeof accountEndpoints.reorder> {
  return useWrite(accountEndpoints.reorder);
}

export function useUpdateAccount(): Writing<typeof accountEndpoints.update> {
  return useWrite(accountEndpoints.update);
}

export function useDeleteAccount(): Writing<typeof accountEndpoints.remove> {
  return useWrite(accountEndpoints.remove);
}

/** Retries with the same `id` leave one adjustment, even if `balance` differs between them. */
export function useSetBalance(
  accountId: string,
): UseMutationResult<Account, Error, Required<BalanceUpdate>> {
  const call = useApi();
  async function setBalance(body: Required<BalanceUpdate>): Promise<Account> {
    const request = { id: accountId, body };
    try {
      return await call(accountEndpoints.setBalance, request);
    } catch (error) {
      if (asFailure(error)?.code !== ID_TAKEN) throw error;
      // An earlier attempt timed out but was stored, with a different `balance`.
      await call(transactionEndpoints.remove, { id: body.id });
      return call(accountEndpoints.setBalance, request);
    }
  }
  return useMutation({ mutationFn: setBalance });
}
