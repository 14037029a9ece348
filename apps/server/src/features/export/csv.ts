import { type StoredTransaction, transactions } from "@homesum/database/tables/transactions.ts";
import { pathTo } from "@homesum/domain/categories/tree.ts";
import { type Options, stringify } from "csv-stringify/sync";
import type { Scope } from "../../scope.ts";
import { type LoadedContext, loadEntryContext } from "../transactions/entry-context.ts";
import { readPages } from "./pages.ts";

const COLUMNS = [
  "date",
  "type",
  "account",
  "amount",
  "currency",
  "toAccount",
  "toAmount",
  "toCurrency",
  "category",
  "note",
  "customRate",
  "customRateBase",
  "customRateQuote",
  "id",
  "accountId",
  "toAccountId",
] as const;

const FORMAT: Options = {
  record_delimiter: "windows",
  // Some spreadsheets also split cells at these, which would let a formula begin inside a note.
  quoted_match: /[;\t\r\n]/,
  escape_formulas: true,
  cast: {
    string: (value, { index }) =>
      value.startsWith("-") && COLUMNS[index] === "amount"
        ? { value, escape_formulas: false }
        : value,
  },
};

export async function* writeCsv(scope: Scope): AsyncGenerator<string> {
  const context = await loadEntryContext(scope);
  // Without the byte order mark, Excel does not read the file as UTF-8.
  yield stringify([COLUMNS], { ...FORMAT, bom: true });
  for await (const page of readPages(scope, transactions, ["date", "sequence"])) {
    yield stringify(
      page.map((row) => cellsOf(row, context)),
      FORMAT,
    );
  }
}

function cellsOf(row: StoredTransaction, { accounts, categories }: LoadedContext): unknown[] {
  const from = accounts.get(row.accountId);
  const to = row.toAccountId ? accounts.get(row.toAccountId) : undefined;
  const cells = Object.assign(row, {
    account: from?.name,
    currency: from?.currency,
    toAccount: to?.name,
    toCurrency: to?.currency,
    category: pathTo(row.categoryId, categories)
      .map(({ name }) => name)
      .join(" > "),
  });
  return COLUMNS.map((column) => cells[column]);
}
