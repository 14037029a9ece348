import { shiftDays } from "@homesum/domain/dates/plain-date.ts";
import { sumOf } from "@homesum/domain/money/decimal.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { TODAY, YESTERDAY } from "@homesum/test/support/test-server.ts";
import fc from "fast-check";
import { expect, test } from "vitest";
import example from "./fixtures/history.json";

const server = serverForFile();
const totals = ({ points }) => Object.fromEntries(points.map(({ date, total }) => [date, total]));

test("a generated ledger's charts match their exact fractions to the last digit", async () => {
  const user = await server.newUser();
  for (const { date, code, rate } of example.rates) await server.setRates(date, { [code]: rate });
  for (const account of example.accounts) await user.post("/accounts", account);
  await user.post("/transactions/batch", { items: example.transactions });

  expect(example.expected).toHaveLength(4);
  for (const { group, ...expected } of example.expected) {
    await user.patch("/profile", { primaryCurrency: expected.currency });
    expect(await user.get(`/snapshots?group=${group}`)).toEqual(expected);
    expect((await user.get("/net-worth")).total).toBe(expected.points.at(-1).total);
  }
});

test("each day is valued at its own rate", async () => {
  const user = await server.newUser();
  await server.setRates("2026-03-01", { EUR: "0.80" });
  await server.setRates(TODAY, { EUR: "0.95" });
  await user.addAccount("USD", "1000", { openingDate: "2026-01-01" });

  const history = await user.get("/snapshots?group=month");
  expect(totals(history)).toMatchObject({
    "2026-02-28": "0.00",
    "2026-03-31": "800.00",
    [TODAY]: "950.00",
  });
  expect(history.points[0].unpriced).toEqual(["USD"]);
  expect(history.change).toEqual({
    total: "950.00",
    balance: "0.00",
    fx: "150.00",
    added: "800.00",
  });
});

test("unpricedRanges lists the days without a rate between two monthly points", async () => {
  const user = await server.newUser();
  const account = await user.addAccount("TON", "0", { openingDate: "2026-01-01" });
  await user.add("income", account, "5", "2026-03-10");
  await user.add("expense", account, "5", "2026-03-13");
  await user.add("income", account, "5", "2026-03-20");
  await user.add("expense", account, "5", "2026-03-21");

  const history = await user.get("/snapshots?group=month&include=unpricedRanges");
  expect(history.unpricedRanges).toEqual([
    { from: "2026-03-10", to: "2026-03-12", codes: ["TON"] },
    { from: "2026-03-20", to: "2026-03-20", codes: ["TON"] },
  ]);
});

test("an opening balance is no gain, and nothing is charted before it", async () => {
  const user = await server.newUser();
  await user.addAccount("EUR", "5000");

  expect((await user.get("/net-worth")).delta.total).toBe("0.00");
  expect(totals(await user.get("/snapshots?from=2026-01-01&to=2030-01-01"))).toEqual({
    [YESTERDAY]: "5000.00",
    [TODAY]: "5000.00",
  });
  expect(await user.get("/snapshots?to=2027-01-05")).toMatchObject({ start: null, points: [] });
  expect((await user.send("GET", "/snapshots?from=2027-01-05&to=2027-01-04")).status).toBe(422);
});

test("a back-dated entry, a corrected rate, a deletion and a new primary show on the next read", async () => {
  const user = await server.newUser();
  await server.setRates("2026-12-01", { EUR: "0.9" });
  const account = await user.addAccount("USD", "100", { openingDate: "2026-12-10" });
  const start = async () => (await user.get("/snapshots")).start;
  const december = async () => totals(await user.get("/snapshots?group=month"))["2026-12-31"];
  expect(await start()).toEqual({ date: "2026-12-09", total: "90.00" });

  const entry = await user.add("income", account, "50", "2026-12-05");
  expect([await start(), await december()]).toEqual([
    { date: "2026-12-04", total: "90.00" },
    "135.00",
  ]);
  await server.setRates("2026-12-01", { EUR: "0.8" });
  expect(await december()).toBe("120.00");
  await user.delete(`/transactions/${entry.id}`);
  expect(await december()).toBe("80.00");
  await user.patch("/profile", { primaryCurrency: "USD" });
  expect(await december()).toBe("100.00");
});

