import { subscriptionCandidates } from "@homesum/database/tables/subscriptions.ts";
import { transactions } from "@homesum/database/tables/transactions.ts";
import {
  detectionRange,
  detectSubscriptions,
  type Expense,
} from "@homesum/domain/subscriptions/detection.ts";
import { reconcileCandidates } from "@homesum/domain/subscriptions/reconciling.ts";
import { and, between, desc, eq, inArray, isNull } from "drizzle-orm";
import type { Scope } from "../../scope.ts";
import { takeAccountsToSearch } from "../accounts/search-marks.ts";
import { readCandidates } from "./candidates.ts";

/** Renews the suggestions, inside `writeAs`. What the user tracked or dismissed stays. */
export async function suggestSubscriptions(scope: Scope): Promise<void> {
  const { db, userId, today } = scope;
  const accountIds = await takeAccountsToSearch(scope);
  if (accountIds.length === 0) return;
  const findings = detectSubscriptions(await readExpenses(scope, accountIds), today);
  const suggestions = reconcileCandidates(findings, await readCandidates(scope));

  const state = "suggested" as const;
  await db
    .delete(subscriptionCandidates)
    .where(
      and(
        eq(subscriptionCandidates.userId, userId),
        inArray(subscriptionCandidates.accountId, accountIds),
        eq(subscriptionCandidates.state, state),
      ),
    );
  if (suggestions.length === 0) return;
  await db
    .insert(subscriptionCandidates)
    .values(suggestions.map((suggestion) => ({ ...suggestion, userId, state })));
}

function readExpenses({ db, userId, today }: Scope, accountIds: string[]): Promise<Expense[]> {
  const { from, to } = detectionRange(today);
  const { accountId, categoryId, note, amount, date, type, occurrence, sequence } = transactions;
  return db
    .select({ accountId, categoryId, note, amount, date })
    .from(transactions)
    .where(
      and(
        eq(transactions.userId, userId),
        inArray(accountId, accountIds),
        between(date, from, to),
        eq(type, "expense"),
        isNull(occurrence),
      ),
    )
    .orderBy(desc(date), desc(sequence));
}
