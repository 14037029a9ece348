import { bigint, boolean, index, integer, pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../columns.ts";
import { owner } from "../ownership.ts";

/** Also the record that sign-in is throttled by. Addresses are keyed hashes, like the codes. */
export const signInCodes = pgTable(
  "sign_in_codes",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    emailHash: text().notNull(),
    clientHash: text().notNull(),
    codeHash: text().notNull(),
    wrongTries: integer().notNull().default(0),
    used: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("sign_in_codes_by_email").on(table.emailHash, table.createdAt),
    index("sign_in_codes_by_client").on(table.clientHash, table.createdAt),
  ],
);

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: owner(),
    createdAt: instant().notNull(),
  },
  (table) => [index("sessions_by_user").on(table.userId)],
);
