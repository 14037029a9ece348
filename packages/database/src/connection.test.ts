import { cloneDatabase } from "@homesum/test/support/template-database.ts";
import { sql } from "drizzle-orm";
import { beforeEach, expect, test } from "vitest";
import { closeDatabase, openDatabase } from "./connection.ts";
import { profiles } from "./tables/profiles.ts";

let db;
beforeEach(async () => {
  const database = await cloneDatabase();
  db = openDatabase(database.url, 1);
  return () => closeDatabase(db).then(database.drop);
});
const addProfile = (on, email) => on.insert(profiles).values({ email, createdAt: new Date() });

test("a transaction that loses its connection writes nothing, and the pool recovers", async () => {
  let lost;
  const attempt = db.transaction(async (transaction) => {
    lost = transaction;
    await addProfile(lost, "before@example.com");
    await lost.execute(sql`select pg_terminate_backend(pg_backend_pid())`);
  });
  await expect(attempt).rejects.toThrow();

  await addProfile(db, "next@example.com");
  await expect(addProfile(lost, "after@example.com")).rejects.toThrow();
  expect(await db.select().from(profiles)).toMatchObject([{ email: "next@example.com" }]);
});
