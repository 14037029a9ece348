import { IDENTITY_PROVIDERS } from "@homesum/domain/sign-in/schemas.ts";
import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../columns.ts";
import { owner } from "../ownership.ts";
import { profiles } from "./profiles.ts";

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

export const identityProvider = pgEnum("identity_provider", IDENTITY_PROVIDERS);

export const identities = pgTable(
  "identities",
  {
    provider: identityProvider().notNull(),
    subject: text().notNull(),
    userId: owner(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index("identities_by_user").on(table.userId),
  ],
);

/** Apple's refresh tokens, kept only to be revoked. */
export const appleTokens = pgTable(
  "apple_tokens",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the profile is deleted, which makes the token due. */
    userId: uuid().references(() => profiles.id, { onDelete: "set null" }),
    encryptedToken: text().notNull(),
    failedTries: integer().notNull().default(0),
  },
  (table) => [index("apple_tokens_by_user").on(table.userId)],
);
