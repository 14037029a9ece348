import type { Grouping } from "../dates/periods.ts";
import type { PlainDate } from "../dates/plain-date.ts";
import { type DecimalText, Exact, toText, ZERO } from "../money/decimal.ts";
import type { NetWorthHistory, UnpricedRange } from "./schemas.ts";

/** A history in parallel arrays, which take a third of the reply's space in the offline cache. */
export type NetWorthSeries = Pick<NetWorthHistory, "currency" | "change"> & {
  grouping: Grouping;
  /** Index 0 is the history's `start`, so the last total minus the first is `change.total`. */
  dates: PlainDate[];
  totals: DecimalText[];
  /** The exchange-rate part of the change since the previous point. */
  fxParts: DecimalText[];
  unpricedRanges: UnpricedRange[];
};

export function buildNetWorthSeries(history: NetWorthHistory, grouping: Grouping): NetWorthSeries {
  const { currency, change, start, unpricedRanges = [] } = history;
  const laterPoints = history.points.filter((point) => point.date !== start?.date);
  const points = start ? [{ ...start, fx: toText(ZERO) }, ...laterPoints] : [];
  return {
    currency,
    change,
    grouping,
    dates: points.map((point) => point.date),
    totals: points.map((point) => point.total),
    fxParts: points.map((point) => point.fx),
    unpricedRanges,
  };
}

/** Subtracts from each total the exchange-rate parts accumulated since the start. */
export function computeTotalsWithoutFx({ totals, fxParts }: NetWorthSeries): DecimalText[] {
  let accumulatedFx = ZERO;
  return totals.map((total, index) => {
    accumulatedFx = accumulatedFx.plus(fxParts[index] ?? ZERO);
    return toText(new Exact(total).minus(accumulatedFx));
  });
}

type PointSummary = {
  date: PlainDate;
  total: DecimalText;
  startDate: PlainDate;
  changeSinceStart: Exact;
};

/** Returns undefined when `index` is out of bounds. */
export function summarizePoint(series: NetWorthSeries, index: number): PointSummary | undefined {
  const [startDate, startTotal] = [series.dates[0], series.totals[0]];
  const [date, total] = [series.dates[index], series.totals[index]];
  if (!startDate || !startTotal || !date || !total) return undefined;
  return { date, total, startDate, changeSinceStart: new Exact(total).minus(startTotal) };
}
