import type { Queryable } from "@homesum/database/connection.ts";
import { hourlyRates, rateRevisions, rates } from "@homesum/database/tables/rates.ts";
import type { DecimalText } from "@homesum/domain/money/decimal.ts";
import { SAMPLE_SOURCE } from "@homesum/domain/rates/schemas.ts";
import { and, asc, desc, eq, ne, type SQL, sql } from "drizzle-orm";

export type StoredRate = typeof rates.$inferSelect;

/** Each code's first or last rate in a period, to judge a feed's by. A sample is no evidence. */
export async function findStoredRates(
  db: Queryable,
  codes: readonly string[],
  end: "first" | "last",
  period: SQL | undefined,
): Promise<Map<string, StoredRate>> {
  const stored = db
    .select()
    .from(rates)
    .where(and(eq(rates.code, rateRevisions.code), ne(rates.source, SAMPLE_SOURCE), period))
    .orderBy(end === "first" ? asc(rates.date) : desc(rates.date))
    .limit(1)
    .as("stored");
  const rows = await db
    .select()
    .from(rateRevisions)
    .crossJoinLateral(stored)
    .where(sql`${rateRevisions.code} = any(${sql.param(codes)}::text[])`);
  return new Map(rows.map((row) => [row.stored.code, row.stored]));
}

/** The last figure taken from a feed for each code, even if a file has replaced it since. */
export async function findLastDelivered(db: Queryable): Promise<Map<string, DecimalText>> {
  const rows = await db
    .selectDistinctOn([hourlyRates.code], { code: hourlyRates.code, rate: hourlyRates.rate })
    .from(hourlyRates)
    .orderBy(hourlyRates.code, desc(hourlyRates.fetchedAt));
  return new Map(rows.map(({ code, rate }) => [code, rate]));
}
