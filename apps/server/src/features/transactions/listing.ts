import { onlyRow, type Queryable } from "@homesum/database/connection.ts";
import { definePreparedQuery } from "@homesum/database/prepared-query.ts";
import { type StoredTransaction, transactions } from "@homesum/database/tables/transactions.ts";
import { orNotFound } from "@homesum/domain/api/refusal.ts";
import { withDescendants } from "@homesum/domain/categories/tree.ts";
import { FIRST_DATE, LAST_DATE } from "@homesum/domain/dates/plain-date.ts";
import { accountOf } from "@homesum/domain/transactions/rules.ts";
import type {
  Transaction,
  TransactionFilter,
  TransactionPage,
} from "@homesum/domain/transactions/schemas.ts";
import { and, between, desc, eq, inArray, isNull, type SQL, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import type { Scope } from "../../scope.ts";
import { type LoadedContext, loadEntryContext } from "./entry-context.ts";
import { findTransaction, presentTransactions } from "./rows.ts";
import { matchesSearch } from "./search.ts";

export async function readTransaction(scope: Scope, id: string): Promise<Transaction> {
  const row = orNotFound(await findTransaction(scope, id), "transaction");
  return onlyRow(await presentTransactions(scope, await loadEntryContext(scope), [row]));
}

function buildPageQuery(db: Queryable, condition?: SQL) {
  const { userId, date, sequence } = transactions;
  const cursor = sql`(${sql.placeholder("cursorDate")}::date, ${sql.placeholder("cursorSequence")}::bigint)`;
  return db
    .select()
    .from(transactions)
    .where(
      and(
        eq(userId, sql.placeholder("userId")),
        between(date, sql.placeholder("from"), sql.placeholder("to")),
        sql`(${date}, ${sequence}) < ${cursor}`,
        condition,
      ),
    )
    .orderBy(desc(date), desc(sequence))
    .limit(sql.placeholder("rowCount"));
}

/** Each side of a transfer has its own index, which an OR of the two could not read in order. */
function buildAccountPageQuery(db: Queryable, condition?: SQL) {
  const accountId = sql.placeholder("accountId");
  return unionAll(
    buildPageQuery(db, and(condition, eq(transactions.accountId, accountId))),
    buildPageQuery(db, and(condition, eq(transactions.toAccountId, accountId))),
  ).orderBy(sql`date desc, sequence desc`);
}

const selectAccountPage = definePreparedQuery("account_page", buildAccountPageQuery);

export async function pageTransactions(
  scope: Scope,
  filter: TransactionFilter,
): Promise<TransactionPage> {
  const context = await loadEntryContext(scope);
  const rows = await readPageRows(scope, filter, context);
  const page = rows.slice(0, filter.limit);
  const last = rows.length > filter.limit && page.at(-1);
  return {
    items: await presentTransactions(scope, context, page),
    nextCursor: last ? `${last.date}_${last.sequence}` : null,
  };
}

/** Returns more than `filter.limit` rows if another page follows. */
function readPageRows(
  { db, userId }: Scope,
  filter: TransactionFilter,
  context: LoadedContext,
): Promise<StoredTransaction[]> {
  const { categoryId, type, q, from = FIRST_DATE, to = LAST_DATE } = filter;
  const accountId = filter.accountId && accountOf(filter.accountId, context).id;
  const [cursorDate = to, cursorSequence = Number.MAX_SAFE_INTEGER] =
    filter.cursor?.split("_") ?? [];
  const values = {
    userId,
    accountId,
    from,
    to,
    cursorDate,
    cursorSequence,
    rowCount: filter.limit + 1,
  };
  const condition = and(
    categoryId ? inCategory(categoryId, context) : undefined,
    type ? eq(transactions.type, type) : undefined,
    q ? matchesSearch(q, context) : undefined,
  );
  if (!accountId) return buildPageQuery(db, condition).execute(values);
  return condition
    ? buildAccountPageQuery(db, condition).execute(values)
    : selectAccountPage(db, values);
}

function inCategory(id: string, { categories }: LoadedContext): SQL {
  if (id === "none") return isNull(transactions.categoryId);
  orNotFound(categories.get(id), "category");
  return inArray(transactions.categoryId, [...withDescendants([id], [...categories.values()])]);
}
