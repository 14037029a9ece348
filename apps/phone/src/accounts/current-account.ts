import { useAccountList } from "@homesum/api-client/accounts.ts";
import { useNetWorth } from "@homesum/api-client/net-worth.ts";
import type { Account } from "@homesum/domain/accounts/schemas.ts";

/**
 * Prefers the net worth response, so that `balance` always matches the converted value shown with
 * it. That response omits archived accounts, which come from the account list.
 */
export function useCurrentAccount(accountId: string): Account | undefined {
  const activeAccounts = useNetWorth().data?.accounts ?? [];
  const allAccounts = useAccountList().data ?? [];
  return [...activeAccounts, ...allAccounts].find(({ id }) => id === accountId);
}
