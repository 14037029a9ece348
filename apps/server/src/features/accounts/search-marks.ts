import { definePreparedQuery } from "@homesum/database/prepared-query.ts";
import { accounts } from "@homesum/database/tables/accounts.ts";
import { and, eq, sql } from "drizzle-orm";
import type { Scope } from "../../scope.ts";

const markAccountsSearched = definePreparedQuery("mark_accounts_searched", (db) => {
  const today = sql`${sql.placeholder("today")}`;
  return db
    .update(accounts)
    .set({ searchedOn: today })
    .where(
      and(
        eq(accounts.userId, sql.placeholder("userId")),
        sql`${accounts.searchedOn} is distinct from ${today}`,
      ),
    )
    .returning({ id: accounts.id });
});

/**
 * The accounts to search for subscriptions, now marked as searched: each one once a day, and again
 * after any of its transactions changed. Opening the app thus seldom reads the past.
 */
export async function takeAccountsToSearch({ db, userId, today }: Scope): Promise<string[]> {
  const marked = await markAccountsSearched(db, { userId, today });
  return marked.map(({ id }) => id);
}
