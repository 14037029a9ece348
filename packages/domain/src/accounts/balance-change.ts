import { Exact } from "../money/decimal.ts";
import type { Entry } from "../transactions/schemas.ts";

/** The signed amount that `entry` adds to the balance of `accountId`, in that account's currency. */
export function getBalanceChange(entry: Entry, accountId: string): Exact {
  if (entry.toAccountId === accountId && entry.toAmount) return new Exact(entry.toAmount);
  const amount = new Exact(entry.amount);
  return entry.type === "expense" || entry.type === "transfer" ? amount.neg() : amount;
}
