import { boolean, pgEnum, pgTable } from "drizzle-orm/pg-core";
import { plainDate } from "../columns.ts";
import { entryColumns, entryConstraints } from "../entry-columns.ts";
import { ownedColumns, ownedKey } from "../ownership.ts";

export const frequency = pgEnum("frequency", ["daily", "weekly", "monthly", "yearly"]);
export const scheduleStatus = pgEnum("schedule_status", ["active", "paused"]);

export const schedules = pgTable(
  "schedules",
  {
    ...ownedColumns(),
    ...entryColumns(),
    frequency: frequency().notNull(),
    startDate: plainDate().notNull(),
    nextDate: plainDate().notNull(),
    status: scheduleStatus().notNull(),
    isSubscription: boolean().notNull(),
  },
  (table) => [ownedKey(table), ...entryConstraints("schedules", table)],
);
