import { dailySnapshots } from "@homesum/database/tables/daily-snapshots.ts";
import { and, eq } from "drizzle-orm";
import type { Scope } from "../../scope.ts";
import { readNetWorth } from "./net-worth.ts";

/** Once in each of the user's days, inside `writeAs`. A user with no account has nothing to record. */
export async function writeDailySnapshot(scope: Scope): Promise<void> {
  const { db, userId, today } = scope;
  const todays = and(eq(dailySnapshots.userId, userId), eq(dailySnapshots.date, today));
  if (await db.$count(dailySnapshots, todays)) return;

  const { accounts, total, currency } = await readNetWorth(scope);
  if (accounts.length === 0) return;
  const balances = Object.fromEntries(accounts.map(({ id, balance }) => [id, balance]));
  await db.insert(dailySnapshots).values({ userId, date: today, balances, total, currency });
}
