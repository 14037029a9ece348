import { describeCurrency } from "@homesum/domain/currencies/catalogue.ts";
import { type DecimalText, Exact } from "@homesum/domain/money/decimal.ts";
import type { NewRate } from "./rate-writes.ts";

export const LARGEST_MOVE = 10;

/** Feeds have put a coin's price under a currency's code. A coin may truly move this far. */
export function isSuspectJump({ code, rate }: NewRate, stored: DecimalText): boolean {
  if (describeCurrency(code).kind === "crypto") return false;
  return Exact.max(rate, stored).gt(Exact.min(rate, stored).times(LARGEST_MOVE));
}
