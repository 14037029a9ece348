import { useAccountList } from "@homesum/api-client/accounts.ts";
import { useUsageStats } from "@homesum/api-client/ranking.ts";
import type { Account } from "@homesum/domain/accounts/schemas.ts";
import { orderByUsage } from "@homesum/domain/ranking/order.ts";

/** The accounts that are not archived, most used first. */
export function useRankedAccounts(): Account[] {
  const activeAccounts = useAccountList().data?.filter((account) => !account.archived) ?? [];
  return orderByUsage(activeAccounts, "account", useUsageStats());
}
