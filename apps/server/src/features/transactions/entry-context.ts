import { definePreparedQuery } from "@homesum/database/prepared-query.ts";
import { accounts } from "@homesum/database/tables/accounts.ts";
import { categories } from "@homesum/database/tables/categories.ts";
import type { Category } from "@homesum/domain/categories/schemas.ts";
import type { EntryContext } from "@homesum/domain/transactions/rules.ts";
import { eq, sql } from "drizzle-orm";
import type { Scope } from "../../scope.ts";

export type LoadedContext = Omit<EntryContext, "categories"> & {
  categories: ReadonlyMap<string, Category>;
};

const selectAccounts = definePreparedQuery("entry_accounts", (db) => {
  const { id, name, currency, archived, userId } = accounts;
  return db
    .select({ id, name, currency, archived })
    .from(accounts)
    .where(eq(userId, sql.placeholder("userId")));
});

const selectCategories = definePreparedQuery("entry_categories", (db) =>
  db
    .select()
    .from(categories)
    .where(eq(categories.userId, sql.placeholder("userId"))),
);

export async function loadEntryContext({
  db,
  userId,
  primary,
  isPro,
}: Scope): Promise<LoadedContext> {
  const [ownAccounts, ownCategories] = await Promise.all([
    selectAccounts(db, { userId }),
    selectCategories(db, { userId }),
  ]);
  return {
    accounts: new Map(ownAccounts.map((account) => [account.id, account])),
    categories: new Map(ownCategories.map((category) => [category.id, category])),
    primary,
    isPro,
  };
}
