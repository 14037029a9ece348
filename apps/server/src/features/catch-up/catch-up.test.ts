import { postedDates, scheduleDraft } from "@homesum/test/support/schedule-calls.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { TODAY, YESTERDAY } from "@homesum/test/support/test-server.ts";
import { beforeEach, expect, test } from "vitest";

const server = serverForFile();
let user;
let euros;
beforeEach(async () => {
  user = await server.newUser();
  euros = await user.addAccount("EUR", "1000");
});
const daily = { frequency: "daily" };
const schedule = (startDate, more) =>
  user.post("/schedules", scheduleDraft(euros, startDate, more));
const read = ({ id }) => user.get(`/schedules/${id}`);
const change = ({ id }, changes) => user.patch(`/schedules/${id}`, changes);
async function catchUp(now) {
  if (now) server.setNow(now);
  return (await user.post("/catch-up")).posted;
}
async function transferFrom(currency, amount, startDate) {
  const { id: accountId } = await user.addAccount(currency);
  return schedule(startDate, {
    template: { type: "transfer", accountId, toAccountId: euros.id, amount },
  });
}

test("a monthly expense from yesterday posts once, and is next due in a month", async () => {
  const rent = await schedule(YESTERDAY, { template: { note: "Rent" } });
  expect([await catchUp(), await catchUp()]).toEqual([1, 0]);
  expect((await user.get("/transactions")).items).toMatchObject([
    { type: "expense", amount: "10", note: "Rent", date: YESTERDAY, scheduleId: rent.id },
  ]);
  expect(await read(rent)).toMatchObject({ nextDate: "2027-02-06", due: 0 });
});

test("month ends and the leap day hold from one catch-up to the next", async () => {
  const rent = await schedule("2027-01-31");
  for (const day of ["2027-02-28", "2027-03-30", "2027-04-30"]) await catchUp(day);
  await change(rent, { status: "paused" });
  await schedule("2028-02-29", { frequency: "yearly" });
  for (const day of ["2029-03-01", "2032-02-28", "2032-02-29"]) await catchUp(day);
  expect(await postedDates(user)).toEqual([
    ...["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"],
    ...["2028-02-29", "2029-02-28", "2030-02-28", "2031-02-28", "2032-02-29"],
  ]);
});

test("a year of missed days posts each of them", async () => {
  await schedule("2027-01-08", daily);
  expect(await catchUp("2028-01-07T12:00:00Z")).toBe(365);
  const dates = await postedDates(user);
  expect([new Set(dates).size, dates[0], dates.at(-1)]).toEqual([365, "2027-01-08", "2028-01-07"]);
});

test("backlogs from 1970 post over several calls, after what is due today", async () => {
  await schedule("1970-01-01", daily);
  await schedule("2015-01-01", daily);
  const rent = await schedule(TODAY);
  expect(await user.post("/catch-up")).toEqual({ posted: 25_000, more: true });
  expect((await read(rent)).due).toBe(0);
  expect(await user.post("/catch-up")).toEqual({ posted: 20_826 + 4390 + 1 - 25_000, more: false });
  expect((await user.get("/net-worth")).total).toBe("-251170.00");
});

test("a pause posts nothing, then or later", async () => {
  const gym = await schedule(YESTERDAY);
  expect((await change(gym, { status: "paused" })).due).toBe(0);
  expect(await catchUp("2027-04-06T12:00:00Z")).toBe(0);
  expect((await change(gym, { status: "active" })).nextDate).toBe("2027-05-06");
  expect([await catchUp(), await catchUp("2027-05-06")]).toEqual([0, 1]);
});

test("a deleted or re-dated posting does not come back, whatever is edited", async () => {
  const coffee = await schedule(YESTERDAY, daily);
  await catchUp();
  const [first, second] = (await user.get("/transactions")).items;
  await user.delete(`/transactions/${first.id}`);
  await user.patch(`/transactions/${second.id}`, { date: "2026-12-01" });
  for (const changes of [
    { startDate: "2027-03-01" },
    { startDate: "2027-01-01" },
    { frequency: "weekly" },
    daily,
  ]) {
    await change(coffee, changes);
    expect(await catchUp()).toBe(0);
  }
  expect(await catchUp("2027-01-08")).toBe(1);
});

