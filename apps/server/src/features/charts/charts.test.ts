import { chartEndpoints } from "@homesum/domain/charts/schemas.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { TODAY } from "@homesum/test/support/test-server.ts";
import { beforeEach, expect, test } from "vitest";

const server = serverForFile();
const WEEK = { name: "This week", type: "bar", range: "7d", grouping: "day" };
let user;
let euros;
beforeEach(async () => {
  user = await server.newUser();
  euros = await user.addAccount("EUR");
});
const create = (more) => user.send("POST", "/charts", { ...WEEK, ...more });
const addChart = (more) => user.post("/charts", { ...WEEK, ...more });
const dataOf = async ({ id }) =>
  chartEndpoints.data.reply.parse(await user.get(`/charts/${id}/data`));
const draw = async (more) => dataOf(await addChart(more));
const slicesOf = (pie) => pie.slices.map(({ name, amount }) => `${name} ${amount}`);

async function spendOn(name, amount, parent) {
  const category = await user.addCategory(name, parent);
  await user.add("expense", euros, amount, TODAY, { categoryId: category.id });
  return category;
}

test.each([
  [{ range: "week" }, "range"],
  [{ range: 7 }, "range"],
  [{ range: "2027-01-02..2027-01-01" }, "range"],
  [{ range: "2027-02-30..2027-03-01" }, "range"],
  [{ range: "1969-12-31..2027-01-01" }, "range"],
  [{ range: "2027-01-01..2027-01-02..2027-01-03" }, "range"],
  [{ type: "donut" }, "type"],
  [{ accountIds: ["all"] }, "accountIds.0"],
  [{ categoryIds: 5 }, "categoryIds"],
])("%j is refused beside its field", async (given, field) => {
  const { status, body } = await create(given);
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
});

test("with no filters a chart shows the report, and names what has no rate", async () => {
  await spendOn("Food", "100");
  await user.add("income", euros, "40", "2027-01-01");
  await user.add("expense", await user.addAccount("VND"), "5000000", TODAY);
  const data = await draw();
  expect(data).toMatchObject(await user.get("/reports/income-expense?from=2027-01-01"));
  expect(data).toMatchObject({ net: "-60.00", unpriced: ["VND"], kinds: ["income", "expense"] });
});

test("a preset range moves with today, and a fixed one stays", async () => {
  await user.add("expense", euros, "5", "2027-01-01");
  const both = [await addChart(), await addChart({ range: "2027-01-01..2027-01-07" })];
  const spent = () => Promise.all(both.map(async (chart) => (await dataOf(chart)).expense));
  expect(await spent()).toEqual(["5.00", "5.00"]);
  server.setNow("2027-01-08T12:00:00Z");
  expect(await spent()).toEqual(["0.00", "5.00"]);
});

test("both filters apply, and a parent includes its descendants once", async () => {
  const food = await spendOn("Food", "1");
  const fruit = await spendOn("Fruit", "2", food);
  await spendOn("Mango", "4", fruit);
  await spendOn("Rent", "8");
  await user.add("expense", euros, "16", TODAY);
  await user.add("expense", await user.addAccount("EUR"), "32", TODAY, { categoryId: food.id });

  const categoryIds = [food.id, fruit.id, food.id];
  const accountIds = [euros.id];
  expect((await draw({ categoryIds })).expense).toBe("39.00");
  expect((await draw({ accountIds })).expense).toBe("31.00");
  expect((await draw({ accountIds, categoryIds })).expense).toBe("7.00");
});

test("income and expense get a pie each, of five slices and Other, in distinct colors", async () => {
  for (const [index, name] of [..."ABCDEFG"].entries()) await spendOn(name, `${index + 1}`);
  await user.add("income", euros, "50", TODAY);
  const [income, expense] = (await draw({ type: "pie" })).pies;
  expect([income.kind, ...slicesOf(income)]).toEqual(["income", "Uncategorized 50.00"]);
  expect(expense).toMatchObject({ kind: "expense", total: "28.00" });
  expect(slicesOf(expense).join(", ")).toBe("G 7.00, F 6.00, E 5.00, D 4.00, C 3.00, Other 3.00");
  expect(new Set(expense.slices.map(({ color }) => color)).size).toBe(6);
});

