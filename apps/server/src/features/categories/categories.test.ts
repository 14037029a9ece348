import { randomUUID } from "node:crypto";
import { categoryDraftSchema } from "@homesum/domain/categories/schemas.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { TODAY } from "@homesum/test/support/test-server.ts";
import { beforeEach, expect, test } from "vitest";

const server = serverForFile();
let user;
beforeEach(async () => {
  user = await server.newUser({ isPro: false });
});
const create = (more) =>
  user.send("POST", "/categories", { name: "Pets", kind: "expense", ...more });
const change = ({ id }, changes) => user.send("PATCH", `/categories/${id}`, changes);
const refusalOf = ({ status, body }) => [status, ...Object.keys(body.error?.fields ?? {})];

async function addChain(length) {
  const chain = [];
  while (chain.length < length) chain.push(await user.addCategory("Level", chain.at(-1)));
  return chain;
}

test("a new profile gets valid starters of both kinds, and only at its first sign-in", async () => {
  const { items } = await user.get("/categories");
  expect(new Set(items.map(({ kind }) => kind))).toEqual(new Set(["income", "expense"]));
  for (const starter of items) expect(starter).toMatchObject(categoryDraftSchema.parse(starter));

  await user.delete(`/categories/${items[0].id}`);
  const again = await server.newUser({ email: user.email });
  expect((await again.get("/categories")).items).toEqual(items.slice(1));
});

test("a subcategory starts with its parent's look, and a change touches only what it names", async () => {
  const look = { emoji: "🐾", color: "#123456" };
  const vet = await user.addCategory("Vet", await user.addCategory("Pets", null, look));
  expect(vet).toMatchObject(look);
  await change(vet, { name: "Clinic" });
  expect(await user.get(`/categories/${vet.id}`)).toEqual({ ...vet, name: "Clinic" });
});

test("a repeated create writes nothing, and one with other values is a conflict", async () => {
  const id = randomUUID();
  const [first, second] = await Promise.all([create({ id }), create({ id })]);
  expect([second.status, second.body]).toEqual([201, first.body]);
  expect((await create({ id, name: "Plants" })).status).toBe(409);
});

test("categories nest eight deep, also when a whole branch moves", async () => {
  const deep = await addChain(8);
  expect(refusalOf(await create({ parentId: deep[7].id }))).toEqual([422, "parentId"]);

  const [branch] = await addChain(3);
  expect(refusalOf(await change(branch, { parentId: deep[5].id }))).toEqual([422, "parentId"]);
  expect((await change(branch, { parentId: deep[4].id })).body.parentId).toBe(deep[4].id);
  expect((await change(branch, { parentId: null })).body.parentId).toBeNull();
});

test("no move makes a cycle, not even two at once", async () => {
  const [top, , bottom] = await addChain(3);
  expect(refusalOf(await change(top, { parentId: top.id }))).toEqual([422, "parentId"]);
  expect(refusalOf(await change(top, { parentId: bottom.id }))).toEqual([422, "parentId"]);
  const id = randomUUID();
  expect((await create({ id, parentId: id })).status).toBe(404);

  const other = await user.addCategory("Other");
  const moves = await Promise.all([
    change(top, { parentId: other.id }),
    change(other, { parentId: top.id }),
  ]);
  expect(moves.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test("a tree holds one kind, and only an unused category changes its kind", async () => {
  const [parent, child] = await addChain(2);
  const income = { kind: "income" };
  expect(refusalOf(await create({ ...income, parentId: parent.id }))).toEqual([422, "parentId"]);
  expect(refusalOf(await change(child, income))).toEqual([422, "parentId"]);
  expect(refusalOf(await change(parent, income))).toEqual([409, "kind"]);
  expect((await change(child, { ...income, parentId: null })).status).toBe(200);

  await user.add("expense", await user.addAccount("EUR"), "1", TODAY, { categoryId: parent.id });
  expect(refusalOf(await change(parent, income))).toEqual([409, "kind"]);
});

test("deleting takes the descendants, and leaves their transactions and schedules uncategorized", async () => {
  const [top, middle, bottom] = await addChain(3);
  const account = await user.addAccount("EUR", "10");
  const spent = await user.add("expense", account, "4", TODAY, { categoryId: bottom.id });
  const template = { type: "expense", accountId: account.id, amount: "1", categoryId: bottom.id };
  const { id } = await user.post("/schedules", { template, frequency: "daily", startDate: TODAY });
  expect(await user.get(`/categories/${middle.id}/usage`)).toEqual({
    subcategories: 1,
    transactions: 1,
    schedules: 1,
  });

  await user.delete(`/categories/${middle.id}`);
  expect((await user.get("/categories")).items.filter(({ name }) => name === "Level")).toEqual([
    top,
  ]);
  expect(await user.get(`/transactions/${spent.id}`)).toEqual({ ...spent, categoryId: null });
  expect((await user.get(`/schedules/${id}`)).template.categoryId).toBeNull();
  expect((await user.get(`/accounts/${account.id}`)).balance).toBe("6");
});

test("another user's category does not exist", async () => {
  const theirs = await (await server.newUser()).addCategory("Theirs");
  const replies = [
    await user.send("GET", `/categories/${theirs.id}`),
    await user.send("GET", `/categories/${theirs.id}/usage`),
    await user.send("DELETE", `/categories/${theirs.id}`),
    await change(theirs, { name: "Mine" }),
    await create({ parentId: theirs.id }),
    await change(await user.addCategory("Mine"), { parentId: theirs.id }),
  ];
  expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(404));
});
