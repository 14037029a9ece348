import { isAnyOf } from "@homesum/database/conditions.ts";
import { aggregateDatedAmounts, parseDatedAmounts } from "@homesum/database/dated-amounts.ts";
import { accounts } from "@homesum/database/tables/accounts.ts";
import { categories } from "@homesum/database/tables/categories.ts";
import { transactions } from "@homesum/database/tables/transactions.ts";
import {
  CATEGORY_KINDS,
  type Category,
  type CategoryKind,
} from "@homesum/domain/categories/schemas.ts";
import { withDescendants } from "@homesum/domain/categories/tree.ts";
import { buildReport } from "@homesum/domain/reports/report.ts";
import type { Report } from "@homesum/domain/reports/schemas.ts";
import type { Selection } from "@homesum/domain/reports/selection.ts";
import type { EntrySeries } from "@homesum/domain/reports/tally.ts";
import { currenciesToValue } from "@homesum/domain/transactions/value.ts";
import { and, between, eq, inArray, type SQL, sql } from "drizzle-orm";
import type { Scope } from "../../scope.ts";
import { loadRateBook } from "../rates/stored-rates.ts";

export async function readReport(scope: Scope, selection: Selection): Promise<Report> {
  const { userId, primary } = scope;
  const { tree, series } = await scope.db.transaction(
    async (db) => {
      const own = eq(categories.userId, userId);
      const tree = await db.select().from(categories).where(own).orderBy(categories.id);
      return { tree, series: await readSeries({ ...scope, db }, conditionOf(selection, tree)) };
    },
    { isolationLevel: "repeatable read" },
  );
  const book = await loadRateBook(
    scope,
    series.flatMap((one) => currenciesToValue(one, one.currency)),
  );
  return buildReport(series, selection, { categories: tree, book, primary });
}

function conditionOf(selection: Selection, tree: readonly Category[]): SQL | undefined {
  const { from, to, accountIds } = selection;
  const categoryIds = selection.categoryIds && [...withDescendants(selection.categoryIds, tree)];
  return and(
    inArray(transactions.type, CATEGORY_KINDS),
    between(transactions.date, from, to),
    accountIds ? isAnyOf(transactions.accountId, accountIds) : undefined,
    categoryIds ? isAnyOf(transactions.categoryId, categoryIds) : undefined,
  );
}

/** Sums each day and packs a series into one row, since reading a row costs more than valuing it. */
function readSeries({ db, userId }: Scope, selected: SQL | undefined): Promise<EntrySeries[]> {
  const { type, date, categoryId, customRate, customRateBase, customRateQuote } = transactions;
  const { currency } = accounts;
  // The category leads because PostgreSQL sorts in this order, and ids compare faster than text.
  const dayKey = { categoryId, currency, type, customRate, customRateBase, customRateQuote, date };
  const days = db
    .select({ ...dayKey, amount: sql`sum(${transactions.amount})`.as("amount") })
    .from(transactions)
    .innerJoin(accounts, and(eq(accounts.userId, userId), eq(accounts.id, transactions.accountId)))
    .where(and(eq(transactions.userId, userId), selected))
    .groupBy(...Object.values(dayKey))
    .as("days");

  const seriesKey = {
    categoryId: days.categoryId,
    currency: days.currency,
    kind: sql<CategoryKind>`${days.type}`,
    customRate: days.customRate,
    customRateBase: days.customRateBase,
    customRateQuote: days.customRateQuote,
  };
  const amounts = aggregateDatedAmounts(days.date, days.amount).mapWith(parseDatedAmounts);
  return db
    .select({ ...seriesKey, amounts })
    .from(days)
    .groupBy(...Object.values(seriesKey));
}