test("the chart ends on Home's total, its parts add up, and neither grouping nor range changes a day", async () => {
  const day = fc.integer({ min: -70, max: 3 }).map((days) => shiftDays(TODAY, days));
  const past = day.filter((date) => date <= TODAY);
  const cents = fc.integer({ min: 1, max: 10_000_000 }).map((units) => (units / 100).toFixed(2));
  const currency = fc.constantFrom("USD", "EUR", "JPY", "BTC");
  const ledgers = fc.record({
    primaryCurrency: currency,
    from: past,
    rates: fc.array(fc.tuple(day, fc.constantFrom("EUR", "JPY", "BTC"), cents), {
      minLength: 4,
      maxLength: 15,
    }),
    opened: fc.array(fc.tuple(currency, cents, past), { minLength: 1, maxLength: 4 }),
    entries: fc.array(fc.tuple(fc.constantFrom("income", "expense"), fc.nat(), cents, day), {
      maxLength: 30,
      size: "max",
    }),
  });
  await fc.assert(
    fc.asyncProperty(ledgers, async ({ primaryCurrency, from, rates, opened, entries }) => {
      await server.reset();
      const user = await server.newUser({ primaryCurrency });
      for (const [date, code, rate] of rates) await server.setRates(date, { [code]: rate });
      const accounts = await Promise.all(
        opened.map(([code, amount, openingDate]) => user.addAccount(code, amount, { openingDate })),
      );
      const items = entries.map(([type, pick, amount, date]) => ({
        type,
        amount,
        date,
        accountId: accounts[pick % accounts.length].id,
      }));
      await user.post("/transactions/batch", { items });

      const home = await user.get("/net-worth");
      const { start, change, points } = await user.get("/snapshots?group=day");
      expect(points.at(-1)).toMatchObject({
        total: home.total,
        balance: home.delta.balance,
        fx: home.delta.fx,
        unpriced: home.unpriced,
      });
      expect(sumOf([start.total, change.balance, change.fx, change.added]).eq(home.total)).toBe(
        true,
      );
      for (const group of ["month", "year"]) {
        const grouped = await user.get(`/snapshots?group=${group}`);
        expect(grouped.change).toEqual(change);
        expect(sumOf(grouped.points.map((point) => point.fx)).eq(change.fx)).toBe(true);
      }
      const cut = await user.get(`/snapshots?from=${from}`);
      expect(cut.points.slice(1)).toEqual(points.filter(({ date }) => date > cut.start.date));
    }),
    { numRuns: 25 },
  );
});

test("a rate is stale after 2 days for crypto and 5 for fiat", async () => {
  const user = await server.newUser();
  await server.setRates(TODAY, { EUR: "0.9", BTC: "0.00001" });
  await user.addAccount("BTC", "1");
  const staleAfter = async (days) => {
    server.setNow(shiftDays(TODAY, days));
    return (await user.get("/net-worth")).stale;
  };
  expect([
    await staleAfter(2),
    await staleAfter(3),
    await staleAfter(5),
    await staleAfter(6),
  ]).toEqual([[], ["BTC"], ["BTC"], ["BTC", "EUR"]]);
  expect((await user.get("/net-worth")).ratesAsOf).toBe(`${TODAY}T00:00:00Z`);
  expect((await user.get("/rates/latest")).items).toMatchObject([
    { code: "BTC" },
    { code: "EUR", rate: "0.9", date: TODAY },
  ]);
  expect((await user.get(`/rates/latest?on=${YESTERDAY}`)).items).toEqual([]);
});
