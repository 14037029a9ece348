import { randomUUID } from "node:crypto";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { TODAY } from "@homesum/test/support/test-server.ts";
import { beforeEach, expect, test } from "vitest";

const server = serverForFile();
const WALLET = { name: "Wallet", kind: "cash", currency: "EUR", openingBalance: "10" };
let user;
beforeEach(async () => {
  user = await server.newUser();
});
const balanceOf = async ({ id }) => (await user.get(`/accounts/${id}`)).balance;
const change = ({ id }, changes) => user.send("PATCH", `/accounts/${id}`, changes);

test.each([
  [{ openingBalance: "12.345" }, "openingBalance"],
  [{ openingBalance: "-1" }, "openingBalance"],
  [{ openingBalance: 10 }, "openingBalance"],
  [{ openingBalance: "1,5" }, "openingBalance"],
  [{ openingBalance: "1".repeat(21) }, "openingBalance"],
  [{ openingDate: "2027-01-08" }, "openingDate"],
  [{ openingDate: "2026-02-30" }, "openingDate"],
  [{ name: " " }, "name"],
  [{ name: "x".repeat(41) }, "name"],
  [{ name: "a\0b" }, "name"],
  [{ currency: "eur" }, "currency"],
  [{ emoji: "ab" }, "emoji"],
  [{ emoji: "🏦🏦" }, "emoji"],
  [{ color: "red" }, "color"],
])("%j is refused beside its field", async (given, field) => {
  const { status, body } = await user.send("POST", "/accounts", { ...WALLET, ...given });
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
});

test.each([
  { currency: "LYD", openingBalance: "12.345" },
  { currency: "SHIB", openingBalance: "50000000.123456789012345678" },
  { kind: "card", openingBalance: "-684.2" },
  { name: "🍜".repeat(40) },
  { emoji: "🇻🇳" },
  { emoji: "👩🏽‍💻" },
  { emoji: "🗝️" },
])("%j is kept whole", async (given) => {
  expect(await user.post("/accounts", { ...WALLET, ...given })).toMatchObject(given);
});

test("a repeated create writes nothing, and one with other values is a conflict", async () => {
  const draft = { ...WALLET, id: randomUUID() };
  const [first, second] = await Promise.all([
    user.post("/accounts", draft),
    user.post("/accounts", { ...draft, openingBalance: "10.00" }),
  ]);
  expect(second).toEqual(first);
  expect((await user.send("POST", "/accounts", { ...draft, name: "Purse" })).status).toBe(409);
  expect((await user.get("/accounts")).items).toEqual([first]);
});

test("the currency is locked once there is a transaction", async () => {
  const account = await user.addAccount("EUR", "5");
  expect((await change(account, { currency: "USD" })).status).toBe(200);
  await user.add("expense", account, "1", TODAY);
  const { status, body } = await change(account, { currency: "JPY" });
  expect([status, body.error.code]).toEqual([409, "currency_locked"]);
});

test("Set balance records the difference once, even if its repeat comes late", async () => {
  const account = await user.addAccount("EUR", "100");
  const request = { id: randomUUID(), balance: "80.50" };
  const path = `/accounts/${account.id}/balance`;
  expect((await user.post(path, request)).balance).toBe("80.5");
  await user.add("expense", account, "0.5", TODAY);
  expect((await user.post(path, request)).balance).toBe("80");
  expect(await user.get(`/transactions/${request.id}`)).toMatchObject({
    type: "adjustment",
    amount: "-19.5",
  });
  expect((await user.send("POST", path, { ...request, balance: "70" })).status).toBe(409);
});

test("deleting an account changes no other balance", async () => {
  const [a, b] = [await user.addAccount("USD", "500", { name: "A" }), await user.addAccount("EUR")];
  await user.add("transfer", a, "220", TODAY, { toAccountId: b.id, toAmount: "200" });
  await user.add("transfer", b, "9", TODAY, { toAccountId: a.id, toAmount: "10", note: "Back" });
  await user.add("expense", a, "1", "2027-02-01");
  expect(await user.get(`/accounts/${a.id}/usage`)).toEqual({
    transactions: 3,
    transfers: 2,
    upcoming: 1,
    schedules: 0,
    goals: 0,
  });

  await user.delete(`/accounts/${a.id}`);
  expect(await balanceOf(b)).toBe("191");
  expect((await user.get("/transactions")).items).toMatchObject([
    { type: "adjustment", amount: "-9", note: "Back" },
    { type: "adjustment", amount: "200", note: "Transfer from A" },
  ]);
});

test("only an account at zero with nothing upcoming is archived, and then it takes no changes", async () => {
  const account = await user.addAccount("EUR", "5");
  expect((await change(account, { archived: true })).status).toBe(409);
  const spent = await user.add("expense", account, "5", TODAY);
  const upcoming = await user.add("income", account, "1", "2027-02-01");
  expect((await change(account, { archived: true })).status).toBe(409);
  await user.delete(`/transactions/${upcoming.id}`);
  expect((await change(account, { archived: true })).status).toBe(200);

  const refused = [
    await change(account, { openingBalance: "6" }),
    await user.send("DELETE", `/transactions/${spent.id}`),
    await user.send("PATCH", `/transactions/${spent.id}`, { amount: "4" }),
    await user.send("POST", `/transactions/${upcoming.id}/restore`),
    await user.send("POST", `/accounts/${account.id}/balance`, { balance: "1" }),
  ];
  expect(refused.map(({ status }) => status)).toEqual([409, 409, 409, 409, 409]);
  expect(await user.get("/net-worth")).toMatchObject({
    accounts: [],
    movedAccounts: [{ converted: "-5.00" }],
  });
});

test("the free plan holds two accounts however requests race, and an archived one frees its slot", async () => {
  await user.setPro(false);
  const empty = { ...WALLET, openingBalance: "0" };
  const replies = await Promise.all([1, 2, 3, 4].map(() => user.send("POST", "/accounts", empty)));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 402, 402]);

  const [first] = (await user.get("/accounts")).items;
  await change(first, { archived: true });
  await user.post("/accounts", empty);
  expect((await change(first, { archived: false })).status).toBe(402);
});

test("accounts keep the order that the user gives them", async () => {
  const [a, b, c] = [
    await user.addAccount("EUR"),
    await user.addAccount("USD"),
    await user.addAccount("JPY"),
  ];
  expect(new Set([a.color, b.color, c.color]).size).toBe(3);
  await user.post("/accounts/order", { ids: [c.id, a.id] });
  expect((await user.get("/net-worth")).accounts.map(({ id }) => id)).toEqual([c.id, a.id, b.id]);
});
