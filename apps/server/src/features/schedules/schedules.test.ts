import { randomUUID } from "node:crypto";
import { scheduleSchema } from "@homesum/domain/schedules/schemas.ts";
import { postedDates, scheduleDraft } from "@homesum/test/support/schedule-calls.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { TODAY, YESTERDAY } from "@homesum/test/support/test-server.ts";
import { beforeEach, expect, test } from "vitest";

const server = serverForFile();
let user;
let dollars;
beforeEach(async () => {
  user = await server.newUser();
  dollars = await user.addAccount("USD");
});
const create = (more) => user.send("POST", "/schedules", scheduleDraft(dollars, YESTERDAY, more));
const change = ({ id }, changes) => user.send("PATCH", `/schedules/${id}`, changes);

test("saving a schedule posts nothing, and shows it as due", async () => {
  const { status, body } = await create();
  expect(status).toBe(201);
  expect(scheduleSchema.parse(body)).toEqual(body);
  expect(body).toMatchObject({ nextDate: YESTERDAY, status: "active", due: 1, currency: "USD" });
  expect((await user.get("/schedules")).items).toEqual([body]);
  expect(await postedDates(user)).toEqual([]);
});

test("the list is ordered by nextDate, with paused schedules last", async () => {
  await create({ startDate: "2026-03-15", status: "paused" });
  await create({ startDate: "2027-01-20" });
  await create({ startDate: "2027-01-10" });
  const startDates = (await user.get("/schedules")).items.map(({ startDate }) => startDate);
  expect(startDates).toEqual(["2027-01-10", "2027-01-20", "2026-03-15"]);
});

test("a repeated create writes nothing, also after it has posted", async () => {
  const savings = await user.addAccount("USD");
  const draft = { id: randomUUID(), template: { type: "transfer", toAccountId: savings.id } };
  await create(draft);
  await user.post("/catch-up");
  expect((await create(draft)).body.nextDate).toBe("2027-02-06");
  expect((await create({ ...draft, frequency: "daily" })).status).toBe(409);
  expect((await user.get("/schedules")).items).toHaveLength(1);
});

test.each([
  [{ template: { type: "adjustment" } }, "template.type"],
  [{ template: { amount: "1,5" } }, "template.amount"],
  [{ template: { amount: "0" } }, "template.amount"],
  [{ template: { amount: "1.001" } }, "template.amount"],
  [{ template: { type: "transfer" } }, "template.toAccountId"],
  [{ frequency: "hourly" }, "frequency"],
  [{ startDate: "2101-01-01" }, "startDate"],
])("%j is refused beside %s", async (given, field) => {
  for (const { status, body } of [
    await create(given),
    await change((await create()).body, given),
  ]) {
    expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
  }
});

test("an edit changes only what it names, and only future postings", async () => {
  const { body: rent } = await create({ template: { note: "Rent" } });
  await user.post("/catch-up");
  const { body } = await change(rent, { template: { amount: "12" }, nextDate: TODAY });
  expect(body).toMatchObject({ template: { amount: "12", note: "Rent" }, nextDate: "2027-02-06" });
  server.setNow("2027-02-06T00:00:00Z");
  await user.post("/catch-up");
  await user.delete(`/schedules/${rent.id}`);
  expect((await user.get("/transactions")).items).toMatchObject([
    { amount: "12", scheduleId: null },
    { amount: "10", scheduleId: null },
  ]);
});

test("the free plan holds three active schedules, also when requests race", async () => {
  await user.setPro(false);
  const replies = await Promise.all(Array.from({ length: 5 }, () => create()));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 201, 402, 402]);

  const [first] = (await user.get("/schedules")).items;
  await change(first, { status: "paused" });
  expect((await create()).status).toBe(201);
  const { status, body } = await change(first, { status: "active" });
  expect([status, Object.keys(body.error.fields)]).toEqual([402, ["schedules"]]);
});

test("after a lapse, schedules stay editable and go on posting at their own rate", async () => {
  const rate = { customRate: "1.25", customRateBase: "EUR", customRateQuote: "USD" };
  const [{ body: first }] = await Promise.all([1, 2, 3, 4].map(() => create({ template: rate })));
  await user.setPro(false);
  expect(
    (await change(first, { status: "active", template: { note: "Gym", ...rate } })).status,
  ).toBe(200);
  expect((await change(first, { template: { customRate: "2" } })).status).toBe(402);
  expect((await user.post("/catch-up")).posted).toBe(4);
  expect((await user.get("/transactions")).items[0].converted).toBe("8.00");
});

test("a schedule on an archived account resumes only once it has moved to another", async () => {
  const { body: gym } = await create();
  await user.patch(`/accounts/${dollars.id}`, { archived: true });
  expect((await user.post("/catch-up")).posted).toBe(0);
  for (const { body } of [await create(), await change(gym, { status: "active" })]) {
    expect(body.error.code).toBe("account_archived");
  }
  const card = await user.addAccount("USD");
  const { body } = await change(gym, { status: "active", template: { accountId: card.id } });
  expect(body).toMatchObject({ status: "active", nextDate: "2027-02-06" });
  expect((await change(gym, { template: { accountId: dollars.id } })).status).toBe(409);
});

test("another user's schedule or account is not found", async () => {
  const { body: mine } = await create();
  const other = await server.newUser();
  const replies = await Promise.all([
    other.send("GET", `/schedules/${mine.id}`),
    other.send("PATCH", `/schedules/${mine.id}`, { status: "paused" }),
    other.send("DELETE", `/schedules/${mine.id}`),
    other.send("POST", "/schedules", scheduleDraft(dollars, TODAY)),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect(await user.get(`/schedules/${mine.id}`)).toEqual(mine);
});
