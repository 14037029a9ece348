import { randomUUID } from "node:crypto";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { TODAY, YESTERDAY } from "@homesum/test/support/test-server.ts";
import { beforeEach, expect, test } from "vitest";

const server = serverForFile();
let user;
let dollars;
let dong;
beforeEach(async () => {
  user = await server.newUser();
  dollars = await user.addAccount("USD", "100", { name: "Client income" });
  dong = await user.addAccount("VND", "0", { name: "Ví Hà Nội" });
});
const balances = async () => (await user.get("/accounts")).items.map(({ balance }) => balance);
const change = ({ id }, changes) => user.send("PATCH", `/transactions/${id}`, changes);
const expense = (more) => ({
  type: "expense",
  accountId: dollars.id,
  amount: "1",
  date: TODAY,
  ...more,
});

test("a balance counts what is dated up to today", async () => {
  await user.add("income", dollars, "30", YESTERDAY);
  await user.add("transfer", dollars, "50", TODAY, { toAccountId: dong.id, toAmount: "1250000" });
  await user.add("expense", dollars, "7", "2027-01-08");
  expect(await balances()).toEqual(["80", "1250000"]);
  server.setNow("2027-01-08T00:00:00Z");
  expect(await balances()).toEqual(["73", "1250000"]);
});

test("crypto keeps all 18 decimals", async () => {
  const ether = await user.addAccount("ETH", "1.123456789012345678");
  await user.add("expense", ether, "0.000000000000000001", TODAY);
  expect((await balances()).at(-1)).toBe("1.123456789012345677");
});

test("a date made late in Los Angeles is the same date in Auckland", async () => {
  server.setNow("2027-03-01T23:30:00-08:00");
  await user.patch("/profile", { timeZone: "America/Los_Angeles" });
  const { id } = await user.add("expense", dollars, "1", (await user.get("/net-worth")).date);
  await user.patch("/profile", { timeZone: "Pacific/Auckland" });
  expect((await user.get(`/transactions/${id}`)).date).toBe("2027-03-01");
  expect((await user.get("/net-worth")).date).toBe("2027-03-02");
});

test("a malformed entry is refused beside its field", async () => {
  const savings = await user.addAccount("USD");
  const cases = [
    [{ amount: "0" }, "amount"],
    [{ amount: "-1" }, "amount"],
    [{ amount: "1.001" }, "amount"],
    [{ amount: "1e3" }, "amount"],
    [{ date: "07/01/2027" }, "date"],
    [{ date: "1969-12-31" }, "date"],
    [{ note: "x".repeat(501) }, "note"],
    [{ toAccountId: dong.id }, "toAccountId"],
    [{ type: "transfer" }, "toAccountId"],
    [{ type: "transfer", toAccountId: dollars.id }, "toAccountId"],
    [{ type: "transfer", toAccountId: dong.id }, "toAmount"],
    [{ type: "transfer", toAccountId: savings.id, toAmount: "2" }, "toAmount"],
    [{ customRate: "2" }, "customRate"],
    [{ customRate: "2", customRateBase: "USD", customRateQuote: "JPY" }, "customRate"],
  ];
  for (const [given, field] of cases) {
    const { status, body } = await user.send("POST", "/transactions", expense(given));
    expect([given, status, Object.keys(body.error.fields)]).toEqual([given, 422, [field]]);
  }
});

test("moving an entry to another currency asks for the amount again", async () => {
  const spent = await user.add("expense", dollars, "50", TODAY);
  expect((await change(spent, { accountId: dong.id })).body.error.fields).toHaveProperty("amount");
  await change(spent, { accountId: dong.id, amount: "1250000" });
  expect(await balances()).toEqual(["100", "-1250000"]);
});

test("what a transfer received follows its amount only within one currency", async () => {
  const savings = await user.addAccount("USD");
  const transfer = await user.add("transfer", dollars, "50", TODAY, {
    toAccountId: dong.id,
    toAmount: "1250000",
  });
  expect((await change(transfer, { amount: "51", date: YESTERDAY })).body.toAmount).toBe("1250000");
  expect((await change(transfer, { toAccountId: savings.id })).body.toAmount).toBe("51");
  expect((await change(transfer, { amount: "52" })).body.toAmount).toBe("52");
  expect((await change(transfer, { toAccountId: dong.id })).body.error.fields).toHaveProperty(
    "toAmount",
  );
  expect((await change(transfer, { type: "income" })).body).toMatchObject({
    toAccountId: null,
    toAmount: null,
  });
  expect(await balances()).toEqual(["152", "0", "0"]);
});

