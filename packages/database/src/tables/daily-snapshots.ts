import type { DecimalText } from "@homesum/domain/money/decimal.ts";
import { jsonb, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { decimal, plainDate } from "../columns.ts";
import { owner } from "../ownership.ts";

/** What a user held at the first catch-up of a day. No figure is worked out from it. */
export const dailySnapshots = pgTable(
  "daily_snapshots",
  {
    userId: owner(),
    date: plainDate().notNull(),
    /** Native balances, by account id. */
    balances: jsonb().$type<Record<string, DecimalText>>().notNull(),
    total: decimal().notNull(),
    currency: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);
