import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { TODAY } from "@homesum/test/support/test-server.ts";
import { beforeEach, expect, test } from "vitest";

const server = serverForFile();
let user;
let savings;
beforeEach(async () => {
  user = await server.newUser();
  savings = await user.addAccount("EUR", "600");
});
const create = ({ id }, more) =>
  user.send("POST", "/goals", { accountId: id, target: "1200", ...more });
const addGoal = async (account, more) => (await create(account, more)).body;
const change = ({ id }, changes) => user.send("PATCH", `/goals/${id}`, changes);

test("600 of 1,200 with six months to go is 50% and 100 a month", async () => {
  const goal = await addGoal(savings, { deadline: "2027-07-07" });
  expect(goal).toMatchObject({
    progress: 0.5,
    percent: 50,
    monthsLeft: 6,
    monthlyNeed: "100.00",
    deadlinePassed: false,
    account: savings,
  });
  expect((await user.get("/goals")).items).toEqual([goal]);
});

test("progress follows today's balance", async () => {
  const path = `/goals/${(await addGoal(savings)).id}`;
  await user.add("income", savings, "300", TODAY);
  await user.add("income", savings, "900", "2027-01-08");
  expect(await user.get(path)).toMatchObject({
    progress: 0.75,
    remaining: "300",
    monthlyNeed: null,
  });
  server.setNow("2027-01-08T12:00:00Z");
  expect(await user.get(path)).toMatchObject({ progress: 1, remaining: "0", reached: true });
});

test("a deadline passes at the user's own midnight, and can then be lifted", async () => {
  const goal = await addGoal(savings, { deadline: TODAY });
  expect(goal.deadlinePassed).toBe(false);
  await user.patch("/profile", { timeZone: "Pacific/Auckland" });
  expect((await change(goal, { target: "700" })).body).toMatchObject({
    deadlinePassed: true,
    monthlyNeed: "100.00",
  });
  expect((await change(goal, { deadline: null })).body.deadlinePassed).toBe(false);
});

test.each(["0", "-5", "12.345", 1200])("a target of %j is refused", async (target) => {
  const replies = [
    await create(savings, { target }),
    await change(await addGoal(savings), { target }),
  ];
  for (const { status, body } of replies) {
    expect([status, Object.keys(body.error.fields)]).toEqual([422, ["target"]]);
  }
});

test("an account has one goal, and an archived one takes none", async () => {
  const replies = await Promise.all([create(savings), create(savings)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
  const second = await addGoal(await user.addAccount("EUR"));
  expect((await change(second, { accountId: savings.id })).body.error.code).toBe("goal_exists");

  const closed = await user.addAccount("EUR");
  await user.patch(`/accounts/${closed.id}`, { archived: true });
  expect((await create(closed)).body.error.code).toBe("account_archived");
});

test("a target never changes its currency unasked", async () => {
  const goal = await addGoal(savings);
  const dong = await user.addAccount("VND");
  expect((await user.send("PATCH", `/accounts/${savings.id}`, { currency: "VND" })).status).toBe(
    409,
  );
  expect((await change(goal, { accountId: dong.id })).status).toBe(422);
  expect((await change(goal, { accountId: dong.id, target: "30000000" })).body.account).toEqual(
    dong,
  );
});

test("a goal goes with its account", async () => {
  await addGoal(savings);
  await user.delete(`/accounts/${savings.id}`);
  expect(await server.sql`select from goals where user_id = ${user.id}`).toHaveLength(0);
});

test("another user's goal or account does not exist", async () => {
  const other = await server.newUser();
  const account = await other.addAccount("EUR");
  const theirs = await other.post("/goals", { accountId: account.id, target: "1" });
  const replies = [
    await user.send("GET", `/goals/${theirs.id}`),
    await user.send("DELETE", `/goals/${theirs.id}`),
    await change(theirs, { target: "2" }),
    await create(account),
    await change(await addGoal(savings), { accountId: account.id }),
  ];
  expect(replies.map(({ status }) => status)).toEqual(Array(5).fill(404));
});

test("the free plan holds one goal however requests race, and a repeat is not a second", async () => {
  await user.setPro(false);
  const both = [savings, await user.addAccount("EUR")];
  const replies = await Promise.all(both.map((account) => create(account)));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 402]);

  const [goal] = (await user.get("/goals")).items;
  expect(await addGoal(goal.account, { id: goal.id, target: "1200.00" })).toEqual(goal);
  expect((await create(goal.account, { id: goal.id, target: "5" })).body.error.code).toBe(
    "id_taken",
  );
  await user.delete(`/goals/${goal.id}`);
  expect((await create(savings)).status).toBe(201);
});

test("after a lapse every goal is listed and editable, and only a new one is refused", async () => {
  const spare = await user.addAccount("EUR");
  const [, second] = [await addGoal(savings), await addGoal(await user.addAccount("USD"))];
  await user.setPro(false);
  await change(second, { target: "50" });
  expect((await user.get("/goals")).items.map(({ target }) => target)).toEqual(["1200", "50"]);
  expect(Object.keys((await create(spare)).body.error.fields)).toEqual(["goals"]);
});
