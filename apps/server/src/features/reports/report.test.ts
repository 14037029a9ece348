import { reportSchema } from "@homesum/domain/reports/schemas.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { TODAY, YESTERDAY } from "@homesum/test/support/test-server.ts";
import { beforeEach, expect, test } from "vitest";

const server = serverForFile();
let user;
let euros;
beforeEach(async () => {
  user = await server.newUser();
  euros = await user.addAccount("EUR", "5000");
});
const report = async (query = "") =>
  reportSchema.parse(await user.get(`/reports/income-expense?${query}`));

test("past spending stays at the rate of its own date", async () => {
  await server.setRates("2026-03-01", { EUR: "0.80" });
  await server.setRates(TODAY, { EUR: "0.95" });
  await user.add("expense", await user.addAccount("USD"), "100", "2026-03-15");
  await user.add("income", euros, "30", "2026-04-10");
  expect(await report("from=2026-02-10&to=2026-04-10&group=month")).toMatchObject({
    currency: "EUR",
    income: "30.00",
    expense: "80.00",
    net: "-50.00",
    periods: [
      { period: "2026-02", from: "2026-02-10", to: "2026-02-28", expense: "0.00", net: "0.00" },
      { period: "2026-03", from: "2026-03-01", to: "2026-03-31", expense: "80.00", net: "-80.00" },
      { period: "2026-04", from: "2026-04-01", to: "2026-04-10", income: "30.00", net: "30.00" },
    ],
  });
});

test("what has no rate on its date is left out and named, until the rate is known", async () => {
  await server.setRates(TODAY, { EUR: "0.9", VND: "25000" });
  await user.add("expense", euros, "100", "2026-12-01");
  await user.add("expense", await user.addAccount("VND"), "5000000", "2026-12-01");
  expect(await report()).toMatchObject({ expense: "100.00", unpriced: ["VND"] });

  await server.setRates("2026-11-30", { EUR: "0.9", VND: "25000" });
  expect(await report()).toMatchObject({ expense: "280.00", unpriced: [] });
});

test("every subtotal converts before it adds", async () => {
  await server.setRates(TODAY, { EUR: "0.9", JPY: "144" });
  const food = await user.addCategory("Food");
  const { id: categoryId } = await user.addCategory("Ramen", food);
  await user.add("expense", euros, "10", TODAY, { categoryId });
  await user.add("expense", await user.addAccount("JPY"), "1000", TODAY, { categoryId });
  const ramen = { categoryId, amount: "16.25", direct: "16.25" };
  expect(await report()).toMatchObject({
    expense: "16.25",
    periods: [{ expense: "16.25" }],
    categories: [{ name: "Food", amount: "16.25", direct: "0.00", subcategories: [ramen] }],
  });
});

test.each([
  ["260000", "9.01"],
  ["52000000000000260000", "1801000000000009.01"],
])("%s VND ends on exactly half a cent, and rounds up to %s", async (amount, expense) => {
  await server.setRates(TODAY, { EUR: "0.9005", VND: "26000" });
  await user.add("expense", await user.addAccount("VND"), amount, TODAY);
  expect((await report()).expense).toBe(expense);
});

test("thirds of a euro add up at every level", async () => {
  await server.setRates("2027-01-01", { EUR: "1", PLN: "3" });
  const zloty = await user.addAccount("PLN");
  const food = await user.addCategory("Food");
  const fruit = await user.addCategory("Fruit", food);
  await user.add("expense", zloty, "1", "2027-01-05", { categoryId: food.id });
  await user.add("expense", zloty, "1", YESTERDAY, { categoryId: fruit.id });
  await user.add("expense", zloty, "1", TODAY);
  expect(await report()).toMatchObject({
    expense: "1.00",
    periods: [{ expense: "0.34" }, { expense: "0.33" }, { expense: "0.33" }],
    categories: [
      { name: "Food", amount: "0.67", direct: "0.34", subcategories: [{ amount: "0.33" }] },
      { name: "Uncategorized", categoryId: null, amount: "0.33" },
    ],
  });
});

test("opening balances, transfers, adjustments, days to come and other users stay out", async () => {
  const dollars = await user.addAccount("USD");
  await user.add("transfer", euros, "90", TODAY, { toAccountId: dollars.id, toAmount: "95" });
  await user.post(`/accounts/${euros.id}/balance`, { balance: "6000" });
  await user.add("expense", euros, "7", "2027-01-08");
  const other = await server.newUser();
  await other.add("income", await other.addAccount("EUR", "0", { id: euros.id }), "9", TODAY);
  expect(await report(`from=${TODAY}&to=2027-01-31`)).toMatchObject({
    income: "0.00",
    expense: "0.00",
    periods: [{ period: TODAY, net: "0.00" }],
    categories: [],
    unpriced: [],
  });
  expect(await report("from=2027-01-08")).toMatchObject({ range: null, periods: [], net: "0.00" });
});

test("an entry made late on 1 March in Los Angeles is in March when read in Auckland", async () => {
  server.setNow("2027-03-01T23:30:00-08:00");
  await user.patch("/profile", { timeZone: "America/Los_Angeles" });
  await user.add("expense", euros, "5", "2027-03-01");
  await user.patch("/profile", { timeZone: "Pacific/Auckland" });
  expect((await report("from=2027-02-01&group=month")).periods).toMatchObject([
    { period: "2027-02", expense: "0.00" },
    { period: "2027-03", to: "2027-03-02", expense: "5.00" },
  ]);
});

test("a custom rate converts its own transaction alone, also under a new primary", async () => {
  await server.setRates(TODAY, { EUR: "0.9", VND: "25400" });
  await user.patch("/profile", { primaryCurrency: "VND" });
  const dollars = await user.addAccount("USD");
  const rate = { customRate: "25000", customRateBase: "USD", customRateQuote: "VND" };
  await user.add("income", dollars, "100", TODAY, rate);
  await user.add("income", dollars, "100", TODAY);
  expect((await report()).income).toBe("5040000");
  await user.patch("/profile", { primaryCurrency: "EUR" });
  expect((await report()).income).toBe("178.58");
});

test.each(["", "from=1970-01-01&to=2100-12-31", "from=1971-06-01"])(
  "the long range ?%s begins at its first entry",
  async (query) => {
    expect((await report(query)).periods).toEqual([]);
    await user.add("expense", euros, "1", "2027-01-04");
    const { range, periods } = await report(query);
    expect(range).toEqual({ from: "2027-01-04", to: TODAY });
    expect(periods.map(({ expense }) => expense)).toEqual(["1.00", "0.00", "0.00", "0.00"]);
  },
);

test("entries decades apart are not padded with empty days", async () => {
  await user.add("expense", euros, "1", "1970-01-01");
  await user.add("expense", euros, "2", TODAY);
  expect((await report()).periods.map(({ period }) => period)).toEqual(["1970-01-01", TODAY]);
  expect((await report("group=year")).periods).toHaveLength(58);
});

test.each([
  ["from=2027-01-02&to=2027-01-01", "to"],
  ["from=1.1.2027", "from"],
  ["group=week", "group"],
])("?%s is refused beside its field", async (query, field) => {
  const { status, body } = await user.send("GET", `/reports/income-expense?${query}`);
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
});

test("the OpenAPI document describes the nested categories", async () => {
  const { CategoryLine } = (await server.anonymous.get("/openapi.json")).components.schemas;
  expect(CategoryLine.properties.subcategories.items.$ref).toMatch(/CategoryLine$/);
});
