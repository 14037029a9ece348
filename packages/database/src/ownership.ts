import { type SQL, sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  type ForeignKeyBuilder,
  foreignKey,
  type PrimaryKeyBuilder,
  primaryKey,
  uuid,
} from "drizzle-orm/pg-core";
import { profiles } from "./tables/profiles.ts";

type Owned = { userId: AnyPgColumn; id: AnyPgColumn };

export const owner = () =>
  uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: "cascade" });

export const ownedColumns = () => ({ userId: owner(), id: uuid().notNull().defaultRandom() });

export function ownedKey(table: Owned): PrimaryKeyBuilder {
  return primaryKey({ columns: [table.userId, table.id] });
}

/** Carries `user_id`, so that a row cannot point at another user's. It goes when its target goes. */
export function ownedReference(
  name: string,
  userId: AnyPgColumn,
  column: AnyPgColumn,
  target: Owned,
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [userId, column],
    foreignColumns: [target.userId, target.id],
  }).onDelete("cascade");
}

/** The condition for one row of one user. */
export function ownRow(table: Owned, userId: string, id: string): SQL {
  return sql`${table.userId} = ${userId} and ${table.id} = ${id}`;
}
