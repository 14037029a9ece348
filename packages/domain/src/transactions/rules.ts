import { refuseIfArchived } from "../accounts/rules.ts";
import type { Account } from "../accounts/schemas.ts";
import { type FieldProblems, orNotFound, refuseProblems } from "../api/refusal.ts";
import { decimalsProblem } from "../money/amount-rules.ts";
import { signOf } from "../money/decimal.ts";
import { needsPaidPlan } from "../plan/limits.ts";
import type { Entry } from "./schemas.ts";

export type EntryAccount = Pick<Account, "id" | "name" | "currency" | "archived">;

/** What an entry is checked against. The maps hold its owner's rows alone. */
export type EntryContext = {
  accounts: ReadonlyMap<string, EntryAccount>;
  categories: ReadonlyMap<string, { kind: string }>;
  primary: string;
  isPro: boolean;
  /** A schedule may leave a transfer's received amount to the rate of each occurrence. */
  pricedLater?: boolean;
};

/** The entry as it is stored, or a refusal. `stored` is what it replaces. */
export function settleEntry<Given extends Entry>(
  given: Given,
  context: EntryContext,
  stored?: Entry,
): Given {
  if (stored) refuseArchivedAccounts(stored, context);
  refuseArchivedAccounts(given, context);
  if (given.categoryId) orNotFound(context.categories.get(given.categoryId), "category");
  if (hasNewRate(given, stored) && !context.isPro) throw needsPaidPlan("customRate");

  const entry = withImpliedAmount(given, context);
  refuseProblems(findEntryProblems(entry, context, stored));
  return entry;
}

export function accountOf(id: string, { accounts }: Pick<EntryContext, "accounts">): EntryAccount {
  return orNotFound(accounts.get(id), "account");
}

export function refuseArchivedAccounts(entry: Entry, context: EntryContext): void {
  refuseIfArchived(accountOf(entry.accountId, context));
  if (entry.toAccountId) refuseIfArchived(accountOf(entry.toAccountId, context));
}

/** Within one currency, what arrives goes without saying. */
export function withImpliedAmount<Given extends Entry>(entry: Given, context: EntryContext): Given {
  if (!entry.toAccountId || entry.toAmount) return entry;
  const from = accountOf(entry.accountId, context);
  const to = accountOf(entry.toAccountId, context);
  return from.currency === to.currency ? { ...entry, toAmount: entry.amount } : entry;
}

export function findEntryProblems(
  entry: Entry,
  context: EntryContext,
  stored?: Entry,
): FieldProblems {
  const { currency } = accountOf(entry.accountId, context);
  return {
    amount: amountProblem(entry, currency),
    categoryId: categoryProblem(entry, context),
    customRate: customRateProblem(entry, currency, hasNewRate(entry, stored) && context.primary),
    ...destinationProblems(entry, currency, context),
  };
}

function amountProblem({ type, amount }: Entry, currency: string): string | undefined {
  if (type === "adjustment" && signOf(amount) === 0) return "Enter an amount other than zero.";
  if (type !== "adjustment" && signOf(amount) <= 0) return "Enter an amount above zero.";
  return decimalsProblem(amount, currency);
}

function categoryProblem({ type, categoryId }: Entry, context: EntryContext): string | undefined {
  if (!categoryId || context.categories.get(categoryId)?.kind === type) return undefined;
  return isReported(type)
    ? `Choose an ${type} category.`
    : "Only income and expenses have a category.";
}

function destinationProblems(entry: Entry, currency: string, context: EntryContext): FieldProblems {
  const { toAccountId, toAmount } = entry;
  if (entry.type !== "transfer") {
    if (toAccountId) return { toAccountId: "Only a transfer has a second account." };
    return toAmount ? { toAmount: "Only a transfer has a received amount." } : {};
  }
  if (!toAccountId) return { toAccountId: "Choose the account that receives the money." };
  if (toAccountId === entry.accountId) return { toAccountId: "Choose two different accounts." };
  if (!toAmount) return context.pricedLater ? {} : { toAmount: "Enter the amount received." };

  const to = accountOf(toAccountId, context);
  if (to.currency !== currency) return { toAmount: decimalsProblem(toAmount, to.currency) };
  return toAmount === entry.amount ? {} : { toAmount: "In one currency, both amounts are equal." };
}

/** `primary` is false for a rate that was stored before, perhaps under another primary. */
function customRateProblem(
  entry: Entry,
  currency: string,
  primary: string | false,
): string | undefined {
  const pair = [entry.customRateBase, entry.customRateQuote];
  if (!entry.customRate) return pair.some(Boolean) ? "Enter the rate for this pair." : undefined;
  if (!isReported(entry.type)) return "Only income and expenses take a custom rate.";
  if (currency === primary) return "An amount in the primary currency needs no rate.";
  if (pair.includes(currency) && (!primary || pair.includes(primary))) return undefined;
  return `Name the pair in customRateBase and customRateQuote: ${currency} and the primary currency.`;
}

function hasNewRate(entry: Entry, stored: Entry | undefined): boolean {
  const fields = ["customRate", "customRateBase", "customRateQuote"] as const;
  return entry.customRate !== null && fields.some((field) => entry[field] !== stored?.[field]);
}

/** Transfers and adjustments move balances, and stay out of income and expense. */
export function isReported(type: Entry["type"]): type is "income" | "expense" {
  return type === "income" || type === "expense";
}
