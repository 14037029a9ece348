import { refuseIfArchived } from "../accounts/rules.ts";
import type { Account } from "../accounts/schemas.ts";
import { conflict, refuseProblems } from "../api/refusal.ts";
import { decimalsProblem } from "../money/amount-rules.ts";
import type { Goal, GoalChanges, GoalTerms } from "./schemas.ts";

/** `account` is the one that the terms name, and `all` are its owner's goals. */
export function refuseNewGoal(
  { target }: GoalTerms,
  account: Account,
  all: readonly GoalTerms[],
): void {
  refuseProblems({ target: decimalsProblem(target, account.currency) });
  refuseAsHolder(account, all);
}

/** `account` is the one that the goal has after the changes. */
export function refuseGoalChanges(
  stored: Goal,
  { target }: GoalChanges,
  account: Account,
  all: readonly GoalTerms[],
): void {
  const { currency } = account;
  if (target) refuseProblems({ target: decimalsProblem(target, currency) });
  // A target of 5,000 USD must never turn into 5,000 VND.
  if (!target && currency !== stored.account.currency) {
    refuseProblems({ target: `Enter the target again, in ${currency}.` });
  }
  if (account.id !== stored.accountId) refuseAsHolder(account, all);
}

function refuseAsHolder(account: Account, all: readonly GoalTerms[]): void {
  refuseIfArchived(account);
  if (all.some((goal) => goal.accountId === account.id)) {
    throw conflict(
      "goal_exists",
      `${account.name} has a goal already. Choose another account.`,
      "accountId",
    );
  }
}
