import { sql } from "drizzle-orm";
import { check, pgTable, unique, uuid } from "drizzle-orm/pg-core";
import { decimal, plainDate } from "../columns.ts";
import { ownedColumns, ownedKey, ownedReference } from "../ownership.ts";
import { accounts } from "./accounts.ts";

export const goals = pgTable(
  "goals",
  {
    ...ownedColumns(),
    accountId: uuid().notNull(),
    target: decimal().notNull(),
    deadline: plainDate(),
  },
  (table) => [
    ownedKey(table),
    ownedReference("goals_account", table.userId, table.accountId, accounts),
    unique("goals_one_per_account").on(table.userId, table.accountId),
    check("goals_target", sql`target > 0`),
  ],
);
