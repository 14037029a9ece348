import { Decimal } from "decimal.js";
import type { z } from "zod";

/** A private clone: the default of 20 digits would cut an 18-decimal balance short. */
export const Exact = Decimal.clone({ precision: 80, rounding: Decimal.ROUND_HALF_UP });
export type Exact = Decimal;

/** An amount or a rate as it is sent and stored: digits, with an optional `-` and `.`. */
export type DecimalText = string & z.$brand<"DecimalText">;

export const ZERO = new Exact(0);
export const ONE = new Exact(1);

/** Digits past this place are the noise of a division, and could tip an exact half downwards. */
const TRUSTED_DECIMALS = 30;

export function dropGuardDigits(value: Exact): Exact {
  return value.toDecimalPlaces(TRUSTED_DECIMALS);
}

/** Rounds half away from zero. */
export function roundTo(value: Exact, decimals: number): Exact {
  return dropGuardDigits(value).toDecimalPlaces(decimals);
}

/** Without `decimals`, writes every digit and no trailing zero. Never writes a negative zero. */
export function toText(value: Exact, decimals?: number): DecimalText {
  if (decimals === undefined) return value.toFixed() as DecimalText;
  // `toFixed(decimals)` would copy and round a value that is usually rounded already.
  const rounded = value.decimalPlaces() > decimals ? value.toDecimalPlaces(decimals) : value;
  const point = decimals > 0 && rounded.isInteger() ? "." : "";
  const padding = "0".repeat(decimals - rounded.decimalPlaces());
  return (rounded.toFixed() + point + padding) as DecimalText;
}

/** `a.plus(b)`, without the allocation when either is zero. For loops over thousands of days. */
export function addExact(a: Exact, b: Exact): Exact {
  if (a.isZero()) return b;
  return b.isZero() ? a : a.plus(b);
}

/** `a.minus(b)`, without the allocation when both are the same object. */
export function subtractExact(a: Exact, b: Exact): Exact {
  return a === b ? ZERO : a.minus(b);
}

export function sumOf(values: Iterable<Exact | DecimalText>): Exact {
  let total = ZERO;
  for (const value of values) total = total.plus(value);
  return total;
}

export function signOf(value: Exact | DecimalText): number {
  return ZERO.eq(value) ? 0 : new Exact(value).s;
}

/** The change in percent of where it began. A shrinking debt is a gain; from zero there is none. */
export function percentChange(
  from: Exact | DecimalText,
  change: Exact | DecimalText,
): Exact | null {
  const base = new Exact(from).abs();
  return base.isZero() ? null : new Exact(change).times(100).div(base);
}
