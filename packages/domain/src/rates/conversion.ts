import { describeCurrency } from "../currencies/catalogue.ts";
import { addExact, type DecimalText, Exact, ONE, roundTo, toText, ZERO } from "../money/decimal.ts";
import { RATE_BASE, type RateSnapshot } from "./schemas.ts";

/** The rates in force on one day. A currency with no rate is an ordinary result. */
export type DayRates = (code: string) => RateSnapshot | undefined;

/**
 * Keeps a result of up to 32 whole digits correct to the 30 decimals that rounding trusts, while
 * typical products and sums fit the precision of `Exact` and skip its rounding step.
 */
const RECIPROCAL_DIGITS = 64;

/** Parsing and division are expensive, so each is done at most once per snapshot. */
const parsedRates = new WeakMap<RateSnapshot, Exact>();
const reciprocals = new WeakMap<RateSnapshot, Exact>();

function getParsedRate(snapshot: RateSnapshot): Exact {
  let rate = parsedRates.get(snapshot);
  if (!rate) {
    rate = new Exact(snapshot.rate);
    parsedRates.set(snapshot, rate);
  }
  return rate;
}

function getReciprocal(snapshot: RateSnapshot): Exact {
  let reciprocal = reciprocals.get(snapshot);
  if (!reciprocal) {
    reciprocal = ONE.div(snapshot.rate).toSignificantDigits(RECIPROCAL_DIGITS);
    reciprocals.set(snapshot, reciprocal);
  }
  return reciprocal;
}

export function dayRatesOf(snapshots: readonly RateSnapshot[]): DayRates {
  const byCode = new Map(snapshots.map((snapshot) => [snapshot.code, snapshot]));
  return (code) => byCode.get(code);
}

export function hasRate(code: string, rates: DayRates): boolean {
  return code === RATE_BASE || rates(code) !== undefined;
}

export function canConvert(from: string, to: string, rates: DayRates): boolean {
  return from === to || (hasRate(from, rates) && hasRate(to, rates));
}

/** The unrounded worth of amounts in several currencies. What cannot be converted is left out. */
export function worthOf(
  amounts: readonly (readonly [code: string, amount: Exact])[],
  currency: string,
  rates: DayRates,
): Exact {
  let native = ZERO;
  let dollars = ZERO;
  for (const [code, amount] of amounts) {
    if (code === currency) {
      native = addExact(native, amount);
    } else if (code === RATE_BASE) {
      dollars = addExact(dollars, amount);
    } else {
      const snapshot = rates(code);
      if (snapshot) dollars = addExact(dollars, getReciprocal(snapshot).times(amount));
    }
  }
  if (dollars.isZero()) return native;
  if (currency === RATE_BASE) return addExact(native, dollars);
  const target = rates(currency);
  return target ? addExact(native, dollars.times(getParsedRate(target))) : native;
}

/** Unrounded, or null where a rate is missing. */
export function convert(
  amount: Exact | DecimalText,
  from: string,
  to: string,
  rates: DayRates,
): Exact | null {
  return canConvert(from, to, rates) ? worthOf([[from, new Exact(amount)]], to, rates) : null;
}

/** The one rounding that a converted figure gets. */
export function roundIn(value: Exact, currency: string): Exact {
  return roundTo(value, describeCurrency(currency).roundingDecimals);
}

/** A converted figure as the API sends it: rounded, with all of the currency's decimals. */
export function figureIn(value: Exact, currency: string): DecimalText {
  return toText(roundIn(value, currency), describeCurrency(currency).roundingDecimals);
}

/** 1 `base` = `rate` `quote`. */
export type PairRate = { base: string; quote: string; rate: Exact };

/** The same rate as people say it, with the dearer currency first: 1 USD = 25,000 VND. */
export function dearerFirst(pair: PairRate): PairRate {
  if (pair.rate.gte(1)) return pair;
  return { base: pair.quote, quote: pair.base, rate: ONE.div(pair.rate) };
}

/** Keeps a rate such as 1 USD = 0.92 EUR, and turns round one that would be mostly zeros. */
export function readablePair(pair: PairRate): PairRate {
  return pair.rate.gte("0.1") ? pair : dearerFirst(pair);
}