test("a batch is saved whole or not at all, and its repeat writes nothing", async () => {
  const items = Array.from({ length: 1000 }, () => expense({ id: randomUUID(), amount: "0.01" }));
  const broken = await user.send("POST", "/transactions/batch", {
    items: items.with(700, expense({ amount: "0.001" })),
  });
  expect(Object.keys(broken.body.error.fields)).toEqual(["items.700.amount"]);
  expect(
    (await user.send("POST", "/transactions/batch", { items: [...items, expense()] })).status,
  ).toBe(422);
  expect(await balances()).toEqual(["100", "0"]);

  const saved = await user.post("/transactions/batch", { items });
  expect(await user.post("/transactions/batch", { items })).toEqual(saved);
  expect(await balances()).toEqual(["90", "0"]);
});

test("pages hold each of an account's transactions once, newest first", async () => {
  const items = Array.from({ length: 23 }, (_, at) => ({
    ...expense({ note: String(at), date: at < 11 ? YESTERDAY : TODAY }),
    ...(at % 3 === 0 && {
      type: "transfer",
      accountId: dong.id,
      toAccountId: dollars.id,
      toAmount: "1",
    }),
  }));
  await user.post("/transactions/batch", { items: [...items, expense({ accountId: dong.id })] });
  const notes = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await user.get(
      `/transactions?accountId=${dollars.id}&limit=5${cursor && `&cursor=${cursor}`}`,
    );
    notes.push(...page.items.map(({ note }) => note));
    cursor = page.nextCursor;
  }
  expect(notes).toEqual(items.map(({ note }) => note).reverse());
});

test.each([
  ["CAFE", ["Café Đà Lạt"]],
  ["da lat", ["Café Đà Lạt"]],
  ["ha noi", ["100% phở"]],
  ["client café", ["Café Đà Lạt"]],
  ["14,99", ["Café Đà Lạt"]],
  ["25.000", ["100% phở"]],
  ["25 000", ["100% phở"]],
  ["%", ["100% phở"]],
  ["_", []],
  ["' or 1=1 --", []],
])("searching for %j finds %j", async (words, notes) => {
  await user.add("expense", dollars, "14.99", TODAY, { note: "Café Đà Lạt" });
  await user.add("expense", dong, "25000", TODAY, { note: "100% phở" });
  const { items } = await user.get(`/transactions?q=${encodeURIComponent(words)}`);
  expect(items.map(({ note }) => note)).toEqual(notes);
});

test("a custom rate converts its transaction, also under a later primary, and revalues no balance", async () => {
  await server.setRates(TODAY, { VND: "25400", EUR: "0.9" });
  await user.patch("/profile", { primaryCurrency: "VND" });
  const { id } = await user.add("income", dollars, "100", TODAY, {
    customRate: "25000",
    customRateBase: "USD",
    customRateQuote: "VND",
  });
  expect((await user.get("/net-worth")).total).toBe("5080000");
  const convertedTo = async (primaryCurrency) => {
    await user.patch("/profile", { primaryCurrency });
    return (await user.get(`/transactions/${id}`)).converted;
  };
  expect([await convertedTo("VND"), await convertedTo("EUR"), await convertedTo("USD")]).toEqual([
    "2500000",
    "88.58",
    "100.00",
  ]);
});

test("after a lapse a custom rate stays through edits and Undo, but cannot change", async () => {
  const rate = { customRate: "1.1", customRateBase: "EUR", customRateQuote: "USD" };
  const spent = await user.add("expense", dollars, "11", TODAY, rate);
  await user.setPro(false);
  expect((await change(spent, { ...rate, customRate: "1.10" })).body).toEqual(spent);
  expect((await change(spent, { customRate: "1.2" })).status).toBe(402);
  expect((await user.send("POST", "/transactions", expense(rate))).status).toBe(402);

  await user.delete(`/transactions/${spent.id}`);
  expect(await balances()).toEqual(["100", "0"]);
  await user.post(`/transactions/${spent.id}/restore`);
  expect(await user.post(`/transactions/${spent.id}/restore`)).toEqual(spent);
  expect(await balances()).toEqual(["89", "0"]);
});
