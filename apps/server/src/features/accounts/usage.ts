import { onlyRow } from "@homesum/database/connection.ts";
import { touchesAccount } from "@homesum/database/entry-columns.ts";
import { goals } from "@homesum/database/tables/goals.ts";
import { schedules } from "@homesum/database/tables/schedules.ts";
import { transactions } from "@homesum/database/tables/transactions.ts";
import type { Account, AccountUsage } from "@homesum/domain/accounts/schemas.ts";
import { and, count, eq, sql } from "drizzle-orm";
import type { Scope } from "../../scope.ts";

export async function countUsage(
  { db, userId, today }: Scope,
  { id }: Account,
): Promise<AccountUsage> {
  const entries = await db
    .select({
      transactions: count(),
      transfers: count(transactions.toAccountId),
      upcoming: sql`count(*) filter (where ${transactions.date} > ${today})`.mapWith(Number),
    })
    .from(transactions)
    .where(touchesAccount(transactions, userId, id));
  return {
    ...onlyRow(entries),
    schedules: await db.$count(schedules, touchesAccount(schedules, userId, id)),
    goals: await db.$count(goals, and(eq(goals.userId, userId), eq(goals.accountId, id))),
  };
}
