import { earlierOf } from "@homesum/domain/dates/plain-date.ts";
import { toText } from "@homesum/domain/money/decimal.ts";
import { valueHistory } from "@homesum/domain/net-worth/history.ts";
import { netWorthEndpoints } from "@homesum/domain/net-worth/schemas.ts";
import { valueToday } from "@homesum/domain/net-worth/today.ts";
import { listAccounts, listFlows, sumFlows } from "../ledger.ts";
import { defineUserRoute } from "../route.ts";

function readNetWorth(scope) {
  const { book, primary, today } = scope;
  const accountsToday = listAccounts(scope).map((account) => {
    const todaysFlows = listFlows(scope, account.id).filter(({ date }) => date === today);
    return { account, change: toText(sumFlows(todaysFlows)) };
  });
  return valueToday(accountsToday, book, primary, today);
}

function readHistory(scope, { query }) {
  const ledger = { openings: [], flows: [] };
  for (const { id, currency, openingBalance, openingDate } of scope.tables.accounts.listRows()) {
    const flows = listFlows(scope, id);
    const startDate = flows.map(({ date }) => date).reduce(earlierOf, openingDate);
    ledger.openings.push({ date: startDate, currency, amount: openingBalance });
    ledger.flows.push(...flows);
  }
  return valueHistory(ledger, scope.book, scope.primary, scope.today, query);
}

export const netWorthRoutes = [
  defineUserRoute(netWorthEndpoints.today, readNetWorth),
  defineUserRoute(netWorthEndpoints.history, readHistory),
];
