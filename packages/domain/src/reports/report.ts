import type { Category, CategoryKind } from "../categories/schemas.ts";
import { periodOf } from "../dates/periods.ts";
import { type Exact, sumOf } from "../money/decimal.ts";
import { figureIn, roundIn } from "../rates/conversion.ts";
import type { RateBook } from "../rates/rate-book.ts";
import { breakDown } from "./breakdown.ts";
import type { Report } from "./schemas.ts";
import type { Selection } from "./selection.ts";
import { shownPeriods } from "./shown-periods.ts";
import { shareIn } from "./sums.ts";
import { type EntrySeries, tallySeries } from "./tally.ts";

type ReportContext = { categories: readonly Category[]; book: RateBook; primary: string };

/** `series` hold what the selection lets through, in any order. */
export function buildReport(
  series: readonly EntrySeries[],
  selection: Selection,
  context: ReportContext,
): Report {
  const { book, primary } = context;
  const tally = tallySeries(series, selection.grouping, book, primary);

  function roundSums(kind: CategoryKind) {
    const { byPeriod, byCategory } = tally[kind];
    const total = roundIn(sumOf(byPeriod.values()), primary);
    const lines = breakDown(kind, byCategory, total, context);
    return { total, lines, inPeriod: shareIn(byPeriod, total, primary) };
  }
  const income = roundSums("income");
  const expense = roundSums("expense");
  const formatTotals = (
    earned: Exact,
    spent: Exact,
  ): Pick<Report, "income" | "expense" | "net"> => ({
    income: figureIn(earned, primary),
    expense: figureIn(spent, primary),
    net: figureIn(earned.minus(spent), primary),
  });

  const periods = shownPeriods(selection, tally.dates).map((range) => {
    const period = periodOf(range.from, selection.grouping);
    return { period, ...range, ...formatTotals(income.inPeriod(period), expense.inPeriod(period)) };
  });
  const [first, last] = [periods[0], periods.at(-1)];
  return {
    currency: primary,
    range: first && last ? { from: first.from, to: last.to } : null,
    ...formatTotals(income.total, expense.total),
    periods,
    categories: [...income.lines, ...expense.lines],
    unpriced: [...tally.unpriced].sort(),
  };
}