test("a pie's slices are the chosen categories, or the parts of a lone one", async () => {
  const food = await spendOn("Food", "1");
  const fruit = await spendOn("Fruit", "2", food);
  await spendOn("Bread", "4", food);
  const rent = await spendOn("Rent", "8");
  const pieOf = async (...chosen) =>
    (await draw({ type: "pie", categoryIds: chosen.map(({ id }) => id) })).pies[0];

  expect(slicesOf(await pieOf(fruit, rent))).toEqual(["Rent 8.00", "Fruit 2.00"]);
  expect(slicesOf(await pieOf(food, fruit, rent))).toEqual(["Rent 8.00", "Food 7.00"]);
  const lone = await pieOf(food);
  expect(slicesOf(lone)).toEqual(["Bread 4.00", "Fruit 2.00", "Food 1.00"]);
  expect(new Set(lone.slices.map(({ color }) => color)).size).toBe(3);
});

test("a filter that deletions have emptied matches nothing, and its chart stays editable", async () => {
  const food = await user.addCategory("Food");
  const fruit = await spendOn("Fruit", "2", food);
  const spare = await user.addAccount("EUR");
  const deletions = [
    [`/categories/${food.id}`, "categoryIds", fruit],
    [`/accounts/${spare.id}`, "accountIds", spare],
  ];
  for (const [deleted, filter, { id }] of deletions) {
    const chart = await addChart({ [filter]: [id] });
    const path = `/charts/${chart.id}`;
    await user.delete(deleted);
    const emptied = { ...chart, [filter]: [] };
    expect(await dataOf(chart)).toMatchObject({ chart: emptied, expense: "0.00", kinds: [] });

    const renamed = { ...emptied, name: "Renamed" };
    expect(await user.patch(path, renamed)).toEqual(renamed);
    await user.patch(path, { [filter]: null });
    expect((await dataOf(chart)).expense).toBe("2.00");
  }
});

test("another user's chart, account or category does not exist", async () => {
  const other = await server.newUser();
  const theirs = `/charts/${(await other.post("/charts", WEEK)).id}`;
  const accountIds = [euros.id, (await other.addAccount("EUR")).id];
  const categoryIds = [(await other.addCategory("Theirs")).id];
  const replies = [
    await user.send("GET", theirs),
    await user.send("GET", `${theirs}/data`),
    await user.send("PATCH", theirs, {}),
    await user.send("DELETE", theirs),
    await create({ accountIds }),
    await create({ categoryIds }),
    await user.send("PATCH", `/charts/${(await addChart()).id}`, { accountIds }),
  ];
  expect(replies.map(({ status }) => status)).toEqual(Array(7).fill(404));
});

test("the free plan holds two charts however requests race, and a repeat is not a third", async () => {
  await user.setPro(false);
  const replies = await Promise.all([1, 2, 3, 4].map(() => create()));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 402, 402]);

  const [first] = (await user.get("/charts")).items;
  expect(await addChart({ id: first.id })).toEqual(first);
  expect((await create({ id: first.id, accountIds: [euros.id] })).status).toBe(409);
  await user.delete(`/charts/${first.id}`);
  expect((await create()).status).toBe(201);
});

test("after a lapse every chart is drawn and editable, and only a new one is refused", async () => {
  const all = [await addChart(), await addChart(), await addChart()];
  await user.setPro(false);
  all[0] = await user.patch(`/charts/${all[0].id}`, { type: "line" });
  expect((await user.get("/charts")).items).toEqual(all);
  expect((await dataOf(all[2])).periods).toHaveLength(7);
  expect((await create()).body.error).toMatchObject({
    code: "plan_limit",
    fields: { charts: expect.any(String) },
  });
});
