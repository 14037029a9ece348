import { conflict, type FieldProblems } from "../api/refusal.ts";
import type { PlainDate } from "../dates/plain-date.ts";
import { decimalsProblem } from "../money/amount-rules.ts";
import { type DecimalText, Exact, signOf, toText } from "../money/decimal.ts";
import type {
  Account,
  AccountChanges,
  AccountDraft,
  AccountKind,
  AccountUsage,
} from "./schemas.ts";

export function accountProblems(account: AccountDraft, today: PlainDate): FieldProblems {
  const { kind, currency, openingBalance, openingDate = today } = account;
  const mustNotOwe = kind !== "card" && signOf(openingBalance) < 0;
  return {
    openingBalance: mustNotOwe
      ? "Only a card can open below zero."
      : decimalsProblem(openingBalance, currency),
    openingDate: openingDate > today ? "Choose today or an earlier day." : undefined,
  };
}

/** Converts between a card's balance and its amount owed. Other kinds keep `amount` unchanged. */
export function negateIfCard(kind: AccountKind, amount: DecimalText): DecimalText {
  return kind === "card" ? toText(new Exact(amount).neg()) : amount;
}

export function isCurrencyLocked(usage: AccountUsage): boolean {
  return usage.transactions + usage.schedules + usage.goals > 0;
}

export function canArchive(balance: Exact, usage: AccountUsage): boolean {
  return balance.isZero() && usage.upcoming === 0;
}

export function refuseIfArchived(account: Pick<Account, "name" | "archived">): void {
  if (!account.archived) return;
  throw conflict("account_archived", `${account.name} is archived. Restore it first.`);
}

/** Refuses changes that would relabel money, or hide some in the archive. */
export function refuseAccountConflicts(
  stored: Account,
  changes: AccountChanges,
  usage: AccountUsage,
): void {
  const next = { ...stored, ...changes };
  if (next.currency !== stored.currency && isCurrencyLocked(usage)) {
    throw conflict(
      "currency_locked",
      "The currency cannot change once an account has a transaction, a schedule or a goal.",
      "currency",
    );
  }
  const balance = new Exact(stored.balance).minus(stored.openingBalance).plus(next.openingBalance);
  if (next.archived && !canArchive(balance, usage)) {
    throw conflict(
      "account_not_empty",
      "Only an account at zero, with nothing upcoming, can be archived.",
    );
  }
}
