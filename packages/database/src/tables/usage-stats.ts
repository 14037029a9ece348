import { RANKED_TYPES } from "@homesum/domain/ranking/schemas.ts";
import { pgEnum, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { decimal, plainDate } from "../columns.ts";
import { owner } from "../ownership.ts";

export const rankedType = pgEnum("ranked_type", RANKED_TYPES);

/** Each user's latest ranking. */
export const usageStats = pgTable(
  "usage_stats",
  {
    userId: owner(),
    entityType: rankedType().notNull(),
    entityId: text().notNull(),
    score: decimal().notNull(),
    computedOn: plainDate().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.entityType, table.entityId] })],
);
