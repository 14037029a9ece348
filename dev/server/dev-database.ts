import { applyMigrations } from "@homesum/database/migrate.ts";
import { rootCause } from "@homesum/server/services/log.ts";
import { createDatabase, databaseAddress } from "./local-postgres.ts";

const NO_SUCH_DATABASE = "3D000";

const WHAT_TO_DO = `Start PostgreSQL 15 or newer, and let your user create databases:
  Debian, Ubuntu:  sudo service postgresql start && sudo -u postgres createuser --createdb "$USER"
  Homebrew:        brew services start postgresql
Or name another server: DATABASE_URL=postgres://user:password@host/homesum_dev npm run dev`;

/** Creates and migrates the development database if need be, and gives its address. */
export async function prepareDevDatabase(): Promise<string> {
  const url = process.env.DATABASE_URL || databaseAddress("homesum_dev");
  try {
    await applyMigrations(url).catch(async (error: Error) => {
      if ((rootCause(error) as { code?: string }).code !== NO_SUCH_DATABASE) throw error;
      await createDatabase(decodeURIComponent(new URL(url).pathname.slice(1)));
      await applyMigrations(url);
    });
  } catch (error) {
    throw new Error(
      `PostgreSQL cannot be used: ${rootCause(error as Error).message}\n\n${WHAT_TO_DO}`,
    );
  }
  return url;
}
