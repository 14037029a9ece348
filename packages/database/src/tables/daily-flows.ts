import { pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { decimal, plainDate } from "../columns.ts";
import { owner } from "../ownership.ts";

/** The `flows` view summed by currency and date. Triggers update it within each write. */
export const dailyFlows = pgTable(
  "daily_flows",
  {
    userId: owner(),
    currency: text().notNull(),
    date: plainDate().notNull(),
    amount: decimal().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.currency, table.date] })],
);
