import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  createDatabase,
  databaseAddress,
  dropDatabase,
} from "@homesum/dev/server/local-postgres.ts";
import { shiftDays } from "@homesum/domain/dates/plain-date.ts";
import { feedsForFile, withStatus } from "@homesum/test/support/local-feeds.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { NOON, TODAY } from "@homesum/test/support/test-server.ts";
import { expect, onTestFinished, test } from "vitest";

const server = serverForFile();
const feeds = feedsForFile();

const NODE_ARGUMENTS = [
  "--disable-warning=ExperimentalWarning",
  "--import=tsx",
  `--import=${import.meta.resolve("@homesum/test/support/fixed-clock.ts")}`,
  join(import.meta.dirname, "main.ts"),
];

/** Runs an admin command in a child process, on the database and at the time of `server`. */
function runCommand(args, settings = {}) {
  const command = [...NODE_ARGUMENTS, ...args];
  const { DATABASE_URL } = server.runtime.settings;
  const env = { ...process.env, DATABASE_URL, TEST_NOW: NOON, ...settings };
  return new Promise((resolve) => {
    execFile(process.execPath, command, { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

async function fileWith(text) {
  const folder = await mkdtemp(join(tmpdir(), "homesum-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, "rates.csv"), text);
  return join(folder, "rates.csv");
}

test("an imported file prices a running server's totals", async () => {
  const user = await server.newUser();
  await user.addAccount("USD", "100");
  await user.addAccount("JPY", "1000");
  expect((await user.get("/net-worth")).unpriced).toEqual(["JPY", "USD"]);

  const file = await fileWith(`Date,USD,JPY,ISK,\n${TODAY},1.25,160,N/A,\n`);
  const { stdout } = await runCommand(["import-rates", file, "--base", "eur"]);
  expect(stdout.trim().split("\n")).toEqual([
    "2 of 2 rates (100%)",
    `Imported 2 rates for ${TODAY}, read as units per EUR.`,
    "Skipped 1 empty or N/A: ISK",
  ]);
  expect((await user.get("/net-worth")).total).toBe("86.25");
});

test("an import that the database refuses near its end stores nothing", async () => {
  await server.sql`alter table rates add constraint refuses_seven check (rate <> 7)`;
  onTestFinished(() => server.sql`alter table rates drop constraint refuses_seven`);
  const rows = Array.from(
    { length: 5000 },
    (_, back) => `${shiftDays(TODAY, -back)},${back ? 0.9 : 7}`,
  );

  const { code, stdout } = await runCommand([
    "import-rates",
    await fileWith(`Date,EUR\n${rows.join("\n")}`),
  ]);
  expect(stdout).toContain("4,000 of 5,000 rates");
  expect(code).toBe(1);
  expect(await server.sql`select from rates`).toHaveLength(0);
});

test("a granted plan lasts through its last day in the user's zone, or until it is revoked", async () => {
  const user = await server.newUser({ isPro: false, timeZone: "Asia/Ho_Chi_Minh" });
  await runCommand(["grant-plan", user.email.toUpperCase(), "--until", "2099-03-31"]);
  expect(await user.get("/profile")).toMatchObject({
    isPro: true,
    proUntil: "2099-03-31T17:00:00.000Z",
  });
  expect((await runCommand(["revoke-plan", user.email])).stdout).toContain("is on the free plan");
  expect((await user.get("/profile")).isPro).toBe(false);
  await runCommand(["grant-plan", user.email]);
  expect(await user.get("/profile")).toMatchObject({ isPro: true, proUntil: null });
});

test("a backfill reports a day that failed without the feed's key, and goes on from there", async () => {
  const from = shiftDays(TODAY, -4);
  const answer = (_, url) => ({ date: url.searchParams.get("on"), usd: { eur: 0.9 } });
  const address = feeds.serve("/past", (response, url) =>
    (url.search.includes(from) ? withStatus(500) : answer)(response, url),
  );
  const run = () =>
    runCommand(["backfill-rates", "--from", from], {
      RATES_HISTORY_URL: `${address}?on={date}&key=hush`,
    });

  const first = await run();
  expect(first).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`${from}: The feed answered with status 500`),
  });
  expect(first.stdout).toMatch(/4 of 4 days.*Added 3 rates/s);
  expect(first.stdout + first.stderr).not.toContain("hush");
  feeds.serve("/past", answer);
  expect(await run()).toMatchObject({ code: 0, stdout: expect.stringContaining("Added 1 rate ") });
});

test("a suggestion cannot steer the terminal", async () => {
  const user = await server.newUser();
  await user.post("/suggestions", { text: "Đồng 👍\n\u001b[2Jgone\r\u009b1m\u202eover" });
  expect((await runCommand(["suggestions"])).stdout).toBe(
    `${TODAY} 12:00 UTC  ${user.email}\n  Đồng 👍\n  \\u001b[2Jgone\\u000d\\u009b1m\\u202eover\n\n`,
  );
});

test("a command migrates a new database first", async () => {
  const name = `${process.env.TEST_TEMPLATE_DATABASE}_bare`;
  await createDatabase(name);
  onTestFinished(() => dropDatabase(name));
  const result = await runCommand(["suggestions"], { DATABASE_URL: databaseAddress(name) });
  expect(result).toMatchObject({ code: 0, stdout: "No suggestions yet.\n" });
});

test.each([
  ["suggestions", { DATABASE_URL: "" }, "DATABASE_URL: is required"],
  ["import-rates missing.csv", {}, "no such file"],
  ["import-rates missing.csv --base EURO", {}, "such as EUR"],
  ["grant-plan nobody@example.com", {}, "Nobody has signed in as nobody@example.com"],
  ["grant-plan nobody@example.com --until 01/02/2099", {}, "2099-02-01 or 2099-01-02"],
  ["backfill-rates --from 2020-01-01", { RATES_HISTORY_URL: "" }, "RATES_HISTORY_URL"],
])("`%s` fails with one line", async (command, settings, message) => {
  const { code, stderr } = await runCommand(command.split(" "), settings);
  expect([code, stderr.trim().split("\n")]).toEqual([1, [expect.stringContaining(message)]]);
});

test("an oversized file and a plan that is already over are refused", async () => {
  const { email } = await server.newUser();
  const file = await fileWith(`Date,EUR\n${TODAY},0.9`.padEnd(20_000_001));
  expect((await runCommand(["import-rates", file])).stderr).toContain("larger than 20 MB");
  expect((await runCommand(["grant-plan", email, "--until", "2020-01-01"])).stderr).toContain(
    "already over",
  );
});
