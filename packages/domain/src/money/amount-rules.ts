import { describeCurrency } from "../currencies/catalogue.ts";
import { type DecimalText, Exact } from "./decimal.ts";

/** Too many decimals are an error, never a rounding. */
export function decimalsProblem(amount: DecimalText, currency: string): string | undefined {
  const allowed = describeCurrency(currency).entryDecimals;
  if (new Exact(amount).decimalPlaces() <= allowed) return undefined;
  return `${currency} takes at most ${allowed} decimals.`;
}
