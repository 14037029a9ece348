import { useAccountList } from "@homesum/api-client/accounts.ts";
import { useCategoryList } from "@homesum/api-client/categories.ts";
import type { Account } from "@homesum/domain/accounts/schemas.ts";
import type { Category } from "@homesum/domain/categories/schemas.ts";
import { useMemo } from "react";

export type RowLookups = {
  accountsById: ReadonlyMap<string, Account>;
  categoriesById: ReadonlyMap<string, Category>;
};

/** Indexes accounts and categories once per list, so that rows hold no query subscriptions. */
export function useRowLookups(): { data: RowLookups | undefined; error: Error | null } {
  const { data: accounts, error: accountsError } = useAccountList();
  const { data: categories, error: categoriesError } = useCategoryList();
  const data = useMemo(
    () =>
      accounts &&
      categories && {
        accountsById: new Map(accounts.map((account) => [account.id, account])),
        categoriesById: new Map(categories.map((category) => [category.id, category])),
      },
    [accounts, categories],
  );
  return { data, error: accountsError ?? categoriesError };
}
