import type { Queryable } from "@homesum/database/connection.ts";
import { definePreparedQuery } from "@homesum/database/prepared-query.ts";
import { hourlyRates, rateRevisions, rates } from "@homesum/database/tables/rates.ts";
import { midnightInZone } from "@homesum/domain/dates/zones.ts";
import {
  openRateBook,
  type RateBook,
  type RateHistory,
  type UserDay,
} from "@homesum/domain/rates/rate-book.ts";
import { type Column, eq, is, type SQL, sql } from "drizzle-orm";
import { PgTransaction } from "drizzle-orm/pg-core";
import type { Scope } from "../../scope.ts";

const selectRevisions = definePreparedQuery("rate_revisions", (db) =>
  db
    .select()
    .from(rateRevisions)
    .where(sql`${rateRevisions.code} = any(${sql.placeholder("codes")}::text[])`),
);

/** The rates of the given currencies and of the primary, on any of the user's days. */
export async function loadRateBook(scope: Scope, codes: Iterable<string>): Promise<RateBook> {
  const { db, primary } = scope;
  const revisions = await selectRevisions(db, { codes: [...new Set([primary, ...codes])] });

  const histories = new Map<string, RateHistory>();
  await Promise.all(
    revisions.map(async ({ code, revision }) => {
      histories.set(code, await getHistory(scope, code, revision));
    }),
  );
  return openRateBook(histories, userDayOf(scope));
}

async function getHistory(
  { db, rateCache }: Scope,
  code: string,
  revision: number,
): Promise<RateHistory> {
  const { histories, pendingReads } = rateCache;
  const cached = histories.get(code);
  if (cached?.revision === revision) return cached;

  // Transactions never await a read on the pool, which could be waiting for their connections.
  const key = [code, revision, is(db, PgTransaction)].join();
  const read =
    pendingReads.get(key) ?? readHistory(db, code).finally(() => pendingReads.delete(key));
  pendingReads.set(key, read);
  const history = { ...(await read), revision };
  histories.set(code, history);
  return history;
}

export function userDayOf({ today, profile }: Scope): UserDay {
  return { today, midnight: midnightInZone(today, profile.timeZone) };
}

async function readHistory(db: Queryable, code: string): Promise<RateHistory> {
  return {
    dated: await db
      .select(snapshotColumns(rates))
      .from(rates)
      .where(eq(rates.code, code))
      .orderBy(rates.date),
    hourly: await db
      .select(snapshotColumns(hourlyRates))
      .from(hourlyRates)
      .where(eq(hourlyRates.code, code))
      .orderBy(hourlyRates.fetchedAt),
  };
}

export function snapshotColumns(table: typeof rates | typeof hourlyRates) {
  const { code, rate, date, source } = table;
  const isoText = (column: Column): SQL<string> =>
    sql`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS"Z"')`;
  return {
    code,
    rate,
    date,
    source,
    asOf: isoText(table.asOf).as("as_of"),
    fetchedAt: isoText(table.fetchedAt).as("arrived_at"),
    live: sql<boolean>`${table === rates ? rates.live : sql`true`}`.as("live"),
  };
}
