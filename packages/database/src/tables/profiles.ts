import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns.ts";

export const profiles = pgTable(
  "profiles",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    primaryCurrency: text(),
    timeZone: text().notNull().default("UTC"),
    /** The operator gave the paid plan: until `grantedUntil`, or for good. */
    granted: boolean().notNull().default(false),
    grantedUntil: instant(),
    /** When the plan bought from a store ends. */
    purchasedUntil: instant(),
    /** When the daily job next takes this user up. */
    dailyJobAt: instant().notNull().default(sql`'epoch'`),
    createdAt: instant().notNull(),
  },
  (table) => [index("profiles_by_daily_job").on(table.dailyJobAt)],
);
export type ProfileRow = typeof profiles.$inferSelect;
