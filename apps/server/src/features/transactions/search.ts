import { transactions } from "@homesum/database/tables/transactions.ts";
import { withDescendants } from "@homesum/domain/categories/tree.ts";
import { readTypedAmount } from "@homesum/domain/money/typed-amount.ts";
import { foldForSearch } from "@homesum/domain/text/fold.ts";
import { and, inArray, or, type SQL, sql } from "drizzle-orm";
import type { LoadedContext } from "./entry-context.ts";

/** The server does not know the device's region, so `25.000` finds both 25 and 25,000. */
const REGIONS = [
  { decimal: ".", group: "," },
  { decimal: ",", group: "." },
];

/** Each word must be in the note, an account's or a category's name, or be the amount. */
export function matchesSearch(text: string, context: LoadedContext): SQL | undefined {
  const words = foldForSearch(text).split(/\s+/);
  return or(and(...words.map((word) => matchesWord(word, context))), matchesAmount(text));
}

function matchesWord(word: string, { accounts, categories }: LoadedContext): SQL | undefined {
  const idsNamed = (rows: Iterable<{ id: string; name: string }>): string[] =>
    [...rows].filter(({ name }) => foldForSearch(name).includes(word)).map(({ id }) => id);
  const accountIds = idsNamed(accounts.values());
  const categoryIds = withDescendants(idsNamed(categories.values()), [...categories.values()]);
  return or(
    sql`strpos(${transactions.foldedNote}, ${word}) > 0`,
    inArray(transactions.accountId, accountIds),
    inArray(transactions.toAccountId, accountIds),
    inArray(transactions.categoryId, [...categoryIds]),
    matchesAmount(word),
  );
}

function matchesAmount(text: string): SQL | undefined {
  const readings = new Set(REGIONS.flatMap((region) => readTypedAmount(text, region) ?? []));
  const { amount, toAmount } = transactions;
  return or(
    ...[...readings].map(
      (reading) => sql`abs(${reading}::numeric) in (abs(${amount}), ${toAmount})`,
    ),
  );
}
