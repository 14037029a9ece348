import { onlyRow, type Queryable } from "@homesum/database/connection.ts";
import { definePreparedQuery } from "@homesum/database/prepared-query.ts";
import { hourlyRates, rateRevisions, rates } from "@homesum/database/tables/rates.ts";
import { earlierOf, type PlainDate } from "@homesum/domain/dates/plain-date.ts";
import { openRateBook, type RateHistory, type UserDay } from "@homesum/domain/rates/rate-book.ts";
import { type LatestRates, RATE_BASE } from "@homesum/domain/rates/schemas.ts";
import { and, desc, eq, lt, lte, sum } from "drizzle-orm";
import type { Scope } from "../../scope.ts";
import { snapshotColumns, userDayOf } from "./stored-rates.ts";

/** Revisions only increase, so their sum changes whenever any rate does. */
const selectRevisionSum = definePreparedQuery("rate_revision_sum", (db) =>
  db.select({ revisionSum: sum(rateRevisions.revision) }).from(rateRevisions),
);

/** Every currency's rate on one day. */
export async function listRates(scope: Scope, on: PlainDate = scope.today): Promise<LatestRates> {
  const { db, rateCache } = scope;
  const day = userDayOf(scope);
  const { revisionSum } = onlyRow(await selectRevisionSum(db, {}));
  const key = [revisionSum, on, day.today, day.midnight.getTime()].join();
  const listing = rateCache.listings.get(key) ?? (await readListing(db, day, on));
  rateCache.listings.set(key, listing);
  return listing;
}

/** Reads only the rows that the rate book could choose. */
async function readListing(db: Queryable, day: UserDay, on: PlainDate): Promise<LatestRates> {
  const { today } = day;
  const dated = db
    .select(snapshotColumns(rates))
    .from(rates)
    .where(and(eq(rates.code, rateRevisions.code), lte(rates.date, earlierOf(on, today))))
    .orderBy(desc(rates.date))
    .limit(2)
    .as("rate");
  const hourly = db
    .select(snapshotColumns(hourlyRates))
    .from(hourlyRates)
    .where(
      and(
        eq(hourlyRates.code, rateRevisions.code),
        on < today ? lt(hourlyRates.fetchedAt, day.midnight) : undefined,
      ),
    )
    .orderBy(desc(hourlyRates.fetchedAt))
    .limit(1)
    .as("rate");

  const histories = new Map<string, RateHistory>();
  for (const [kind, source] of [
    ["dated", dated],
    ["hourly", hourly],
  ] as const) {
    const rows = await db
      .select()
      .from(rateRevisions)
      .crossJoinLateral(source)
      .orderBy(source.date);
    for (const { rate } of rows) {
      const history = histories.get(rate.code) ?? { dated: [], hourly: [] };
      histories.set(rate.code, { ...history, [kind]: [...history[kind], rate] });
    }
  }
  const inForce = openRateBook(histories, day)(on);
  return {
    base: RATE_BASE,
    items: [...histories.keys()].sort().flatMap((code) => inForce(code) ?? []),
  };
}
