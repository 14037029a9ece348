import { valueHistory } from "@homesum/domain/net-worth/history.ts";
import type { HistoryQuery, NetWorth, NetWorthHistory } from "@homesum/domain/net-worth/schemas.ts";
import { valueToday } from "@homesum/domain/net-worth/today.ts";
import type { Scope } from "../../scope.ts";
import { readAccountsToday } from "../accounts/balances.ts";
import { loadRateBook } from "../rates/stored-rates.ts";
import { readLedger } from "./ledger.ts";

export async function readNetWorth(scope: Scope): Promise<NetWorth> {
  const held = await readAccountsToday(scope);
  const book = await loadRateBook(
    scope,
    held.map(({ account }) => account.currency),
  );
  return valueToday(held, book, scope.primary, scope.today);
}

export async function readHistory(scope: Scope, query: HistoryQuery): Promise<NetWorthHistory> {
  const ledger = await readLedger(scope, query);
  const book = await loadRateBook(
    scope,
    ledger.openings.map(({ currency }) => currency),
  );
  return valueHistory(ledger, book, scope.primary, scope.today, query);
}
