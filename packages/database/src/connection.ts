import type { PgDatabase } from "drizzle-orm/pg-core";
import {
  drizzle,
  type PostgresJsDatabase,
  type PostgresJsQueryResultHKT,
} from "drizzle-orm/postgres-js";
import postgres, { type Sql } from "postgres";

export type Database = PostgresJsDatabase & { $client: Sql };

/** The pool, or a transaction on it. */
export type Queryable = PgDatabase<PostgresJsQueryResultHKT>;

export function openDatabase(url: string, connections = 10): Database {
  const client = postgres(url, {
    max: connections,
    connect_timeout: 5,
    // Seconds between reconnection attempts. The default grows to 20, which prolongs a short outage.
    backoff: 0.5,
    onnotice: () => {},
    // Dates travel as text, so their spelling must not follow the server's locale.
    connection: { DateStyle: "ISO", TimeZone: "UTC" },
  });
  return drizzle(client, { casing: "snake_case" });
}

export function closeDatabase(db: Database): Promise<void> {
  return db.$client.end({ timeout: 5 });
}

/** The row of a statement that always returns one. */
export function onlyRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("The statement returned no row.");
  return row;
}
