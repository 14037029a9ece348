import { accounts } from "@homesum/database/tables/accounts.ts";
import { flows, transactions } from "@homesum/database/tables/transactions.ts";
import { FIRST_DATE, type PlainDate } from "@homesum/domain/dates/plain-date.ts";
import type { DecimalText } from "@homesum/domain/money/decimal.ts";
import { type Ledger, valueHistory } from "@homesum/domain/net-worth/history.ts";
import type { HistoryQuery, NetWorth, NetWorthHistory } from "@homesum/domain/net-worth/schemas.ts";
import { valueToday } from "@homesum/domain/net-worth/today.ts";
import { and, type Column, eq, lte, type SQL, sql } from "drizzle-orm";
import type { Scope } from "../../scope.ts";
import { readAccountsToday } from "../accounts/balances.ts";
import { loadRateBook } from "../rates/stored-rates.ts";

export async function readNetWorth(scope: Scope): Promise<NetWorth> {
  const held = await readAccountsToday(scope);
  const book = await loadRateBook(
    scope,
    held.map(({ account }) => account.currency),
  );
  return valueToday(held, book, scope.primary, scope.today);
}

export async function readHistory(scope: Scope, query: HistoryQuery): Promise<NetWorthHistory> {
  const ledger = await scope.db.transaction((db) => readLedger({ ...scope, db }, query), {
    isolationLevel: "repeatable read",
  });
  const book = await loadRateBook(
    scope,
    ledger.openings.map(({ currency }) => currency),
  );
  return valueHistory(ledger, book, scope.primary, scope.today, query);
}

async function readLedger(
  { db, userId, today }: Scope,
  { from = FIRST_DATE, to = today }: HistoryQuery,
): Promise<Ledger> {
  const firstDate = (side: Column): SQL =>
    sql`(select min(date) from ${transactions} where user_id = ${userId} and ${side} = accounts.id)`;
  const openings = await db
    .select({
      date: sql<PlainDate>`least(${accounts.openingDate}, ${firstDate(transactions.accountId)}, ${firstDate(transactions.toAccountId)})`,
      currency: accounts.currency,
      amount: accounts.openingBalance,
    })
    .from(accounts)
    .where(eq(accounts.userId, userId));

  const byDay = await db
    .select({
      date: sql<PlainDate>`greatest(${flows.date}, ${from}::date)`.as("day"),
      currency: accounts.currency,
      amount: sql<DecimalText>`sum(${flows.amount})`,
    })
    .from(flows)
    .innerJoin(accounts, and(eq(accounts.userId, flows.userId), eq(accounts.id, flows.accountId)))
    .where(and(eq(flows.userId, userId), lte(flows.date, to)))
    .groupBy(sql`day`, accounts.currency);
  return { openings, flows: byDay };
}
