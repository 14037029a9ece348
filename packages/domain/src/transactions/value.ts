import { Exact } from "../money/decimal.ts";
import { convert, type DayRates } from "../rates/conversion.ts";
import type { Entry } from "./schemas.ts";

export type RatedAmount = Pick<
  Entry,
  "amount" | "customRate" | "customRateBase" | "customRateQuote"
>;

/**
 * A transaction's unrounded worth in the primary currency, given the rates of its own date.
 * A custom rate leads to the other currency of its pair, and the market goes on from there.
 */
export function valueEntry(
  entry: RatedAmount,
  currency: string,
  primary: string,
  rates: DayRates,
): Exact | null {
  const { customRate, customRateBase: base, customRateQuote: quote } = entry;
  const amount = new Exact(entry.amount);
  if (currency === primary || !customRate || !base || !quote) {
    return convert(amount, currency, primary, rates);
  }
  return base === currency
    ? convert(amount.times(customRate), quote, primary, rates)
    : convert(amount.div(customRate), base, primary, rates);
}

/** Besides the primary, the currencies whose rates `valueEntry` may ask for. */
export function currenciesToValue(entry: Omit<RatedAmount, "amount">, currency: string): string[] {
  return [currency, entry.customRateBase, entry.customRateQuote].filter((code) => code !== null);
}
