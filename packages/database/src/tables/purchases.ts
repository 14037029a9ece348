import { index, pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../columns.ts";
import { owner } from "../ownership.ts";

export const purchases = pgTable(
  "purchases",
  {
    /** The store's own id. As the whole key, it binds a purchase to one user. */
    id: text().primaryKey(),
    userId: owner(),
    planId: text().notNull(),
    expiresAt: instant().notNull(),
    /** Kept to ask the store about renewals and refunds. */
    receipt: text().notNull(),
    verifiedAt: instant().notNull(),
  },
  (table) => [index("purchases_by_user").on(table.userId)],
);
