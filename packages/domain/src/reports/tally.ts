import type { CategoryKind } from "../categories/schemas.ts";
import { type Grouping, periodOf } from "../dates/periods.ts";
import type { PlainDate } from "../dates/plain-date.ts";
import { type DecimalText, type Exact, ONE, toText } from "../money/decimal.ts";
import type { RateBook } from "../rates/rate-book.ts";
import { type RatedAmount, valueEntry } from "../transactions/value.ts";
import { addTo } from "./sums.ts";

type Pricing = Omit<RatedAmount, "amount"> & { currency: string };

/** Income or expenses that differ only in date and amount. A day's amounts may come summed. */
export type EntrySeries = Pricing & {
  kind: CategoryKind;
  categoryId: string | null;
  amounts: readonly (readonly [PlainDate, DecimalText])[];
};

/** Unrounded, in the primary currency. */
type Sums = { byPeriod: Map<string, Exact>; byCategory: Map<string | null, Exact> };

type Tally = Record<CategoryKind, Sums> & { dates: Set<PlainDate>; unpriced: Set<string> };

const ONE_UNIT = toText(ONE);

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
  // Series with one pricing share what a unit is worth on each day, which saves most conversions.
  const unitsByPricing = new Map<string, Map<PlainDate, Exact | null>>();

  for (const {
    kind,
    categoryId,
    amounts,
    currency,
    customRate,
    customRateBase,
    customRateQuote,
  } of all) {
    const oneUnit = { amount: ONE_UNIT, customRate, customRateBase, customRateQuote };
    const pricing = [currency, customRate, customRateBase, customRateQuote].join();
    const units = unitsByPricing.get(pricing) ?? new Map<PlainDate, Exact | null>();
    unitsByPricing.set(pricing, units);

    for (const [date, amount] of amounts) {
      if (!units.has(date)) units.set(date, valueEntry(oneUnit, currency, primary, book(date)));
      const worth = units.get(date)?.times(amount);
      tally.dates.add(date);
      if (worth) {
        addTo(tally[kind].byPeriod, periodOf(date, grouping), worth);
        addTo(tally[kind].byCategory, categoryId, worth);
      } else {
        tally.unpriced.add(currency);
      }
    }
  }
  return tally;
}
