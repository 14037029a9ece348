import { ACCOUNT_KINDS } from "@homesum/domain/accounts/schemas.ts";
import { sql } from "drizzle-orm";
import { boolean, check, integer, pgEnum, pgTable, text } from "drizzle-orm/pg-core";
import { decimal, instant, plainDate } from "../columns.ts";
import { ownedColumns, ownedKey } from "../ownership.ts";

export const accountKind = pgEnum("account_kind", ACCOUNT_KINDS);

export const accounts = pgTable(
  "accounts",
  {
    ...ownedColumns(),
    name: text().notNull(),
    kind: accountKind().notNull(),
    currency: text().notNull(),
    openingBalance: decimal().notNull(),
    openingDate: plainDate().notNull(),
    /** The sum of all of its transactions, upcoming ones too. A trigger keeps it. */
    flowTotal: decimal().notNull().default(sql`0`),
    /** When its expenses were searched for subscriptions. That trigger clears it on any change. */
    searchedOn: plainDate(),
    emoji: text().notNull(),
    color: text().notNull(),
    position: integer().notNull(),
    archived: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    ownedKey(table),
    check("accounts_only_cards_open_in_debt", sql`kind = 'card' or opening_balance >= 0`),
  ],
);
