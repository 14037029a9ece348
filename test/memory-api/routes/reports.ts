import { withDescendants } from "@homesum/domain/categories/tree.ts";
import { buildReport } from "@homesum/domain/reports/report.ts";
import { reportEndpoints } from "@homesum/domain/reports/schemas.ts";
import { selectDays } from "@homesum/domain/reports/selection.ts";
import { isReported } from "@homesum/domain/transactions/rules.ts";
import { getCurrency, listTransactions } from "../ledger.ts";
import { defineUserRoute } from "../route.ts";

export function readReport(scope, selection) {
  const { tables, book, primary } = scope;
  const categories = tables.categories.listRows();
  const categoryIds = selection.categoryIds && withDescendants(selection.categoryIds, categories);
  const series = listTransactions(scope, selection)
    .filter((row) => isReported(row.type))
    .filter((row) => !selection.accountIds || selection.accountIds.includes(row.accountId))
    .filter((row) => !categoryIds || categoryIds.has(row.categoryId))
    .map((row) => ({
      ...row,
      kind: row.type,
      currency: getCurrency(scope, row.accountId),
      amounts: [[row.date, row.amount]],
    }));
  return buildReport(series, selection, { categories, book, primary });
}

export const reportRoutes = [
  defineUserRoute(reportEndpoints.incomeExpense, (scope, { query }) =>
    readReport(scope, selectDays(query, scope.today)),
  ),
];
