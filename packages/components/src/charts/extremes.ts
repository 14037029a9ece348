import { type DecimalText, Exact } from "@homesum/domain/money/decimal.ts";

/** Both results are undefined when `values` is empty. */
export function findExtremes(values: readonly DecimalText[]): {
  min: DecimalText | undefined;
  max: DecimalText | undefined;
} {
  let min: DecimalText | undefined;
  let max: DecimalText | undefined;
  for (const value of values) {
    if (min === undefined || compareDecimals(value, min) < 0) min = value;
    if (max === undefined || compareDecimals(value, max) > 0) max = value;
  }
  return { min, max };
}

/** Conversion to floating point preserves order, so only a tie needs the slower exact comparison. */
function compareDecimals(left: DecimalText, right: DecimalText): number {
  if (left === right) return 0;
  return Number(left) - Number(right) || new Exact(left).cmp(right);
}
