import type { CategoryKind } from "../categories/schemas.ts";
import { type Grouping, periodOf } from "../dates/periods.ts";
import type { PlainDate } from "../dates/plain-date.ts";
import { type DecimalText, type Exact, ONE, toText } from "../money/decimal.ts";
import type { DayRates } from "../rates/conversion.ts";
import type { RateBook } from "../rates/rate-book.ts";
import { type RatedAmount, valueEntry } from "../transactions/value.ts";
import { addTo } from "./sums.ts";

/** Income or expenses that differ only in date and amount. A day's amounts may come summed. */
export type EntrySeries = Omit<RatedAmount, "amount"> & {
  currency: string;
  kind: CategoryKind;
  categoryId: string | null;
  amounts: readonly (readonly [PlainDate, DecimalText])[];
};

/** An amount of 1. Series with the same currency and custom rate share one instance. */
type Unit = RatedAmount & { currency: string };

type DayEntry = { series: EntrySeries; unit: Unit; amount: DecimalText };

/** Unrounded sums in the primary currency, by category id. */
type CategorySums = Map<string | null, Exact>;

type PeriodSums = Map<string, Record<CategoryKind, CategorySums>>;

/** `byPeriod` is in date order, which makes the sharing of a tied rounding unit deterministic. */
type Sums = { byPeriod: Map<string, Exact>; byCategory: CategorySums };

type Tally = Record<CategoryKind, Sums> & { dates: PlainDate[]; unpriced: Set<string> };

/**
 * Keeps an amount of 20 whole digits correct to the 30 decimals that rounding trusts, while
 * products and sums fit the precision of `Exact` and skip its rounding step.
 */
const UNIT_DECIMALS = 56;

export function tallySeries(
  allSeries: readonly EntrySeries[],
  grouping: Grouping,
  book: RateBook,
  primary: string,
): Tally {
  const entriesByDate = groupByDate(allSeries);
  const dates = [...entriesByDate.keys()].sort();
  const periods: PeriodSums = new Map();
  const unpriced = new Set<string>();

  for (const date of dates) {
    const period = periodOf(date, grouping);
    const sums = periods.get(period) ?? { income: new Map(), expense: new Map() };
    periods.set(period, sums);
    const convertUnit = createUnitConverter(book(date), primary);
    for (const { series, unit, amount } of entriesByDate.get(date) ?? []) {
      const worth = convertUnit(unit)?.times(amount);
      if (worth) addTo(sums[series.kind], series.categoryId, worth);
      else unpriced.add(series.currency);
    }
  }
  return {
    income: sumPeriods(periods, "income"),
    expense: sumPeriods(periods, "expense"),
    dates,
    unpriced,
  };
}

function groupByDate(allSeries: readonly EntrySeries[]): Map<PlainDate, DayEntry[]> {
  const units = new Map<string, Unit>();
  const entriesByDate = new Map<PlainDate, DayEntry[]>();
  for (const series of allSeries) {
    const { currency, customRate, customRateBase, customRateQuote } = series;
    const key = [currency, customRate, customRateBase, customRateQuote].join();
    const unit = units.get(key) ?? {
      amount: toText(ONE),
      currency,
      customRate,
      customRateBase,
      customRateQuote,
    };
    units.set(key, unit);
    for (const [date, amount] of series.amounts) {
      const entries = entriesByDate.get(date);
      if (entries) entries.push({ series, unit, amount });
      else entriesByDate.set(date, [{ series, unit, amount }]);
    }
  }
  return entriesByDate;
}

/** Converts each unit once at one day's `rates`. The result is null where a rate is missing. */
function createUnitConverter(rates: DayRates, primary: string): (unit: Unit) => Exact | null {
  const worths = new Map<Unit, Exact | undefined>();
  return (unit) => {
    if (!worths.has(unit)) {
      worths.set(
        unit,
        valueEntry(unit, unit.currency, primary, rates)?.toDecimalPlaces(UNIT_DECIMALS),
      );
    }
    return worths.get(unit) ?? null;
  };
}

function sumPeriods(periods: PeriodSums, kind: CategoryKind): Sums {
  const sums: Sums = { byPeriod: new Map(), byCategory: new Map() };
  for (const [period, sumsByKind] of periods) {
    for (const [categoryId, worth] of sumsByKind[kind]) {
      addTo(sums.byPeriod, period, worth);
      addTo(sums.byCategory, categoryId, worth);
    }
  }
  return sums;
}
