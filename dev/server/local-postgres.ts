import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import postgres, { type Sql } from "postgres";

const LINUX_SOCKETS = "/var/run/postgresql";

/** The address of a database on the server that `DATABASE_URL` names, or else on the local one. */
export function databaseAddress(name: string): string {
  if (!process.env.DATABASE_URL) {
    // Linux packages let a local user in without a password only through the socket.
    process.env.PGHOST ??= existsSync(LINUX_SOCKETS) ? LINUX_SOCKETS : "localhost";
    process.env.PGUSER ??= userInfo().username;
  }
  const url = new URL(process.env.DATABASE_URL || "postgres:///");
  url.pathname = `/${name}`;
  return url.href;
}

async function onServer(work: (sql: Sql) => Promise<unknown>): Promise<void> {
  const sql = postgres(databaseAddress("postgres"), {
    max: 1,
    connect_timeout: 5,
    onnotice: () => {},
  });
  await work(sql).finally(() => sql.end());
}

/** Does nothing if the database is there. */
export function createDatabase(name: string, template = "template0"): Promise<void> {
  return onServer(async (sql) => {
    const [existing] = await sql`select 1 from pg_database where datname = ${name}`;
    if (!existing)
      await sql`create database ${sql(name)} template ${sql(template)} encoding 'UTF8'`;
  });
}

export function dropDatabase(name: string): Promise<void> {
  return onServer((sql) => sql`drop database if exists ${sql(name)} with (force)`);
}
