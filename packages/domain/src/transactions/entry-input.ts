import { type DecimalText, Exact, signOf } from "../money/decimal.ts";
import { type NumberMarks, writeForEditing } from "../money/format.ts";
import type { DayRates } from "../rates/conversion.ts";
import { accountOf, type EntryContext } from "./rules.ts";
import type { Entry } from "./schemas.ts";

/** The state of an entry's form fields. Amounts and the rate are text, as typed. */
export type EntryInput = Omit<Entry, "amount" | "toAmount" | "customRate"> & {
  amount: string;
  /** Null until the user edits it. A new transfer is prefilled while it is null. */
  toAmount: string | null;
  customRate: string;
  /** The sign of an adjustment. It is separate because the decimal keypad has no minus key. */
  isDecrease: boolean;
};

export type EntryInputContext = EntryContext & {
  marks: NumberMarks;
  /** The entry being edited. Undefined for a new one. */
  stored?: Entry;
  /** Prefills the received amount. */
  liveRates?: DayRates;
};

export const NO_CUSTOM_RATE_INPUT = { customRate: "", customRateBase: null, customRateQuote: null };

export type EntryPreset = Pick<Entry, "type" | "accountId" | "toAccountId">;

export function createEntryInput(preset: EntryPreset): EntryInput {
  const blankFields = { amount: "", toAmount: null, categoryId: null, note: "", isDecrease: false };
  return { ...preset, ...blankFields, ...NO_CUSTOM_RATE_INPUT };
}

export function formatEntryInput(entry: Entry, context: EntryInputContext): EntryInput {
  const { type, accountId, toAccountId, categoryId, note, customRateBase, customRateQuote } = entry;
  const { marks } = context;
  const formatAmount = (amount: DecimalText, id: string): string =>
    writeForEditing(new Exact(amount).abs(), marks, accountOf(id, context).currency);
  return {
    type,
    accountId,
    toAccountId,
    categoryId,
    note,
    customRateBase,
    customRateQuote,
    amount: formatAmount(entry.amount, accountId),
    toAmount: entry.toAmount && toAccountId && formatAmount(entry.toAmount, toAccountId),
    customRate: entry.customRate ? writeForEditing(entry.customRate, marks) : "",
    isDecrease: signOf(entry.amount) < 0,
  };
}

/** Applies a new type or account, and resets the fields that it invalidates. */
export function applySelection(
  input: EntryInput,
  selection: Partial<EntryPreset>,
  context: EntryInputContext,
): EntryInput {
  const stored = context.stored && formatEntryInput(context.stored, context);
  const getCurrency = (id: string | null): string | null => id && accountOf(id, context).currency;
  const next = { ...input, ...selection };

  if (next.type !== input.type) {
    next.categoryId = next.type === stored?.type ? stored.categoryId : null;
  }
  // Selecting the destination as the source reverses the transfer.
  if (next.accountId === next.toAccountId) next.toAccountId = input.accountId;

  if (getCurrency(next.accountId) !== getCurrency(input.accountId)) {
    const isStoredCurrency =
      stored && getCurrency(next.accountId) === getCurrency(stored.accountId);
    const { customRate, customRateBase, customRateQuote } = isStoredCurrency
      ? stored
      : NO_CUSTOM_RATE_INPUT;
    Object.assign(next, { customRate, customRateBase, customRateQuote });
    // A stored 50 USD must not become 50 VND. In a new entry the digits precede the account.
    if (stored) next.amount = isStoredCurrency ? stored.amount : "";
  }
  if (getCurrency(next.toAccountId) !== getCurrency(input.toAccountId)) {
    next.toAmount = null;
    if (stored?.toAmount) {
      const isStoredCurrency = getCurrency(next.toAccountId) === getCurrency(stored.toAccountId);
      next.toAmount = isStoredCurrency ? stored.toAmount : "";
    }
  }
  return next;
}
