import { randomUUID } from "node:crypto";
import { onlyRow } from "@homesum/database/connection.ts";
import { ownRow } from "@homesum/database/ownership.ts";
import { transactions } from "@homesum/database/tables/transactions.ts";
import { invalid, orNotFound, Refusal } from "@homesum/domain/api/refusal.ts";
import { answerRepeat } from "@homesum/domain/api/repeated-create.ts";
import { foldForSearch } from "@homesum/domain/text/fold.ts";
import { changeEntry } from "@homesum/domain/transactions/changes.ts";
import { settleEntry, withImpliedAmount } from "@homesum/domain/transactions/rules.ts";
import type {
  Transaction,
  TransactionChanges,
  TransactionDraft,
} from "@homesum/domain/transactions/schemas.ts";
import type { Scope } from "../../scope.ts";
import { loadEntryContext } from "./entry-context.ts";
import {
  findTransaction,
  findTransactions,
  insertTransactions,
  presentTransactions,
} from "./rows.ts";

export async function createTransaction(
  scope: Scope,
  draft: TransactionDraft,
): Promise<Transaction> {
  return onlyRow(await createTransactions(scope, [draft], (refusal) => refusal));
}

/** Saves all or none, and answers in the order given. A row that is stored already is left as it is. */
export async function createTransactions(
  scope: Scope,
  given: readonly TransactionDraft[],
  locate: (refusal: Refusal, index: number) => Refusal = inBatchRow,
): Promise<Transaction[]> {
  const drafts = given.map((draft) => ({ ...draft, id: draft.id ?? randomUUID() }));
  const ids = drafts.map((draft) => draft.id);
  const [context, earlier] = await Promise.all([
    loadEntryContext(scope),
    findTransactions(scope, ids),
  ]);

  const stored = new Map(earlier.map((row) => [row.id, row]));
  const fresh = new Map<string, TransactionDraft>();
  for (const [index, draft] of drafts.entries()) {
    try {
      const repeated = stored.get(draft.id) ?? fresh.get(draft.id);
      if (repeated) answerRepeat(repeated, withImpliedAmount(draft, context));
      else fresh.set(draft.id, settleEntry(draft, context));
    } catch (error) {
      throw error instanceof Refusal ? locate(error, index) : error;
    }
  }
  for (const row of await insertTransactions(scope, [...fresh.values()])) stored.set(row.id, row);
  return presentTransactions(
    scope,
    context,
    ids.flatMap((id) => stored.get(id) ?? []),
  );
}

export async function updateTransaction(
  scope: Scope,
  id: string,
  changes: TransactionChanges,
): Promise<Transaction> {
  const stored = orNotFound(await findTransaction(scope, id), "transaction");
  const context = await loadEntryContext(scope);
  const changed = changeEntry(stored, changes, context);
  await scope.db
    .update(transactions)
    .set({ ...changed, foldedNote: foldForSearch(changed.note) })
    .where(ownRow(transactions, scope.userId, id));
  return onlyRow(await presentTransactions(scope, context, [changed]));
}

function inBatchRow(refusal: Refusal, index: number): Refusal {
  const { status, code, message, fields = {} } = refusal;
  if (status !== 422)
    return new Refusal(status, code, `items.${index}: ${message}`, refusal.fields);
  const located = Object.entries(fields).map(([field, problem]) => [
    `items.${index}.${field}`,
    problem,
  ]);
  return invalid(Object.fromEntries(located));
}
