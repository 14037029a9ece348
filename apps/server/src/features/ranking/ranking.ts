import { accounts } from "@homesum/database/tables/accounts.ts";
import { transactions } from "@homesum/database/tables/transactions.ts";
import { usageStats } from "@homesum/database/tables/usage-stats.ts";
import type { UsageStat } from "@homesum/domain/ranking/schemas.ts";
import { rankedRange, scoreUses, type Use } from "@homesum/domain/ranking/scores.ts";
import { and, between, count, desc, eq, gte, isNull } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Scope } from "../../scope.ts";

/** Keeps a statement well under PostgreSQL's 65,535 parameters. */
const STATS_A_STATEMENT = 5000;

/**
 * Ranks once in each of the user's days, inside `writeAs`. An empty ranking stores nothing,
 * so a new user's first entries count on the same day.
 */
export async function rankUsage(scope: Scope): Promise<void> {
  const { db, userId, today } = scope;
  const own = eq(usageStats.userId, userId);
  if (await db.$count(usageStats, and(own, gte(usageStats.computedOn, today)))) return;

  const stats = scoreUses(await readUses(scope), userId, today);
  await db.delete(usageStats).where(own);
  while (stats.length > 0) await db.insert(usageStats).values(stats.splice(0, STATS_A_STATEMENT));
}

export function listUsageStats({ db, userId }: Scope): Promise<UsageStat[]> {
  return db
    .select()
    .from(usageStats)
    .where(eq(usageStats.userId, userId))
    .orderBy(desc(usageStats.score), usageStats.entityType, usageStats.entityId);
}

function readUses({ db, userId, today }: Scope): Promise<Use[]> {
  const { from, to } = rankedRange(today);
  const { date, accountId, toAccountId, categoryId, occurrence } = transactions;
  const receiving = alias(accounts, "receiving");
  const alike = {
    date,
    accountId,
    toAccountId,
    categoryId,
    currency: accounts.currency,
    toCurrency: receiving.currency,
  };
  return db
    .select({ ...alike, count: count() })
    .from(transactions)
    .innerJoin(accounts, and(eq(accounts.userId, userId), eq(accounts.id, accountId)))
    .leftJoin(receiving, and(eq(receiving.userId, userId), eq(receiving.id, toAccountId)))
    .where(and(eq(transactions.userId, userId), between(date, from, to), isNull(occurrence)))
    .groupBy(...Object.values(alike));
}
