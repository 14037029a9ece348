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

/** Unrounded sums by category id, then by period. */
type Cells = Map<string | null, Map<string, Exact>>;

export function tallySeries(
  allSeries: readonly EntrySeries[],
  grouping: Grouping,
  book: RateBook,
  primary: string,
): Tally {
  const cells: Record<CategoryKind, Cells> = { income: new Map(), expense: new Map() };
  const dates = new Set<PlainDate>();
  const unpriced = new Set<string>();
  const getUnitWorths = openUnitWorths(book, primary);

  for (const series of allSeries) {
    const byPeriod = cells[series.kind].get(series.categoryId) ?? new Map<string, Exact>();
    cells[series.kind].set(series.categoryId, byPeriod);
    const getUnitWorth = getUnitWorths(series);
    for (const [date, amount] of series.amounts) {
      const worth = getUnitWorth(date)?.times(amount);
      dates.add(date);
      if (worth) addTo(byPeriod, periodOf(date, grouping), worth);
      else unpriced.add(series.currency);
    }
  }
  return { income: sumCells(cells.income), expense: sumCells(cells.expense), dates, unpriced };
}

function sumCells(cells: Cells): Sums {
  const sums: Sums = { byPeriod: new Map(), byCategory: new Map() };
  for (const [categoryId, byPeriod] of cells) {
    for (const [period, worth] of byPeriod) {
      addTo(sums.byPeriod, period, worth);
      addTo(sums.byCategory, categoryId, worth);
    }
  }
  return sums;
}
