import { pathTo, withDescendants } from "@homesum/domain/categories/tree.ts";
import { foldForSearch } from "@homesum/domain/text/fold.ts";
import { compareNewestFirst, involvesAccount, listTransactions } from "./ledger.ts";

/** Matches notes, account names and category names. Unlike the server, it ignores amounts. */
function matchesSearch({ accounts, categories }, row, searchText) {
  const fields = [
    row.note,
    accounts.get(row.accountId).name,
    accounts.get(row.toAccountId)?.name,
    ...pathTo(row.categoryId, categories).map(({ name }) => name),
  ];
  const rowText = foldForSearch(fields.join(" "));
  const words = foldForSearch(searchText).split(/\s+/);
  return words.every((word) => rowText.includes(word));
}

function isAfterCursor(row, cursor) {
  const [date, sequence] = cursor.split("_");
  return compareNewestFirst(row, { date, sequence: Number(sequence) }) > 0;
}

function expandCategoryFilter({ categories }, categoryId) {
  if (categoryId === "none") return new Set([null]);
  return withDescendants([categories.requireRow(categoryId).id], categories.listRows());
}

/** Applies every parameter of `GET /transactions` except `limit`. */
export function filterTransactions(scope, { accountId, categoryId, type, from, to, q, cursor }) {
  const { tables } = scope;
  if (accountId) tables.accounts.requireRow(accountId);
  const categoryIds = categoryId && expandCategoryFilter(tables, categoryId);
  return listTransactions(scope, { from, to })
    .filter((row) => !accountId || involvesAccount(row, accountId))
    .filter((row) => !categoryIds || categoryIds.has(row.categoryId))
    .filter((row) => !type || row.type === type)
    .filter((row) => !q || matchesSearch(tables, row, q))
    .filter((row) => !cursor || isAfterCursor(row, cursor));
}
