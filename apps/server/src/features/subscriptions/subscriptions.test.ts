import { subscriptionEndpoints } from "@homesum/domain/subscriptions/schemas.ts";
import { postedDates, scheduleDraft } from "@homesum/test/support/schedule-calls.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { beforeEach, expect, test } from "vitest";

const server = serverForFile();
let user;
let card;
beforeEach(async () => {
  user = await server.newUser();
  card = await user.addAccount("EUR");
});
const onThe = (day) => ["10", "11", "12"].map((month) => `2026-${month}-${day}`);
const pay = (amount, dates, more) =>
  Promise.all(
    dates.map((date) => user.add("expense", card, amount, date, { note: "Music", ...more })),
  );
const subscribe = (template, more) =>
  user.post(
    "/schedules",
    scheduleDraft(card, "2027-02-01", { template, isSubscription: true, ...more }),
  );
const decide = ({ id }, verb, as = user) =>
  as.send("POST", `/subscription-candidates/${id}/${verb}`);
async function suggested() {
  await user.post("/catch-up");
  return (await user.get("/subscription-candidates")).items;
}

test("three monthly charges are suggested, and Track schedules them from the next one", async () => {
  await pay("9.99", ["2026-11-07", "2026-12-07"]);
  expect(await suggested()).toEqual([]);
  await pay("10.29", ["2027-01-07"]);
  const items = await suggested();
  expect(subscriptionEndpoints.candidates.reply.parse({ items })).toEqual({ items });
  expect(items).toMatchObject([
    { payeeKey: "music", amount: "10.29", frequency: "monthly", nextDate: "2027-02-07" },
  ]);
  expect(await suggested()).toEqual(items);

  const { body: schedule } = await decide(items[0], "track");
  expect(schedule).toMatchObject({
    template: { note: "Music", amount: "10.29" },
    startDate: "2027-02-07",
    due: 0,
  });
  expect((await decide(items[0], "track")).body).toEqual(schedule);
  expect((await user.get("/subscriptions")).items).toEqual([schedule]);
  expect(await suggested()).toEqual([]);
  await user.delete(`/schedules/${schedule.id}`);
  server.setNow("2027-01-08");
  expect(await suggested()).toEqual([]);
});

test("Track keeps the 31st when the next month has none", async () => {
  server.setNow("2027-02-10");
  await pay("9.99", ["2026-11-30", "2026-12-31", "2027-01-31"]);
  await decide((await suggested())[0], "track");
  server.setNow("2027-04-01");
  await user.post("/catch-up");
  expect((await postedDates(user)).slice(3)).toEqual(["2027-02-28", "2027-03-31"]);
});

test.each(["2.99", "9.99"])(
  "%s on the 3rd and 9.99 on the 17th under one note are two plans",
  async (amount) => {
    await pay(amount, onThe("03"));
    await pay("9.99", onThe("17"));
    const both = await suggested();
    expect(both).toMatchObject([
      { amount: "9.99", frequency: "monthly", nextDate: "2027-01-17" },
      { amount, frequency: "monthly", nextDate: "2027-02-03" },
    ]);
    await decide(both[0], "track");
    server.setNow("2027-01-08");
    expect(await suggested()).toEqual([both[1]]);
  },
);

test("a dismissal holds at any price, for that frequency alone", async () => {
  await pay("2.99", onThe("03"));
  await pay("9.99", onThe("17"));
  const [first, second] = await suggested();
  expect((await decide(first, "dismiss")).status).toBe(204);
  await pay("15", onThe("20"));
  await pay("1", ["2026-12-20", "2026-12-27", "2027-01-03"]);
  expect(await suggested()).toMatchObject([{ frequency: "weekly" }, second]);
});

test("future rows, posted rows and what has a schedule are not suggested", async () => {
  await pay("5", ["2026-11-08", "2026-12-08", "2027-01-08"], { note: "Cloud" });
  await pay("9.99", onThe("03"));
  await subscribe({ note: "MUSIC", amount: "10" });
  const gym = await subscribe({ note: "Gym" }, { startDate: "2026-09-01" });
  await user.post("/catch-up");
  await user.delete(`/schedules/${gym.id}`);
  expect(await suggested()).toEqual([]);
  server.setNow("2027-01-08");
  expect(await suggested()).toMatchObject([{ note: "Cloud" }]);
});

test("Track makes no second schedule beside one that the user has made since", async () => {
  await pay("9.99", onThe("03"));
  const [candidate] = await suggested();
  const own = await subscribe({ note: "Music", amount: "9.99" }, { isSubscription: false });
  expect((await decide(candidate, "track")).body).toEqual({ ...own, isSubscription: true });
});

test("a suggestion goes when its charges do, or have long stopped", async () => {
  const [first] = await pay("60", ["2024-03-01", "2025-03-01", "2026-03-01"], { note: "Domain" });
  await pay("9.99", onThe("03"));
  expect(await suggested()).toMatchObject([
    { note: "Music" },
    { note: "Domain", frequency: "yearly" },
  ]);
  await user.patch(`/transactions/${first.id}`, { note: "Shoes" });
  expect(await suggested()).toMatchObject([{ note: "Music" }]);
  server.setNow("2027-06-01");
  expect(await suggested()).toEqual([]);
});

test("Track checks the schedule limit and the owner, and a refusal keeps the suggestion", async () => {
  await user.setPro(false);
  await Promise.all([subscribe(), subscribe(), subscribe(), pay("4", onThe("03"))]);
  const [candidate] = await suggested();
  const other = await server.newUser();
  const replies = [
    await decide(candidate, "track"),
    await decide(candidate, "track", other),
    await decide(candidate, "dismiss", other),
  ];
  expect(replies.map(({ status }) => status)).toEqual([402, 404, 404]);
  expect(await suggested()).toEqual([candidate]);
});

test("the monthly cost spreads a yearly plan, and counts only active subscriptions", async () => {
  await subscribe({ amount: "10" });
  await subscribe({ amount: "60" }, { frequency: "yearly" });
  await subscribe({ amount: "7" }, { status: "paused" });
  await subscribe({ amount: "900" }, { isSubscription: false });
  const { items, ...cost } = await user.get("/subscriptions");
  expect([items.length, cost]).toEqual([
    3,
    { currency: "EUR", monthlyCost: "15.00", unpriced: [] },
  ]);
});

test("the monthly cost is converted, and names what has no rate", async () => {
  await server.setRates("2027-01-01", { EUR: "0.9" });
  await subscribe(
    { amount: "3", accountId: (await user.addAccount("USD")).id },
    { frequency: "weekly" },
  );
  await subscribe({ amount: "99000", accountId: (await user.addAccount("VND")).id });
  expect(await user.get("/subscriptions")).toMatchObject({
    monthlyCost: "11.70",
    unpriced: ["VND"],
  });
});
