import { fullUser, rowsByTable } from "@homesum/test/support/full-user.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { TODAY } from "@homesum/test/support/test-server.ts";
import { parse } from "csv-parse/sync";
import { getTableName } from "drizzle-orm";
import { beforeEach, expect, test } from "vitest";
import { SECTIONS } from "./sections.ts";

const server = serverForFile();
let user;
beforeEach(async () => {
  user = await server.newUser({ isPro: false });
});
const csvRows = async () => parse(await user.get("/export?format=csv"), { columns: true });

async function addMany(count) {
  const { id } = await user.addAccount("EUR");
  await server.sql`
    insert into transactions (user_id, type, account_id, amount, date, note, folded_note)
    select ${user.id}, 'income', ${id}, n, date '2026-01-01' + n / 700, repeat('x', 500), ''
    from generate_series(1, ${count}::int) n`;
}

const LEFT_OUT = {
  daily_flows: "derived from transactions",
  sessions: "secrets",
  apple_tokens: "secrets",
  push_devices: "secrets",
  deleted_transactions: "the user deleted it",
};

test("every table of a user's rows is exported or left out on purpose", async () => {
  const [full] = [await fullUser(server), await fullUser(server)];
  const stored = await rowsByTable(server, full.id);
  const exported = await full.get("/export?format=json");
  const tables = Object.values(SECTIONS).map(({ table }) => getTableName(table));
  expect([...tables, ...Object.keys(LEFT_OUT)].sort()).toEqual(Object.keys(stored).sort());

  for (const [name, { table }] of Object.entries(SECTIONS))
    expect(exported[name], name).toHaveLength(stored[getTableName(table)].length);
  expect(exported.profile).toEqual(await full.get("/profile"));
  expect((await full.get("/schedules")).items).toMatchObject(exported.schedules);
  expect(JSON.stringify(exported)).not.toMatch(/secret|hash|token/i);
});

test.each([
  ["gzip", "gzip"],
  ["identity", null],
])("Accept-Encoding %s gets Content-Encoding %s", async (accepted, expected) => {
  const headers = { Authorization: `Bearer ${user.token}`, "Accept-Encoding": accepted };
  const response = await fetch(`${server.url}/export`, { headers });
  expect(response.headers.get("Content-Encoding")).toBe(expected);
  expect(await response.json()).toMatchObject({ profile: { id: user.id } });
});

test("both formats keep every digit, on the free plan too", async () => {
  const [amount, toAmount] = ["0.000000000000000001", "99999999999999999999.123456789012345678"];
  const ether = await user.addAccount("ETH", "1.123456789012345678");
  const toAccountId = (await user.addAccount("SHIB")).id;
  await user.add("transfer", ether, amount, TODAY, { toAccountId, toAmount });
  expect(await user.get("/export")).toMatchObject({
    accounts: [{ openingBalance: "1.123456789012345678" }, { openingBalance: "0" }],
    transactions: [{ amount, toAmount, date: TODAY }],
  });
  expect(await csvRows()).toMatchObject([
    { date: TODAY, amount, currency: "ETH", toAmount, toCurrency: "SHIB" },
  ]);
});

test("in CSV a formula stays text, and a negative amount stays a number", async () => {
  const account = await user.addAccount("EUR", "10", { name: "=Wallet" });
  const parent = await user.post("/categories", { kind: "expense", name: "@Food" });
  const child = await user.post("/categories", {
    kind: "expense",
    name: "Phở",
    parentId: parent.id,
  });
  const formulas = ["=1+1", "+1", "-5", "@SUM(A1)", "＝1"];
  const plain = ['a, "b"\nc', "a\r=1", "🍜;=1"];
  for (const note of [...formulas, ...plain])
    await user.add("expense", account, "1", TODAY, { note, categoryId: child.id });
  await user.post(`/accounts/${account.id}/balance`, { balance: "0.5" });

  const rows = await csvRows();
  expect(rows.pop()).toMatchObject({ type: "adjustment", amount: "-1.5", account: "'=Wallet" });
  expect(rows.map(({ note }) => note)).toEqual([...formulas.map((text) => `'${text}`), ...plain]);
  expect(rows[0].category).toBe("'@Food > Phở");
});

test("an empty CSV has its header and a dated name, and another format is refused", async () => {
  const { headers, body } = await user.send("GET", "/export?format=csv");
  expect(headers.get("Content-Disposition")).toBe(`attachment; filename="homesum-${TODAY}.csv"`);
  expect(body).toMatch(/^date,type,account,amount,currency,.*\r\n$/);
  expect((await user.send("GET", "/export?format=xlsx")).status).toBe(422);
});

test.each([2000, 2001])("%i transactions come once each, oldest first", async (length) => {
  await addMany(length);
  const amounts = Array.from({ length }, (_, at) => String(at + 1));
  for (const rows of [(await user.get("/export")).transactions, await csvRows()])
    expect(rows.map(({ amount }) => amount)).toEqual(amounts);
});

test("a write in the middle of an export does not show in it", async () => {
  await addMany(3);
  let download;
  await server.sql.begin(async (sql) => {
    await sql`lock table transactions`;
    download = user.get("/export");
    const waiting = () =>
      sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await expect.poll(waiting, { timeout: 20_000 }).toHaveLength(1);
    await sql`delete from accounts where user_id = ${user.id}`;
  });
  const { accounts, transactions } = await download;
  expect([accounts.length, transactions.length]).toEqual([1, 3]);
});

test("stalled and broken-off downloads hold no connection", async () => {
  await addMany(10_000);
  const start = () =>
    fetch(`${server.url}/export`, { headers: { Authorization: `Bearer ${user.token}` } });
  const stalled = await Promise.all(Array.from({ length: server.sql.options.max + 1 }, start));
  const inTransaction = await server.sql`
    select from pg_stat_activity where datname = current_database() and state = 'idle in transaction'`;
  expect(inTransaction).toHaveLength(0);

  const resumed = stalled.pop();
  await Promise.all(stalled.map(({ body }) => body.cancel()));
  expect((await resumed.json()).transactions).toHaveLength(10_000);
});

test("a user gets 10 exports a minute", async () => {
  const replies = await Promise.all(Array.from({ length: 11 }, () => user.send("GET", "/export")));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
});
