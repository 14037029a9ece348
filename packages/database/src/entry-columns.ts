import type { TransactionType } from "@homesum/domain/transactions/schemas.ts";
import { type SQL, sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  check,
  type PgTableExtraConfigValue,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { decimal } from "./columns.ts";
import { ownedReference } from "./ownership.ts";
import { accounts } from "./tables/accounts.ts";

type EntryTable = Record<"userId" | "accountId" | "toAccountId", AnyPgColumn>;

/** What a transaction and a schedule's template have in common. */
export const entryColumns = () => ({
  type: text().$type<TransactionType>().notNull(),
  accountId: uuid().notNull(),
  amount: decimal().notNull(),
  toAccountId: uuid(),
  toAmount: decimal(),
  /** Its foreign key is in a migration of its own: Drizzle cannot set one column of two to null. */
  categoryId: uuid(),
  note: text().notNull(),
  customRate: decimal(),
  customRateBase: text(),
  customRateQuote: text(),
});

export function entryConstraints(name: string, table: EntryTable): PgTableExtraConfigValue[] {
  return [
    ownedReference(`${name}_account`, table.userId, table.accountId, accounts),
    ownedReference(`${name}_to_account`, table.userId, table.toAccountId, accounts),
    check(`${name}_type`, sql`type in ('income', 'expense', 'transfer', 'adjustment')`),
    check(
      `${name}_amounts`,
      sql`(amount > 0 or type = 'adjustment' and amount < 0) and to_amount > 0`,
    ),
    check(
      `${name}_transfer_shape`,
      sql`case when type = 'transfer' then to_account_id is not null and to_account_id <> account_id else num_nonnulls(to_account_id, to_amount) = 0 end`,
    ),
    check(
      `${name}_custom_rate`,
      sql`custom_rate > 0 and num_nonnulls(custom_rate, custom_rate_base, custom_rate_quote) in (0, 3)`,
    ),
  ];
}

/** The condition for a user's rows that take from an account or pay into it. */
export function touchesAccount(table: EntryTable, userId: string, id: string): SQL {
  return sql`${table.userId} = ${userId} and (${table.accountId} = ${id} or ${table.toAccountId} = ${id})`;
}
