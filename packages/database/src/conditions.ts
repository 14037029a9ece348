import { type Column, type SQL, sql } from "drizzle-orm";

/** Sends the ids as one array, so that their number is not bound by PostgreSQL's 65,535 parameters. */
export function isAnyOf(column: Column, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}
