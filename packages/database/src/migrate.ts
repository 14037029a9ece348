import { fileURLToPath } from "node:url";
import { sql } from "drizzle-orm";
import { migrate } from "drizzle-orm/postgres-js/migrator";
import { closeDatabase, openDatabase } from "./connection.ts";

const migrationsFolder = fileURLToPath(new URL("../migrations", import.meta.url));

/** Safe when several servers start at once: the lock lasts until the connection closes. */
export async function applyMigrations(url: string): Promise<void> {
  const db = openDatabase(url, 1);
  try {
    await db.execute(sql`select pg_advisory_lock(hashtext('homesum migrations'))`);
    await migrate(db, { migrationsFolder });
  } finally {
    await closeDatabase(db);
  }
}