test("flying over the date line posts each day once", async () => {
  const coffee = await schedule(TODAY, daily);
  await user.patch("/profile", { timeZone: "Pacific/Kiritimati" });
  expect(await catchUp("2027-01-07T10:30:00Z")).toBe(2);
  await user.patch("/profile", { timeZone: "Pacific/Pago_Pago" });
  await change(coffee, { status: "paused" });
  expect((await change(coffee, { status: "active" })).nextDate).toBe("2027-01-09");
  expect(await catchUp("2027-01-09T10:30:00Z")).toBe(0);
  await user.patch("/profile", { timeZone: "Pacific/Kiritimati" });
  await catchUp();
  expect(await postedDates(user)).toEqual([TODAY, "2027-01-08", "2027-01-09", "2027-01-10"]);
});

test("a repeating transfer takes the rate of each date", async () => {
  await server.setRates("2026-12-01", { EUR: "0.9" });
  await server.setRates("2027-01-01", { EUR: "0.95" });
  await transferFrom("USD", "100", "2026-12-05");
  await catchUp();
  expect((await user.get("/transactions")).items.map(({ toAmount }) => toAmount)).toEqual([
    "95",
    "90",
  ]);
});

test("a transfer that cannot be priced waits, says why, and holds up no other", async () => {
  await server.setRates("2027-01-01", { EUR: "0.9", IDR: "16000", BTC: "0.00001" });
  const unpriced = await transferFrom("VND", "250000", YESTERDAY);
  const tiny = await transferFrom("IDR", "1", YESTERDAY);
  const huge = await transferFrom("BTC", "9".repeat(20), YESTERDAY);
  await schedule(TODAY);
  expect(await catchUp()).toBe(1);
  expect(await Promise.all([unpriced, tiny, huge].map(read))).toMatchObject([
    { due: 1, waiting: { reason: "no_rate", currencies: ["VND"] } },
    { due: 1, waiting: { reason: "too_small", currencies: ["EUR"] } },
    { due: 1, waiting: { reason: "too_large", currencies: ["EUR"] } },
  ]);
  await server.setRates("2027-01-01", { VND: "25000" });
  expect(await catchUp()).toBe(1);
  expect((await user.get(`/accounts/${euros.id}`)).balance).toBe("999");
});

test("the snapshot is written once a day, after posting, and no figure rests on it", async () => {
  await server.setRates("2027-01-01", { EUR: "0.9" });
  const dollars = await user.addAccount("USD", "100");
  await schedule(TODAY);
  await catchUp();
  await user.add("income", euros, "5", YESTERDAY);
  await catchUp();
  await catchUp("2027-01-08");
  expect(
    await server.sql`select date, total, balances from daily_snapshots where user_id = ${user.id} order by date`,
  ).toEqual([
    { date: TODAY, total: "1080.00", balances: { [euros.id]: "990", [dollars.id]: "100" } },
    { date: "2027-01-08", total: "1085.00", balances: { [euros.id]: "995", [dollars.id]: "100" } },
  ]);

  const figures = () => Promise.all([user.get("/net-worth"), user.get("/snapshots")]);
  const before = await figures();
  await server.sql`delete from daily_snapshots`;
  expect(await figures()).toEqual(before);
});

test("it ranks once a day", async () => {
  const scoreAfterEntry = async (now) => {
    await user.add("expense", euros, "1", TODAY);
    await catchUp(now);
    const { items } = await user.get("/usage-stats");
    return Number(items.find(({ entityId }) => entityId === euros.id).score);
  };
  expect([
    await scoreAfterEntry(),
    await scoreAfterEntry(),
    await scoreAfterEntry("2027-01-08"),
  ]).toEqual([2, 2, 6]);
});
