import {
  FREQUENCIES,
  SCHEDULE_STATUSES,
  type Template,
} from "@homesum/domain/schedules/schemas.ts";
import { sql } from "drizzle-orm";
import { boolean, check, pgEnum, pgTable, text } from "drizzle-orm/pg-core";
import { plainDate } from "../columns.ts";
import { entryColumns, entryConstraints } from "../entry-columns.ts";
import { ownedColumns, ownedKey } from "../ownership.ts";

export const frequency = pgEnum("frequency", FREQUENCIES);
export const scheduleStatus = pgEnum("schedule_status", SCHEDULE_STATUSES);

export const schedules = pgTable(
  "schedules",
  {
    ...ownedColumns(),
    ...entryColumns(),
    type: text().$type<Template["type"]>().notNull(),
    frequency: frequency().notNull(),
    startDate: plainDate().notNull(),
    nextDate: plainDate().notNull(),
    lastPosted: plainDate(),
    skippedThrough: plainDate(),
    status: scheduleStatus().notNull(),
    isSubscription: boolean().notNull(),
  },
  (table) => [
    ownedKey(table),
    ...entryConstraints("schedules", table),
    check("schedules_no_adjustments", sql`type <> 'adjustment'`),
    check("schedules_move_forward", sql`next_date > last_posted`),
  ],
);
