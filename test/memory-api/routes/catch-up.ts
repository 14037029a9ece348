import { catchUpEndpoint } from "@homesum/domain/catch-up/schemas.ts";
import { rankingEndpoints } from "@homesum/domain/ranking/schemas.ts";
import { rankedRange, scoreUses } from "@homesum/domain/ranking/scores.ts";
import { planPostings } from "@homesum/domain/schedules/posting.ts";
import { detectionRange, detectSubscriptions } from "@homesum/domain/subscriptions/detection.ts";
import { reconcileCandidates } from "@homesum/domain/subscriptions/reconciling.ts";
import { getCurrency, insertTransaction, listTransactions } from "../ledger.ts";
import { defineUserRoute } from "../route.ts";
import { getRuleContext } from "../scope.ts";

/** The transactions in `range` that no schedule posted. */
function listManualTransactions(scope, range) {
  return listTransactions(scope, range).filter(({ occurrence }) => !occurrence);
}

function updateCandidates(scope) {
  const { candidates } = scope.tables;
  const transactions = listManualTransactions(scope, detectionRange(scope.today));
  const expenses = transactions.filter(({ type }) => type === "expense");
  const findings = detectSubscriptions(expenses, scope.today);
  const suggestions = reconcileCandidates(findings, candidates.listRows());
  candidates.deleteWhere(({ state }) => state === "suggested");
  for (const suggestion of suggestions) candidates.saveRow({ ...suggestion, state: "suggested" });
}

function updateUsageStats(scope) {
  const { user, userId, today } = scope;
  if (user.usageStats.some(({ computedOn }) => computedOn >= today)) return;
  const uses = listManualTransactions(scope, rankedRange(today)).map((row) => ({
    ...row,
    count: 1,
    currency: getCurrency(scope, row.accountId),
    toCurrency: row.toAccountId && getCurrency(scope, row.toAccountId),
  }));
  user.usageStats = scoreUses(uses, userId, today).sort(
    (a, b) => Number(b.score) - Number(a.score),
  );
}

function runCatchUp(scope) {
  const { postings, advanced, more } = planPostings(getRuleContext(scope));
  for (const posting of postings) insertTransaction(scope, posting);
  for (const schedule of advanced) scope.tables.schedules.saveRow(schedule);
  updateCandidates(scope);
  updateUsageStats(scope);
  return { posted: postings.length, more };
}

export const catchUpRoutes = [
  defineUserRoute(catchUpEndpoint, runCatchUp),
  defineUserRoute(rankingEndpoints.list, ({ user }) => ({ items: user.usageStats })),
];
