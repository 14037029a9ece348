import { parseOrRefuse, refuseProblems } from "../api/refusal.ts";
import { writeAmount } from "../money/format.ts";
import { readTypedAmount } from "../money/typed-amount.ts";
import { convert, type DayRates, roundIn } from "../rates/conversion.ts";
import type { EntryInput, EntryInputContext } from "./entry-input.ts";
import { accountOf, findEntryProblems, isReported, withImpliedAmount } from "./rules.ts";
import { type Entry, entryDraftSchema } from "./schemas.ts";

/** Returns the destination's currency if `input` is a cross-currency transfer, and otherwise null. */
export function getReceivedCurrency(input: EntryInput, context: EntryInputContext): string | null {
  if (input.type !== "transfer" || !input.toAccountId) return null;
  const { currency } = accountOf(input.toAccountId, context);
  return currency === accountOf(input.accountId, context).currency ? null : currency;
}

/** Returns `input.toAmount`, or while that is null, the amount converted at `context.liveRates`. */
export function getReceivedText(input: EntryInput, context: EntryInputContext): string {
  if (input.toAmount !== null) return input.toAmount;
  return context.liveRates ? formatMarketAmount(input, context, context.liveRates) : "";
}

/** Returns `input.amount` converted to the received currency at `rates`, or "" if it cannot be. */
export function formatMarketAmount(
  input: EntryInput,
  context: EntryInputContext,
  rates: DayRates,
): string {
  const { marks } = context;
  const { currency } = accountOf(input.accountId, context);
  const receivedCurrency = getReceivedCurrency(input, context);
  const amount = readTypedAmount(input.amount, marks, currency);
  if (!amount || !receivedCurrency) return "";

  const converted = convert(amount, currency, receivedCurrency, rates);
  const received = converted && roundIn(converted, receivedCurrency);
  return received?.gt(0) ? writeAmount(received, receivedCurrency, marks) : "";
}

/** Drops the fields that do not apply to `input.type`. Throws a `Refusal` keyed by field name. */
export function parseEntryInput(input: EntryInput, context: EntryInputContext): Entry {
  const { type, accountId, toAccountId, categoryId, note, customRateBase, customRateQuote } = input;
  // The schema rejects an empty string with its message for an invalid number.
  const parseNumber = (text: string, currency: string): string | null =>
    text.trim() ? (readTypedAmount(text, context.marks, currency) ?? "") : null;

  const amount = parseNumber(input.amount, accountOf(accountId, context).currency) ?? "0";
  if (amount.startsWith("-")) refuseProblems({ amount: "Enter the amount without a minus sign." });
  const receivedCurrency = getReceivedCurrency(input, context);
  const customRate = customRateQuote && parseNumber(input.customRate, customRateQuote);

  const entry = parseOrRefuse(entryDraftSchema, {
    type,
    accountId,
    categoryId,
    note,
    amount: input.isDecrease ? `-${amount}` : amount,
    toAccountId: type === "transfer" ? toAccountId : null,
    toAmount: receivedCurrency && parseNumber(getReceivedText(input, context), receivedCurrency),
    ...(isReported(type) && customRate !== null && { customRate, customRateBase, customRateQuote }),
  });
  refuseProblems(findEntryProblems(withImpliedAmount(entry, context), context, context.stored));
  return entry;
}
