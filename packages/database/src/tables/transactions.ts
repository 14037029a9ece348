import { sql } from "drizzle-orm";
import {
  bigint,
  check,
  index,
  jsonb,
  pgTable,
  pgView,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { decimal, instant, plainDate } from "../columns.ts";
import { entryColumns, entryConstraints } from "../entry-columns.ts";
import { ownedColumns, ownedKey, owner } from "../ownership.ts";

export const transactions = pgTable(
  "transactions",
  {
    ...ownedColumns(),
    ...entryColumns(),
    date: plainDate().notNull(),
    /** Orders the transactions of one day. */
    sequence: bigint({ mode: "number" }).generatedByDefaultAsIdentity(),
    /** The note without letter case or accents. */
    foldedNote: text().notNull(),
    /** The balance that Set balance was given, by which a repeat of that request is known. */
    statedBalance: decimal(),
    scheduleId: uuid(),
    /** The day that a schedule posted this for. It outlives the schedule and a change of date. */
    occurrence: plainDate(),
  },
  (table) => [
    ownedKey(table),
    ...entryConstraints("transactions", table),
    check("transactions_transfer_arrives", sql`type <> 'transfer' or to_amount is not null`),
    index("transactions_by_date").on(table.userId, table.date, table.sequence),
    index("transactions_by_account").on(table.userId, table.accountId, table.date, table.sequence),
    index("transactions_by_to_account")
      .on(table.userId, table.toAccountId, table.date, table.sequence)
      .where(sql`to_account_id is not null`),
    index("transactions_by_category").on(table.userId, table.categoryId, table.date),
    uniqueIndex("transactions_one_per_occurrence")
      .on(table.userId, table.scheduleId, table.occurrence)
      .where(sql`schedule_id is not null`),
  ],
);
export type StoredTransaction = typeof transactions.$inferSelect;

/** Each user's latest deleted transaction, kept for Undo. */
export const deletedTransactions = pgTable("deleted_transactions", {
  userId: owner().primaryKey(),
  transaction: jsonb().$type<StoredTransaction>().notNull(),
  /** Of its accounts, which may take another currency once they are empty. */
  currencies: text().notNull(),
  deletedAt: instant().notNull(),
});

/** Every change of a balance, signed. A transfer makes two. */
export const flows = pgView("flows", {
  userId: uuid("user_id").notNull(),
  accountId: uuid("account_id").notNull(),
  date: plainDate().notNull(),
  amount: decimal().notNull(),
}).existing();
