import { onlyRow } from "@homesum/database/connection.ts";
import { touchesAccount } from "@homesum/database/entry-columns.ts";
import { ownRow } from "@homesum/database/ownership.ts";
import { schedules } from "@homesum/database/tables/schedules.ts";
import {
  deletedTransactions,
  type StoredTransaction,
  transactions,
} from "@homesum/database/tables/transactions.ts";
import { notFound, orNotFound } from "@homesum/domain/api/refusal.ts";
import { foldForSearch } from "@homesum/domain/text/fold.ts";
import {
  accountOf,
  type EntryAccount,
  type EntryContext,
  refuseArchivedAccounts,
} from "@homesum/domain/transactions/rules.ts";
import type { Transaction } from "@homesum/domain/transactions/schemas.ts";
import { and, eq, lt, type SQL, sql } from "drizzle-orm";
import type { Scope } from "../../scope.ts";
import type { Job } from "../../services/job-queue.ts";
import { loadEntryContext } from "./entry-context.ts";
import { findTransaction, insertTransactions, presentTransactions } from "./rows.ts";

const UNDO_MS = 3_600_000;

export async function deleteTransaction(scope: Scope, id: string): Promise<void> {
  const { db, userId, now } = scope;
  const transaction = orNotFound(await findTransaction(scope, id), "transaction");
  const context = await loadEntryContext(scope);
  refuseArchivedAccounts(transaction, context);
  await db.delete(transactions).where(ownRow(transactions, userId, id));

  const kept = { transaction, currencies: currenciesOf(transaction, context), deletedAt: now };
  await db
    .insert(deletedTransactions)
    .values({ userId, ...kept })
    .onConflictDoUpdate({ target: deletedTransactions.userId, set: kept });
}

/** Puts back the whole row, with what a create could not: its origin, and a custom rate after a lapse. */
export async function restoreTransaction(scope: Scope, id: string): Promise<Transaction> {
  const context = await loadEntryContext(scope);
  const row = (await findTransaction(scope, id)) ?? (await reinsert(scope, context, id));
  return onlyRow(await presentTransactions(scope, context, [row]));
}

async function reinsert(
  scope: Scope,
  context: EntryContext,
  id: string,
): Promise<StoredTransaction> {
  const { db, userId } = scope;
  const [kept] = await db
    .delete(deletedTransactions)
    .where(eq(deletedTransactions.userId, userId))
    .returning();
  if (kept?.transaction.id !== id || kept.currencies !== currenciesOf(kept.transaction, context)) {
    throw notFound("transaction to restore");
  }
  refuseArchivedAccounts(kept.transaction, context);

  const { type, categoryId, scheduleId } = kept.transaction;
  const hasCategory = categoryId && context.categories.get(categoryId)?.kind === type;
  const hasSchedule =
    scheduleId && (await db.$count(schedules, ownRow(schedules, userId, scheduleId)));
  const row = {
    ...kept.transaction,
    categoryId: hasCategory ? categoryId : null,
    scheduleId: hasSchedule ? scheduleId : null,
  };
  return onlyRow(await insertTransactions(scope, [row]));
}

function currenciesOf(
  { accountId, toAccountId }: StoredTransaction,
  context: EntryContext,
): string {
  return [accountId, toAccountId].map((id) => id && accountOf(id, context).currency).join();
}

/** Before an account goes, each of its transfers becomes an adjustment on the other account. */
export async function detachTransfers(
  { db, userId }: Scope,
  { id, name }: EntryAccount,
): Promise<void> {
  const bySide = (sent: SQL | string, received: SQL | string): SQL =>
    sql`case when account_id = ${id} then ${sent} else ${received} end`;
  const notes = [`Transfer from ${name}`, `Transfer to ${name}`] as const;
  const folded = bySide(foldForSearch(notes[0]), foldForSearch(notes[1]));
  await db
    .update(transactions)
    .set({
      type: "adjustment",
      accountId: bySide(sql`to_account_id`, sql`account_id`),
      amount: bySide(sql`to_amount`, sql`-amount`),
      toAccountId: null,
      toAmount: null,
      note: sql`case when note = '' then ${bySide(...notes)} else note end`,
      foldedNote: sql`case when note = '' then ${folded} else folded_note end`,
    })
    .where(and(touchesAccount(transactions, userId, id), eq(transactions.type, "transfer")));
}

export const forgetDeletedJob: Job = {
  name: "forget-deleted-transactions",
  cron: "25 * * * *",
  async run({ db, clock }) {
    const cutoff = new Date(clock().getTime() - UNDO_MS);
    await db.delete(deletedTransactions).where(lt(deletedTransactions.deletedAt, cutoff));
  },
};
