import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import {
  createDatabase,
  databaseAddress,
  dropDatabase,
} from "@homesum/dev/server/local-postgres.ts";
import { beforeEach, expect, test } from "vitest";
import { apiUser, httpSender } from "../support/api-user.ts";
import { fullUser } from "../support/full-user.ts";
import { startTestServer, TODAY, YESTERDAY } from "../support/test-server.ts";

const READ_PATHS = [
  "/net-worth",
  "/snapshots?group=day",
  "/reports/income-expense?group=month",
  "/transactions",
  "/goals",
  "/schedules",
  "/export?format=json",
];

let originalUser;
let restoredUser;
beforeEach(async () => {
  const originalServer = await startTestServer();
  await originalServer.setRates(YESTERDAY, { EUR: "0.9", ETH: "0.0004" });
  await originalServer.setRates(TODAY, { EUR: "0.92", ETH: "0.0003" });
  originalUser = await fullUser(originalServer);
  await originalUser.addAccount("ETH", "1.123456789012345678", { openingDate: YESTERDAY });

  const database = await dumpAndRestore(originalServer.runtime.settings.DATABASE_URL);
  const restoredServer = await startTestServer({ database });
  restoredUser = apiUser(httpSender(restoredServer.url, originalUser.token));
  return () => Promise.all([originalServer.stop(), restoredServer.stop()]);
});

/** Runs the commands of docs/server.md against `sourceUrl`, and returns the restored database. */
async function dumpAndRestore(sourceUrl) {
  const name = `homesum_test_${randomUUID().slice(-12)}`;
  const url = databaseAddress(name);
  const dump = execFileSync("pg_dump", ["--format=custom", sourceUrl]);
  await createDatabase(name);
  execFileSync("pg_restore", ["--no-owner", "--single-transaction", `--dbname=${url}`], {
    input: dump,
  });
  return { url, drop: () => dropDatabase(name) };
}

test("a restored database returns the same figures", async () => {
  for (const path of READ_PATHS)
    expect(await restoredUser.get(path), path).toEqual(await originalUser.get(path));
});

test("a write to a restored database has the same effect as on the original", async () => {
  const account = { id: originalUser.ids.account };
  for (const user of [originalUser, restoredUser])
    await user.add("expense", account, "12.5", YESTERDAY);

  const path = "/snapshots?group=day";
  expect(await restoredUser.get(path)).toEqual(await originalUser.get(path));
});
