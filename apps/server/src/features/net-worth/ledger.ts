import { aggregateDatedAmounts, parseDatedAmounts } from "@homesum/database/dated-amounts.ts";
import { definePreparedQuery } from "@homesum/database/prepared-query.ts";
import { accounts } from "@homesum/database/tables/accounts.ts";
import { dailyFlows } from "@homesum/database/tables/daily-flows.ts";
import { transactions } from "@homesum/database/tables/transactions.ts";
import { FIRST_DATE } from "@homesum/domain/dates/plain-date.ts";
import type { DecimalText } from "@homesum/domain/money/decimal.ts";
import type { DatedAmount, Ledger } from "@homesum/domain/net-worth/history.ts";
import type { HistoryQuery } from "@homesum/domain/net-worth/schemas.ts";
import { type Column, eq, type SQL, sql } from "drizzle-orm";
import type { Scope } from "../../scope.ts";

/** One row per currency, and one statement, so that openings and flows share a snapshot. */
const selectLedger = definePreparedQuery("ledger", (db) => {
  const userId = sql.placeholder("userId");
  const from = sql.placeholder("from");
  const to = sql.placeholder("to");
  const selectFirstDate = (accountId: Column): SQL =>
    sql`(select min(date) from ${transactions} where user_id = ${userId} and ${accountId} = accounts.id)`;
  const startDate = sql`least(${accounts.openingDate},
    ${selectFirstDate(transactions.accountId)}, ${selectFirstDate(transactions.toAccountId)})`;
  const currencyFlows = sql`${dailyFlows} where user_id = ${userId} and currency = accounts.currency`;
  return db
    .select({
      currency: accounts.currency,
      openings: sql<DatedAmount[]>`json_agg(json_build_object(
        'date', ${startDate}, 'currency', ${accounts.currency}, 'amount', ${accounts.openingBalance}::text))`,
      sumThroughFrom: sql<DecimalText>`(
        select coalesce(sum(amount), 0) from ${currencyFlows} and date <= ${from})`,
      amountsAfterFrom: sql`(
        select ${aggregateDatedAmounts(dailyFlows.date, dailyFlows.amount)}
        from ${currencyFlows} and date > ${from} and date <= ${to})`.mapWith(parseDatedAmounts),
    })
    .from(accounts)
    .where(eq(accounts.userId, userId))
    .groupBy(accounts.currency);
});

export async function readLedger(
  { db, userId, today }: Scope,
  { from = FIRST_DATE, to = today }: HistoryQuery,
): Promise<Ledger> {
  const rows = await selectLedger(db, { userId, from, to });
  const flows: DatedAmount[] = [];
  for (const { currency, sumThroughFrom, amountsAfterFrom } of rows) {
    flows.push({ date: from, currency, amount: sumThroughFrom });
    for (const [date, amount] of amountsAfterFrom) flows.push({ date, currency, amount });
  }
  return { openings: rows.flatMap(({ openings }) => openings), flows };
}
