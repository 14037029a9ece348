import { accounts } from "@homesum/database/tables/accounts.ts";
import { and, eq, sql } from "drizzle-orm";
import type { Scope } from "../../scope.ts";

/**
 * The accounts to search for subscriptions, now marked as searched: each one once a day, and again
 * after any of its transactions changed. Opening the app thus seldom reads the past.
 */
export async function takeAccountsToSearch({ db, userId, today }: Scope): Promise<string[]> {
  const taken = await db
    .update(accounts)
    .set({ searchedOn: today })
    .where(and(eq(accounts.userId, userId), sql`${accounts.searchedOn} is distinct from ${today}`))
    .returning({ id: accounts.id });
  return taken.map(({ id }) => id);
}
