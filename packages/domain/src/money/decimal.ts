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
  const text = decimals === undefined ? value.toFixed() : value.toDP(decimals).toFixed(decimals);
  return text as DecimalText;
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
