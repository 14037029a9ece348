import { onlyRow } from "@homesum/database/connection.ts";
import { transactions } from "@homesum/database/tables/transactions.ts";
import { orNotFound } from "@homesum/domain/api/refusal.ts";
import { withDescendants } from "@homesum/domain/categories/tree.ts";
import { accountOf } from "@homesum/domain/transactions/rules.ts";
import type {
  Transaction,
  TransactionFilter,
  TransactionPage,
} from "@homesum/domain/transactions/schemas.ts";
import { and, desc, eq, gte, inArray, isNull, lte, type SQL, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import type { Scope } from "../../scope.ts";
import { type LoadedContext, loadEntryContext } from "./entry-context.ts";
import { findTransaction, presentTransactions } from "./rows.ts";
import { matchesSearch } from "./search.ts";

export async function readTransaction(scope: Scope, id: string): Promise<Transaction> {
  const row = orNotFound(await findTransaction(scope, id), "transaction");
  return onlyRow(await presentTransactions(scope, await loadEntryContext(scope), [row]));
}

export async function pageTransactions(
  scope: Scope,
  filter: TransactionFilter,
): Promise<TransactionPage> {
  const context = await loadEntryContext(scope);
  const accountId = filter.accountId && accountOf(filter.accountId, context).id;
  const conditions = and(eq(transactions.userId, scope.userId), conditionsOf(filter, context));
  const newest = (side?: SQL) =>
    scope.db
      .select()
      .from(transactions)
      .where(and(conditions, side))
      .orderBy(desc(transactions.date), desc(transactions.sequence))
      .limit(filter.limit + 1);

  // Each side of a transfer has its own index, which an OR of the two could not read in order.
  const rows = await (accountId
    ? unionAll(
        newest(eq(transactions.accountId, accountId)),
        newest(eq(transactions.toAccountId, accountId)),
      ).orderBy(sql`date desc, sequence desc`)
    : newest());

  const page = rows.slice(0, filter.limit);
  const last = rows.length > filter.limit && page.at(-1);
  return {
    items: await presentTransactions(scope, context, page),
    nextCursor: last ? `${last.date}_${last.sequence}` : null,
  };
}

function conditionsOf(filter: TransactionFilter, context: LoadedContext): SQL | undefined {
  const { categoryId, type, from, to, q, cursor } = filter;
  const [date, sequence] = cursor?.split("_") ?? [];
  return and(
    categoryId ? inCategory(categoryId, context) : undefined,
    type ? eq(transactions.type, type) : undefined,
    from ? gte(transactions.date, from) : undefined,
    to ? lte(transactions.date, to) : undefined,
    q ? matchesSearch(q, context) : undefined,
    cursor
      ? sql`(${transactions.date}, ${transactions.sequence}) < (${date}::date, ${sequence}::bigint)`
      : undefined,
  );
}

function inCategory(id: string, { categories }: LoadedContext): SQL {
  if (id === "none") return isNull(transactions.categoryId);
  orNotFound(categories.get(id), "category");
  return inArray(transactions.categoryId, [...withDescendants([id], [...categories.values()])]);
}
