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

/** `fraction` includes its decimal mark. */
export type WrittenNumber = { sign: "" | "+" | "−"; whole: string; fraction: string };

const SHORT_DECIMALS = 8;
const RATE_DIGITS = 5;

export function splitAmount(
  amount: Exact | DecimalText,
  currency: string,
  marks: NumberMarks,
  style: AmountStyle = {},
): WrittenNumber {
  const { kind, roundingDecimals, entryDecimals } = describeCurrency(currency);
  const value = new Exact(amount);
  if (kind !== "crypto") {
    const decimals = value.decimalPlaces() > roundingDecimals ? entryDecimals : roundingDecimals;
    return splitNumber(value, decimals, marks, style.signed);
  }
  const shortened = value.toDecimalPlaces(SHORT_DECIMALS);
  const shown = style.short && !shortened.isZero() ? shortened : value;
  return splitNumber(shown, shown.decimalPlaces(), marks, style.signed);
}

/** `1,234.50`, without the currency's code. */
export function writeAmount(...given: Parameters<typeof splitAmount>): string {
  return join(splitAmount(...given));
}

/** A rate to five significant digits, and never fewer than its whole part: `0.92`, `25,400`. */
export function writeRate(rate: Exact | DecimalText, marks: NumberMarks): string {
  const value = new Exact(rate);
  const shown = value.toSignificantDigits(Math.max(RATE_DIGITS, value.e + 1));
  const decimals = Math.max(shown.decimalPlaces(), shown.lt(10) ? 4 : 0);
  return join(splitNumber(shown, decimals, marks));
}

export function writePercent(
  percent: Exact,
  marks: NumberMarks,
  decimals = 2,
  signed = true,
): string {
  return `${join(splitNumber(percent, decimals, marks, signed))}%`;
}

/** Formats `value` with group separators and exactly `decimals` fraction digits. */
export function formatNumber(value: Exact, decimals: number, marks: NumberMarks): string {
  return join(splitNumber(value, decimals, marks));
}

/** Every digit with no grouping, as a field starts out when an amount is edited. */
export function writeForEditing(amount: Exact | DecimalText, marks: NumberMarks): string {
  return new Exact(amount).toFixed().replace(".", marks.decimal);
}

function splitNumber(
  value: Exact,
  decimals: number,
  marks: NumberMarks,
  signed = false,
): WrittenNumber {
  const rounded = value.toDecimalPlaces(decimals);
  const [whole = "", fraction] = rounded.abs().toFixed(decimals).split(".");
  const plus = signed && rounded.gt(0) ? "+" : "";
  return {
    sign: rounded.lt(0) ? "−" : plus,
    whole: whole.replace(/\B(?=(\d{3})+$)/g, marks.group),
    fraction: fraction ? marks.decimal + fraction : "",
  };
}

function join({ sign, whole, fraction }: WrittenNumber): string {
  return sign + whole + fraction;
}
