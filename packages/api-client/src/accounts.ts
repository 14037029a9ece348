import {
  type Account,
  type AccountUsage,
  accountEndpoints,
} from "@homesum/domain/accounts/schemas.ts";
import { itemsOf, type Reading, useRead } from "./reading.ts";
import { type Saving, useSave, useWrite, type Writing } from "./writing.ts";

/** In the user's order, archived ones included. */
export function useAccountList(): Reading<Account[]> {
  return useRead(accountEndpoints.list, {}, { select: itemsOf, meta: { offline: "first" } });
}

export function useAccountUsage(id: string | undefined): Reading<AccountUsage> {
  return useRead(accountEndpoints.usage, { id: id ?? "" }, { enabled: id !== undefined });
}

export function useSaveAccount(): Saving<typeof accountEndpoints> {
  return useSave(accountEndpoints);
}

export function useReorderAccounts(): Writing<typeof accountEndpoints.reorder> {
  return useWrite(accountEndpoints.reorder);
}
