import { postedDates, scheduleDraft } from "@homesum/test/support/schedule-calls.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { NOON, TODAY } from "@homesum/test/support/test-server.ts";
import { beforeEach, expect, test, vi } from "vitest";
import { dailyJob } from "../catch-up/daily-job.ts";

const TOMORROW = "2027-01-08";
const TOMORROW_NOON = `${TOMORROW}T12:00Z`;
const send = vi.fn();
const server = serverForFile({ services: { pushSender: { send } } });
let user;
let account;
beforeEach(async () => {
  send.mockReset().mockResolvedValue("sent");
  await server.sql`delete from profiles`;
  user = await server.newUser();
  account = await user.addAccount("EUR");
  await schedule(TODAY, { frequency: "daily", template: { note: "Loan of 900" } });
  await user.post("/push-token", { token: "phone" });
});
const schedule = (startDate, more) =>
  user.post("/schedules", scheduleDraft(account, startDate, more));

async function tokensAlertedAt(now, runtime = server.runtime) {
  send.mockClear();
  server.setNow(now);
  await dailyJob.run(runtime, {}, {});
  return send.mock.calls.map(([token]) => token).sort();
}

async function addTablet() {
  const tablet = await server.newUser({ email: user.email });
  await tablet.post("/push-token", { token: "tablet" });
}

test("tomorrow's charges are announced without amounts, also after the app caught up first", async () => {
  await schedule(TOMORROW);
  await schedule(TOMORROW, { status: "paused" });
  await schedule(TOMORROW, { template: { type: "income" } });
  await schedule("2027-01-09");
  await user.post("/catch-up");
  expect(await tokensAlertedAt(NOON)).toEqual(["phone"]);
  expect(send.mock.calls[0][1]).toEqual({
    title: "Due tomorrow",
    body: "2 scheduled payments are due tomorrow.",
    date: TOMORROW,
  });
});

test("a day is announced once, and a day without charges not at all", async () => {
  await tokensAlertedAt(NOON);
  await user.patch("/profile", { timeZone: "Europe/Berlin" });
  await user.post("/push-token", { token: "phone" });
  expect(await tokensAlertedAt(NOON)).toEqual([]);
  expect(await tokensAlertedAt(TOMORROW_NOON)).toEqual(["phone"]);
  await user.delete(`/accounts/${account.id}`);
  expect(await tokensAlertedAt("2027-01-09T12:00Z")).toEqual([]);
});

test.each([
  ["Pacific/Pago_Pago", "2027-01-08T00:00-11:00", "2027-01-08T09:00-11:00"],
  ["Pacific/Kiritimati", "2027-01-09T00:00+14:00", "2027-01-09T09:00+14:00"],
  ["America/Los_Angeles", "2027-03-14T00:00-08:00", "2027-03-14T09:00-07:00"],
  ["Europe/Lisbon", "2027-10-31T00:00+01:00", "2027-10-31T09:00+00:00"],
])("in %s the run at %s defers the alert until %s", async (timeZone, midnight, morning) => {
  await user.patch("/profile", { timeZone });
  expect(await tokensAlertedAt(midnight)).toEqual([]);
  expect(await tokensAlertedAt(Date.parse(morning) - 1)).toEqual([]);
  expect(await tokensAlertedAt(morning)).toEqual(["phone"]);
});

test("a deferred alert does not defer posting", async () => {
  await tokensAlertedAt(`${TOMORROW}T00:00Z`);
  expect(await postedDates(user)).toEqual([TODAY, TOMORROW]);
});

test.each([
  ["signing out", () => user.post("/auth/sign-out")],
  ["withdrawing the token", () => user.delete("/push-token")],
  [
    "another user on the device",
    async () => (await server.newUser()).post("/push-token", { token: "phone" }),
  ],
])("%s ends that device's alerts alone", async (_name, end) => {
  await addTablet();
  await end();
  expect(await tokensAlertedAt(NOON)).toEqual(["tablet"]);
});

test("a new token replaces the old, and one that the service has dropped is forgotten", async () => {
  await user.post("/push-token", { token: "renewed" });
  send.mockResolvedValue("unregistered");
  expect(await tokensAlertedAt(NOON)).toEqual(["renewed"]);
  expect(await tokensAlertedAt(TOMORROW_NOON)).toEqual([]);
});

test("a failed alert undoes no posting, and is tried again for that device alone", async () => {
  await addTablet();
  send.mockImplementation((token) =>
    token === "phone" ? Promise.reject(new Error("down")) : "sent",
  );
  expect(await tokensAlertedAt(NOON)).toEqual(["phone", "tablet"]);
  expect(await postedDates(user)).toEqual([TODAY]);
  expect(await tokensAlertedAt("2027-01-07T12:05Z")).toEqual(["phone"]);
});

test("with no sender, everything else works", async () => {
  expect(await tokensAlertedAt(NOON, { ...server.runtime, pushSender: undefined })).toEqual([]);
  expect(await postedDates(user)).toEqual([TODAY]);
});

test("a token that no push service would give is refused", async () => {
  for (const token of ["", "a\0b", "x".repeat(1025), 7]) {
    expect((await user.send("POST", "/push-token", { token })).status).toBe(422);
  }
});
