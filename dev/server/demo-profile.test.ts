import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { TODAY } from "@homesum/test/support/test-server.ts";
import { beforeEach, expect, test } from "vitest";
import { DEMO_EMAIL, ensureDemoProfile } from "./demo-profile.ts";
import { keepSampleRates } from "./sample-rates.ts";

const server = serverForFile();
const forgetDemo = () => server.sql`delete from profiles`;
beforeEach(async () => {
  await forgetDemo();
});

async function openDemo() {
  await keepSampleRates(server.runtime);
  await ensureDemoProfile(server.runtime);
  const [{ granted }] = await server.sql`select granted from profiles`;
  return server.newUser({ email: DEMO_EMAIL, isPro: granted, primaryCurrency: undefined });
}

test("the demo has something for every screen", async () => {
  const user = await openDemo();
  const list = async (path) => (await user.get(path)).items;
  expect(await user.get("/profile")).toMatchObject({ isPro: true, primaryCurrency: "EUR" });
  expect(await user.get("/net-worth")).toMatchObject({
    unpriced: [],
    movedAccounts: [{ change: "-41.6" }, { change: "-450000" }],
  });
  expect((await user.get("/snapshots?group=year")).start.date).toBe("2024-01-06");
  expect((await list(`/transactions?from=${TODAY}`)).map(({ date }) => date)).toEqual([
    "2027-01-16",
    TODAY,
    TODAY,
  ]);
  expect((await list("/transactions?q=studio"))[0].customRateQuote).toBe("VND");
  for (const type of ["income", "expense"]) {
    expect(await list(`/transactions?categoryId=none&type=${type}`)).toEqual([]);
  }
  expect((await list("/subscriptions")).map(({ status }) => status).sort()).toEqual([
    "active",
    "active",
    "active",
    "paused",
  ]);
  expect(await list("/subscription-candidates")).toMatchObject([
    { note: "Film streaming" },
    { note: "Cloud storage" },
  ]);
  expect(await list("/goals")).toMatchObject([{ reached: false }, { reached: false }]);
  const charts = (await list("/charts")).map(({ id }) => user.get(`/charts/${id}/data`));
  expect(await Promise.all(charts)).toMatchObject([
    { chart: { type: "line" }, kinds: ["expense"] },
    { chart: { type: "bar" }, kinds: ["income"] },
    { chart: { type: "pie" }, kinds: ["expense"] },
  ]);
  expect((await user.post("/catch-up")).posted).toBe(0);
});

test.each(["2027-03-01", "2027-08-31", "2028-02-29"])(
  "made on %s, its balances are believable",
  async (date) => {
    server.setNow(`${date}T20:00Z`);
    const { accounts } = await (await openDemo()).get("/net-worth");
    const usual = [18_400, 0.128, 6200, 1.2, 42_000_000];
    for (const [index, size] of usual.entries()) {
      expect(Math.abs(accounts[index].balance / size - 1), accounts[index].name).toBeLessThan(0.5);
    }
    const overdrawn = await server.sql`
    select distinct name from (
      select name, opening_balance + sum(amount) over (partition by id order by date) as balance
      from accounts join flows on account_id = id
    ) as days where balance < 0`;
    expect(overdrawn).toEqual([{ name: "Travel card" }]);
  },
);

test("it is made once, and the same each time", async () => {
  const entries = () => server.sql`select date, amount, note from transactions order by sequence`;
  await ensureDemoProfile(server.runtime);
  const first = await entries();
  expect(first.length).toBeGreaterThan(1000);
  await forgetDemo();
  await Promise.all([ensureDemoProfile(server.runtime), ensureDemoProfile(server.runtime)]);
  expect(await entries()).toEqual(first);
});

test("a failure leaves nothing behind", async () => {
  await server.sql`alter table goals add constraint fault check (false)`;
  await expect(ensureDemoProfile(server.runtime)).rejects.toThrow();
  await server.sql`alter table goals drop constraint fault`;
  expect(await server.sql`select id from profiles`).toEqual([]);
});

test("it works with real rates that lack some of its currencies", async () => {
  await server.setRates("2020-01-01", { EUR: "0.9" });
  expect((await (await openDemo()).get("/net-worth")).unpriced).toEqual(["BTC", "ETH", "VND"]);
});
