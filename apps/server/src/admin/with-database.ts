import { closeDatabase, type Database, openDatabase } from "@homesum/database/connection.ts";
import { applyMigrations } from "@homesum/database/migrate.ts";
import { rootCause } from "../services/log.ts";
import { adminSettingsSchema, readSettings, SettingsError } from "../settings.ts";

/** Runs a command on a migrated database, so that rates can be loaded before a server ever starts. */
export async function withDatabase<Result>(
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL } = readSettings(
    adminSettingsSchema.pick({ DATABASE_URL: true }),
    process.env,
  );
  await applyMigrations(DATABASE_URL).catch((error: Error) => {
    throw new SettingsError(`DATABASE_URL: ${rootCause(error).message}`);
  });
  const db = openDatabase(DATABASE_URL, 1);
  return work(db).finally(() => closeDatabase(db));
}
