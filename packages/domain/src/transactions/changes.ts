import { refuseProblems } from "../api/refusal.ts";
import { accountOf, type EntryContext, isReported, settleEntry } from "./rules.ts";
import type { Entry } from "./schemas.ts";

const NO_CUSTOM_RATE = { customRate: null, customRateBase: null, customRateQuote: null };

/** A stored entry with the named fields changed, less what the changes leave without a meaning. */
export function changeEntry<Stored extends Entry>(
  stored: Stored,
  changes: Partial<Entry>,
  context: EntryContext,
): Stored {
  const { type, accountId, toAccountId } = { ...stored, ...changes };
  const currencyOf = (id: string | null): string | null => id && accountOf(id, context).currency;
  const was = { from: currencyOf(stored.accountId), to: currencyOf(stored.toAccountId) };
  const from = currencyOf(accountId);
  const to = type === "transfer" ? currencyOf(toAccountId) : null;

  // 50 USD must never turn into 50 VND.
  const relabelsAmount = from !== was.from && changes.amount === undefined;
  refuseProblems({ amount: relabelsAmount ? `Enter the amount again, in ${from}.` : undefined });

  const losesRate = changes.customRate === null || !isReported(type) || from !== was.from;
  const entry = {
    ...stored,
    ...(type !== stored.type && { categoryId: null }),
    ...(type !== "transfer" && { toAccountId: null }),
    ...((to !== was.to || to === from) && { toAmount: null }),
    ...(losesRate && NO_CUSTOM_RATE),
    ...changes,
  };
  return settleEntry(entry, context, stored);
}
