import { describeCurrency } from "../currencies/catalogue.ts";
import { type DecimalText, Exact } from "./decimal.ts";

/** A region's separators. Figures are built from digits, since Hermes' `Intl` goes through doubles. */
export type NumberMarks = { decimal: string; group: string };

export type AmountStyle = {
  /** Puts a plus before a gain. */
  signed?: boolean;
  /** Cuts crypto to 8 decimals, though never to zero. */
  short?: boolean;
};

const SHORT_DECIMALS = 8;
const RATE_DIGITS = 5;

/** Formats `amount` as `1,234.50`, without the currency code. */
export function writeAmount(
  amount: Exact | DecimalText,
  currency: string,
  marks: NumberMarks,
  style: AmountStyle = {},
): string {
  const { kind, roundingDecimals, entryDecimals } = describeCurrency(currency);
  const value = new Exact(amount);
  if (kind !== "crypto") {
    const decimals = value.decimalPlaces() > roundingDecimals ? entryDecimals : roundingDecimals;
    return formatNumber(value, decimals, marks, style.signed);
  }
  const shortened = value.toDecimalPlaces(SHORT_DECIMALS);
  const shown = style.short && !shortened.isZero() ? shortened : value;
  return formatNumber(shown, shown.decimalPlaces(), marks, style.signed);
}

/** A rate to five significant digits, and never fewer than its whole part: `0.92`, `25,400`. */
export function writeRate(rate: Exact | DecimalText, marks: NumberMarks): string {
  const value = new Exact(rate);
  return formatNumber(value, getRateDecimals(value), marks);
}

/** Formats an old and a new rate with the same number of decimals, so that they are comparable. */
export function formatRateChange(
  from: Exact,
  to: Exact,
  marks: NumberMarks,
): { from: string; to: string } {
  const decimals = Math.max(getRateDecimals(from), getRateDecimals(to));
  return { from: formatNumber(from, decimals, marks), to: formatNumber(to, decimals, marks) };
}

function getRateDecimals(rate: Exact): number {
  const rounded = rate.toSignificantDigits(Math.max(RATE_DIGITS, rate.e + 1));
  return Math.max(rounded.decimalPlaces(), rounded.lt(10) ? 4 : 0);
}

export function writePercent(
  percent: Exact,
  marks: NumberMarks,
  decimals = 2,
  signed = true,
): string {
  return `${formatNumber(percent, decimals, marks, signed)}%`;
}

/**
 * Formats the initial text of an input, padded to the minor unit of `currency` if given. It has no
 * group marks, because deleting a digit would turn one into a decimal mark.
 */
export function writeForEditing(
  amount: Exact | DecimalText,
  marks: NumberMarks,
  currency?: string,
): string {
  if (currency) return writeAmount(amount, currency, { ...marks, group: "" });
  return new Exact(amount).toFixed().replace(".", marks.decimal);
}

/** Formats `value` with group separators and exactly `decimals` fraction digits. */
export function formatNumber(
  value: Exact,
  decimals: number,
  marks: NumberMarks,
  signed = false,
): string {
  const rounded = value.toDecimalPlaces(decimals);
  const [whole = "", fraction] = rounded.abs().toFixed(decimals).split(".");
  const plus = signed && rounded.gt(0) ? "+" : "";
  const sign = rounded.lt(0) ? "−" : plus;
  const groupedWhole = whole.replace(/\B(?=(\d{3})+$)/g, marks.group);
  return sign + groupedWhole + (fraction ? marks.decimal + fraction : "");
}
