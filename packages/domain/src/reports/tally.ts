import type { CategoryKind } from "../categories/schemas.ts";
import { type Grouping, periodOf } from "../dates/periods.ts";
import type { PlainDate } from "../dates/plain-date.ts";
import type { DecimalText, Exact } from "../money/decimal.ts";
import type { RateBook } from "../rates/rate-book.ts";
import { addTo } from "./sums.ts";
import { openUnitWorths, type Pricing } from "./unit-worth.ts";

/** Income or expenses that differ only in date and amount. A day's amounts may come summed. */
export type EntrySeries = Pricing & {
  kind: CategoryKind;
  categoryId: string | null;
  amounts: readonly (readonly [PlainDate, DecimalText])[];
};

/** Unrounded, in the primary currency. */
type Sums = { byPeriod: Map<string, Exact>; byCategory: Map<string | null, Exact> };

type Tally = Record<CategoryKind, Sums> & { dates: Set<PlainDate>; unpriced: Set<string> };

export function tallySeries(
  all: readonly EntrySeries[],
  grouping: Grouping,
  book: RateBook,
  primary: string,
): Tally {
  const noSums = (): Sums => ({ byPeriod: new Map(), byCategory: new Map() });
  const tally: Tally = {
    income: noSums(),
    expense: noSums(),
    dates: new Set(),
    unpriced: new Set(),
  };
  const unitWorthFor = openUnitWorths(book, primary);

  for (const series of all) {
    const { byPeriod, byCategory } = tally[series.kind];
    const unitWorthOn = unitWorthFor(series);
    for (const [date, amount] of series.amounts) {
      const worth = unitWorthOn(date)?.times(amount);
      tally.dates.add(date);
      if (worth) {
        addTo(byPeriod, periodOf(date, grouping), worth);
        addTo(byCategory, series.categoryId, worth);
      } else {
        tally.unpriced.add(series.currency);
      }
    }
  }
  return tally;
}
