import { definePreparedQuery } from "@homesum/database/prepared-query.ts";
import { accounts } from "@homesum/database/tables/accounts.ts";
import { flows } from "@homesum/database/tables/transactions.ts";
import type { Account } from "@homesum/domain/accounts/schemas.ts";
import { orNotFound } from "@homesum/domain/api/refusal.ts";
import type { DecimalText } from "@homesum/domain/money/decimal.ts";
import type { AccountToday } from "@homesum/domain/net-worth/today.ts";
import { and, eq, getTableColumns, gte, sql } from "drizzle-orm";
import type { Scope } from "../../scope.ts";

const { flowTotal, position, searchedOn, ...shownColumns } = getTableColumns(accounts);

/** Subtracts upcoming flows from `flow_total`, so no transaction before `today` is read. */
const selectAccountsToday = definePreparedQuery("accounts_today", (db) => {
  const userId = sql.placeholder("userId");
  const today = sql.placeholder("today");
  const recent = db
    .select({
      accountId: flows.accountId,
      today: sql`sum(${flows.amount}) filter (where ${flows.date} = ${today})`.as("today"),
      upcoming: sql`sum(${flows.amount}) filter (where ${flows.date} > ${today})`.as("upcoming"),
    })
    .from(flows)
    .where(and(eq(flows.userId, userId), gte(flows.date, today)))
    .groupBy(flows.accountId)
    .as("recent");
  return db
    .select({
      ...shownColumns,
      balance: sql<DecimalText>`trim_scale(${accounts.openingBalance} + ${flowTotal} - coalesce(${recent.upcoming}, 0))`,
      change: sql<DecimalText>`trim_scale(coalesce(${recent.today}, 0))`,
    })
    .from(accounts)
    .leftJoin(recent, eq(recent.accountId, accounts.id))
    .where(eq(accounts.userId, userId))
    .orderBy(position);
});

export async function readAccountsToday({ db, userId, today }: Scope): Promise<AccountToday[]> {
  const rows = await selectAccountsToday(db, { userId, today });
  return rows.map(({ change, createdAt, ...account }) => ({
    account: { ...account, createdAt: createdAt.toISOString() },
    change,
  }));
}

/** In the user's order, archived ones included. */
export async function listAccounts(scope: Scope): Promise<Account[]> {
  return (await readAccountsToday(scope)).map(({ account }) => account);
}

export async function readAccount(scope: Scope, id: string): Promise<Account> {
  const all = await listAccounts(scope);
  return orNotFound(
    all.find((account) => account.id === id),
    "account",
  );
}
