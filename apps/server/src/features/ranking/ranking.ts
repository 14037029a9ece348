import { definePreparedQuery } from "@homesum/database/prepared-query.ts";
import { accounts } from "@homesum/database/tables/accounts.ts";
import { transactions } from "@homesum/database/tables/transactions.ts";
import { usageStats } from "@homesum/database/tables/usage-stats.ts";
import type { UsageStat } from "@homesum/domain/ranking/schemas.ts";
import { rankedRange, scoreUses } from "@homesum/domain/ranking/scores.ts";
import { and, between, count, desc, eq, isNull, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Scope } from "../../scope.ts";

const selectStats = definePreparedQuery("usage_stats", (db) =>
  db
    .select()
    .from(usageStats)
    .where(eq(usageStats.userId, sql.placeholder("userId")))
    .orderBy(desc(usageStats.score), usageStats.entityType, usageStats.entityId),
);

const deleteStats = definePreparedQuery("delete_usage_stats", (db) =>
  db.delete(usageStats).where(eq(usageStats.userId, sql.placeholder("userId"))),
);

/** Takes the rows as one JSON parameter, so that the statement is the same for any row count. */
const insertStats = definePreparedQuery("insert_usage_stats", (db) =>
  db.insert(usageStats).select(sql`
    select * from json_to_recordset(${sql.placeholder("statsJson")}) as stats (
      "userId" uuid, "entityType" ranked_type, "entityId" text, score numeric, "computedOn" date)`),
);

const selectUses = definePreparedQuery("uses", (db) => {
  const userId = sql.placeholder("userId");
  const { date, accountId, toAccountId, categoryId, occurrence } = transactions;
  const receiving = alias(accounts, "receiving");
  const groupKey = {
    date,
    accountId,
    toAccountId,
    categoryId,
    currency: accounts.currency,
    toCurrency: receiving.currency,
  };
  const isInRange = between(date, sql.placeholder("from"), sql.placeholder("to"));
  return db
    .select({ ...groupKey, count: count() })
    .from(transactions)
    .innerJoin(accounts, and(eq(accounts.userId, userId), eq(accounts.id, accountId)))
    .leftJoin(receiving, and(eq(receiving.userId, userId), eq(receiving.id, toAccountId)))
    .where(and(eq(transactions.userId, userId), isInRange, isNull(occurrence)))
    .groupBy(...Object.values(groupKey));
});

/**
 * Ranks once in each of the user's days, inside `writeAs`. An empty ranking stores nothing,
 * so a new user's first entries count on the same day.
 */
export async function rankUsage(scope: Scope): Promise<void> {
  const { db, userId, today } = scope;
  const previousStats = await listUsageStats(scope);
  if (previousStats.some(({ computedOn }) => computedOn >= today)) return;

  const stats = scoreUses(await selectUses(db, { userId, ...rankedRange(today) }), userId, today);
  await deleteStats(db, { userId });
  await insertStats(db, { statsJson: JSON.stringify(stats) });
}

export function listUsageStats({ db, userId }: Scope): Promise<UsageStat[]> {
  return selectStats(db, { userId });
}
