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

async function hasDatabase(sql: Sql, name: string): Promise<boolean> {
  const rows = await sql`select 1 from pg_database where datname = ${name}`;
  return rows.length > 0;
}

/** Does nothing if the database `name` exists. */
export function createDatabase(name: string, template = "template0"): Promise<void> {
  return onServer(async (sql) => {
    if (await hasDatabase(sql, name)) return;
    await sql`create database ${sql(name)} template ${sql(template)} encoding 'UTF8'`;
  });
}

/** Avoids `with (force)`, which fails for a non-superuser while autovacuum is connected. */
export function dropDatabase(name: string): Promise<void> {
  return onServer(async (sql) => {
    if (!(await hasDatabase(sql, name))) return;
    await sql`alter database ${sql(name)} allow_connections false`;
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = ${name} and usename = current_user`;
    await sql`drop database ${sql(name)}`;
  });
}
