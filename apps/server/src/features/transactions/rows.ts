import { isAnyOf } from "@homesum/database/conditions.ts";
import { type StoredTransaction, transactions } from "@homesum/database/tables/transactions.ts";
import { figureIn } from "@homesum/domain/rates/conversion.ts";
import { foldForSearch } from "@homesum/domain/text/fold.ts";
import { accountOf, type EntryContext } from "@homesum/domain/transactions/rules.ts";
import type { Transaction } from "@homesum/domain/transactions/schemas.ts";
import { currenciesToValue, valueEntry } from "@homesum/domain/transactions/value.ts";
import { and, eq } from "drizzle-orm";
import type { Scope } from "../../scope.ts";
import { loadRateBook } from "../rates/stored-rates.ts";

export type NewTransaction = Omit<typeof transactions.$inferInsert, "userId" | "foldedNote">;

/** Keeps a statement well under PostgreSQL's 65,535 parameters. */
const ROWS_A_STATEMENT = 1000;

/** Not prepared: a generic plan made on a small table can scan all of the user's rows for `ids`. */
export function findTransactions(
  { db, userId }: Scope,
  ids: readonly string[],
): Promise<StoredTransaction[]> {
  return db
    .select()
    .from(transactions)
    .where(and(eq(transactions.userId, userId), isAnyOf(transactions.id, ids)));
}

export async function findTransaction(
  scope: Scope,
  id: string,
): Promise<StoredTransaction | undefined> {
  const [row] = await findTransactions(scope, [id]);
  return row;
}

/** Stores rows that the caller has checked. */
export async function insertTransactions(
  { db, userId }: Scope,
  rows: readonly NewTransaction[],
): Promise<StoredTransaction[]> {
  const stored: StoredTransaction[] = [];
  for (let at = 0; at < rows.length; at += ROWS_A_STATEMENT) {
    const values = rows
      .slice(at, at + ROWS_A_STATEMENT)
      .map((row) => ({ ...row, userId, foldedNote: foldForSearch(row.note) }));
    stored.push(...(await db.insert(transactions).values(values).returning()));
  }
  return stored;
}

/** Rows as the API sends them, each converted at the rate of its own date. */
export async function presentTransactions(
  scope: Scope,
  context: EntryContext,
  rows: readonly StoredTransaction[],
): Promise<Transaction[]> {
  const { primary } = scope;
  const currencyOf = (row: StoredTransaction): string => accountOf(row.accountId, context).currency;
  const book = await loadRateBook(
    scope,
    rows.flatMap((row) => currenciesToValue(row, currencyOf(row))),
  );
  return rows.map((row) => {
    const { sequence, foldedNote, statedBalance, occurrence, ...shown } = row;
    const worth = valueEntry(row, currencyOf(row), primary, book(row.date));
    return { ...shown, converted: worth && figureIn(worth, primary), convertedCurrency: primary };
  });
}
