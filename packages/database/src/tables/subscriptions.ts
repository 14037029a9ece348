import { CANDIDATE_STATES } from "@homesum/domain/subscriptions/schemas.ts";
import { pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { decimal, plainDate } from "../columns.ts";
import { ownedColumns, ownedKey, ownedReference } from "../ownership.ts";
import { accounts } from "./accounts.ts";
import { frequency } from "./schedules.ts";

export const candidateState = pgEnum("candidate_state", CANDIDATE_STATES);

export const subscriptionCandidates = pgTable(
  "subscription_candidates",
  {
    ...ownedColumns(),
    payeeKey: text().notNull(),
    accountId: uuid().notNull(),
    note: text().notNull(),
    /** No foreign key: a dismissal must outlive the category. */
    categoryId: uuid(),
    amount: decimal().notNull(),
    frequency: frequency().notNull(),
    lastDate: plainDate().notNull(),
    state: candidateState().notNull(),
  },
  (table) => [
    ownedKey(table),
    ownedReference("subscription_candidates_account", table.userId, table.accountId, accounts),
  ],
);
