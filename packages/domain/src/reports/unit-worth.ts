import type { PlainDate } from "../dates/plain-date.ts";
import { type Exact, ONE, toText } from "../money/decimal.ts";
import type { RateBook } from "../rates/rate-book.ts";
import { type RatedAmount, valueEntry } from "../transactions/value.ts";

export type Pricing = Omit<RatedAmount, "amount"> & { currency: string };

/** What one unit of an entry is worth in the primary currency on a day. Null with no rate. */
type UnitWorth = (date: PlainDate) => Exact | null;

/**
 * Enough that an amount of 20 whole digits is still right to the 30 decimals that a rounding
 * trusts, and few enough that products and sums fit `Exact` without being rounded one by one.
 */
const UNIT_DECIMALS = 56;

/** Entries with one pricing share each day's conversion, which is the dearest step of a report. */
export function openUnitWorths(book: RateBook, primary: string): (pricing: Pricing) => UnitWorth {
  const ratesOn = onceADate(book);
  const opened = new Map<string, UnitWorth>();
  return ({ currency, customRate, customRateBase, customRateQuote }) => {
    const key = [currency, customRate, customRateBase, customRateQuote].join();
    const unit = { amount: toText(ONE), customRate, customRateBase, customRateQuote };
    const valueUnit: UnitWorth = (date) =>
      valueEntry(unit, currency, primary, ratesOn(date))?.toDecimalPlaces(UNIT_DECIMALS) ?? null;
    const worthOn = opened.get(key) ?? onceADate(valueUnit);
    opened.set(key, worthOn);
    return worthOn;
  };
}

function onceADate<Value>(workOut: (date: PlainDate) => Value): (date: PlainDate) => Value {
  const known = new Map<PlainDate, Value>();
  return (date) => {
    if (!known.has(date)) known.set(date, workOut(date));
    return known.get(date) as Value;
  };
}
