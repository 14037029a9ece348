import { sql } from "drizzle-orm";
import { bigint, boolean, check, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { decimal, instant, plainDate } from "../columns.ts";

const rateColumns = () => ({
  code: text().notNull(),
  date: plainDate().notNull(),
  /** Units of the code per 1 USD. */
  rate: decimal().notNull(),
  source: text().notNull(),
  asOf: instant().notNull(),
  fetchedAt: instant().notNull(),
});

export const rates = pgTable(
  "rates",
  {
    ...rateColumns(),
    /** Written by an hourly feed, and not by a file or a backfill. */
    live: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.code, table.date] }),
    check("rates_positive", sql`rate > 0`),
  ],
);

/** What the feeds delivered in the last three days, to find the rate at each user's midnight. */
export const hourlyRates = pgTable("hourly_rates", rateColumns(), (table) => [
  primaryKey({ columns: [table.code, table.fetchedAt] }),
  check("hourly_rates_positive", sql`rate > 0`),
]);

/** A trigger counts each change to a code's rates, so that every server can tell a stale copy. */
export const rateRevisions = pgTable("rate_revisions", {
  code: text().primaryKey(),
  revision: bigint({ mode: "number" }).notNull(),
});

/** The days that a history feed has answered for. A market's closed days leave no other trace. */
export const backfilledDays = pgTable(
  "backfilled_days",
  {
    /** A hash, since the feed's address may hold a key. */
    feed: text().notNull(),
    date: plainDate().notNull(),
  },
  (table) => [primaryKey({ columns: [table.feed, table.date] })],
);
