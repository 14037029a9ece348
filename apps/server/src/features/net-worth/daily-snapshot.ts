import { definePreparedQuery } from "@homesum/database/prepared-query.ts";
import { dailySnapshots } from "@homesum/database/tables/daily-snapshots.ts";
import { and, eq, sql } from "drizzle-orm";
import type { Scope } from "../../scope.ts";
import { readNetWorth } from "./net-worth.ts";

const selectSnapshot = definePreparedQuery("daily_snapshot", (db) => {
  const { userId, date } = dailySnapshots;
  return db
    .select({ date })
    .from(dailySnapshots)
    .where(and(eq(userId, sql.placeholder("userId")), eq(date, sql.placeholder("date"))));
});

/** Once in each of the user's days, inside `writeAs`. A user with no account has nothing to record. */
export async function writeDailySnapshot(scope: Scope): Promise<void> {
  const { db, userId, today } = scope;
  const [existing] = await selectSnapshot(db, { userId, date: today });
  if (existing) return;

  const { accounts, total, currency } = await readNetWorth(scope);
  if (accounts.length === 0) return;
  const balances = Object.fromEntries(accounts.map(({ id, balance }) => [id, balance]));
  await db.insert(dailySnapshots).values({ userId, date: today, balances, total, currency });
}
