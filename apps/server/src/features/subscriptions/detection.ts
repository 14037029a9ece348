import { definePreparedQuery } from "@homesum/database/prepared-query.ts";
import { subscriptionCandidates } from "@homesum/database/tables/subscriptions.ts";
import { transactions } from "@homesum/database/tables/transactions.ts";
import { detectionRange, detectSubscriptions } from "@homesum/domain/subscriptions/detection.ts";
import { reconcileCandidates } from "@homesum/domain/subscriptions/reconciling.ts";
import { and, between, desc, eq, isNull, sql } from "drizzle-orm";
import type { Scope } from "../../scope.ts";
import { takeAccountsToSearch } from "../accounts/search-marks.ts";
import { readCandidates } from "./candidates.ts";

const selectExpenses = definePreparedQuery("detection_expenses", (db) => {
  const { accountId, categoryId, note, amount, date, type, occurrence, sequence } = transactions;
  return db
    .select({ accountId, categoryId, note, amount, date })
    .from(transactions)
    .where(
      and(
        eq(transactions.userId, sql.placeholder("userId")),
        sql`${accountId} = any(${sql.placeholder("accountIds")}::uuid[])`,
        between(date, sql.placeholder("from"), sql.placeholder("to")),
        eq(type, "expense"),
        isNull(occurrence),
      ),
    )
    .orderBy(desc(date), desc(sequence));
});

const deleteSuggestions = definePreparedQuery("delete_suggested_candidates", (db) => {
  const { userId, accountId, state } = subscriptionCandidates;
  return db
    .delete(subscriptionCandidates)
    .where(
      and(
        eq(userId, sql.placeholder("userId")),
        sql`${accountId} = any(${sql.placeholder("accountIds")}::uuid[])`,
        eq(state, "suggested"),
      ),
    );
});

/** Renews the suggestions, inside `writeAs`. What the user tracked or dismissed stays. */
export async function suggestSubscriptions(scope: Scope): Promise<void> {
  const { db, userId, today } = scope;
  const accountIds = await takeAccountsToSearch(scope);
  if (accountIds.length === 0) return;
  const expenses = await selectExpenses(db, { userId, accountIds, ...detectionRange(today) });
  const findings = detectSubscriptions(expenses, today);
  const suggestions = reconcileCandidates(findings, await readCandidates(scope));

  const state = "suggested" as const;
  await deleteSuggestions(db, { userId, accountIds });
  if (suggestions.length === 0) return;
  await db
    .insert(subscriptionCandidates)
    .values(suggestions.map((suggestion) => ({ ...suggestion, userId, state })));
}
