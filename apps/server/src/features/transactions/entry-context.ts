import { accounts } from "@homesum/database/tables/accounts.ts";
import { categories } from "@homesum/database/tables/categories.ts";
import type { Category } from "@homesum/domain/categories/schemas.ts";
import type { EntryContext } from "@homesum/domain/transactions/rules.ts";
import { eq } from "drizzle-orm";
import type { Scope } from "../../scope.ts";

export type LoadedContext = Omit<EntryContext, "categories"> & {
  categories: ReadonlyMap<string, Category>;
};

export async function loadEntryContext({
  db,
  userId,
  primary,
  isPro,
}: Scope): Promise<LoadedContext> {
  const { id, name, currency, archived } = accounts;
  const [ownAccounts, ownCategories] = await Promise.all([
    db.select({ id, name, currency, archived }).from(accounts).where(eq(accounts.userId, userId)),
    db.select().from(categories).where(eq(categories.userId, userId)),
  ]);
  return {
    accounts: new Map(ownAccounts.map((account) => [account.id, account])),
    categories: new Map(ownCategories.map((category) => [category.id, category])),
    primary,
    isPro,
  };
}
