import { beforeEach, expect, test } from "vitest";
import { TODAY, YESTERDAY } from "../support/test-server.ts";
import { describeContract } from "./backends.ts";
import { createRow } from "./drafts.ts";

describeContract((api) => {
  let user, account;

  beforeEach(async () => {
    await api.setRates(TODAY, { EUR: "0.92" });
    await api.setRates("2026-12-01", { EUR: "0.9" });
    user = await api.newUser();
    account = await user.addAccount("USD", "100");
  });

  test.each([
    ["", { rate: "0.92", date: TODAY }],
    [`?on=${YESTERDAY}`, { rate: "0.9", date: "2026-12-01" }],
  ])(
    "GET /rates/latest%s returns the latest rate on or before the date",
    async (queryString, expected) => {
      expect(await user.get(`/rates/latest${queryString}`)).toMatchObject({
        base: "USD",
        items: [{ code: "EUR", ...expected }],
      });
    },
  );

  test("a corrected rate replaces the rate of its date", async () => {
    await api.setRates(TODAY, { EUR: "0.95" });
    expect((await user.get("/net-worth")).total).toBe("95.00");
  });

  test("the daily delta splits into a balance part and an exchange-rate part", async () => {
    await user.add("income", account, "50", TODAY);
    expect(await user.get("/net-worth")).toMatchObject({
      total: "138.00",
      delta: { total: "48.00", balance: "46.00", fx: "2.00" },
      ratesAsOf: `${TODAY}T00:00:00Z`,
    });
  });

  test("the total excludes a currency with no rate", async () => {
    await user.addAccount("VND", "5000000");
    expect(await user.get("/net-worth")).toMatchObject({ total: "92.00", unpriced: ["VND"] });
  });

  test("the history starts on the day before the first transaction", async () => {
    await user.add("income", account, "50", YESTERDAY);
    expect(await user.get("/snapshots?group=day")).toMatchObject({
      start: { date: "2027-01-05", total: "90.00" },
      change: { total: "48.00", balance: "45.00", fx: "3.00", added: "0.00" },
      points: [{ total: "90.00" }, { total: "135.00" }, { total: "138.00" }],
    });
  });

  test("the report converts each transaction at the rate of its date", async () => {
    await user.add("income", account, "100", "2026-12-15");
    await user.add("expense", account, "50", TODAY);
    expect(await user.get("/reports/income-expense?group=month")).toMatchObject({
      net: "44.00",
      periods: [
        { period: "2026-12", income: "90.00" },
        { period: "2027-01", expense: "46.00" },
      ],
    });
  });

  test("the report excludes adjustments and future transactions", async () => {
    await user.add("adjustment", account, "-5", TODAY);
    await user.add("expense", account, "50", "2027-01-08");
    expect(await user.get("/reports/income-expense")).toMatchObject({
      income: "0.00",
      expense: "0.00",
    });
  });

  test("chart data applies the account and category filters", async () => {
    const food = await user.addCategory("Food");
    const coffee = await user.addCategory("Coffee", food);
    await user.add("expense", account, "10", TODAY, { categoryId: coffee.id });
    await user.add("expense", account, "20", TODAY);
    await user.add("expense", await user.addAccount("EUR"), "40", TODAY, { categoryId: food.id });
    const filters = { accountIds: [account.id], categoryIds: [food.id] };
    const chart = await createRow(user, "charts", account, { type: "pie", ...filters });
    expect((await user.get(`/charts/${chart.id}/data`)).pies).toMatchObject([
      { kind: "expense", total: "9.20", slices: [{ name: "Coffee", amount: "9.20" }] },
    ]);
  });

  test("a goal's progress follows the account balance", async () => {
    const goal = await createRow(user, "goals", account, {
      target: "1200",
      deadline: "2027-07-07",
    });
    await user.add("income", account, "500", TODAY);
    expect(await user.get(`/goals/${goal.id}`)).toMatchObject({
      progress: 0.5,
      monthlyNeed: "100.00",
    });
  });
});
