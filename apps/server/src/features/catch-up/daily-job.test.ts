import { postedDates, scheduleDraft } from "@homesum/test/support/schedule-calls.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { TODAY, YESTERDAY } from "@homesum/test/support/test-server.ts";
import { beforeEach, expect, onTestFinished, test } from "vitest";
import { startJobQueue } from "../../services/job-queue.ts";
import { dailyJob } from "./daily-job.ts";

const server = serverForFile();
beforeEach(async () => {
  await server.sql`delete from profiles`;
});

async function userPayingDaily(startDate, profile) {
  const user = await server.newUser(profile);
  const account = await user.addAccount("EUR");
  const template = { amount: "123.45", note: "Private" };
  await user.post(
    "/schedules",
    scheduleDraft(account, startDate, { frequency: "daily", template }),
  );
  return user;
}

function runAt(now) {
  server.setNow(now);
  return dailyJob.run(server.runtime, {}, {});
}

async function waitForDailyJobAt(users, expectedInstant) {
  const userIds = users.map(({ id }) => id);
  const findPendingProfiles = () => server.sql`
    select id from profiles where id in ${server.sql(userIds)} and daily_job_at <> ${expectedInstant}`;
  await expect.poll(findPendingProfiles, { timeout: 40_000 }).toHaveLength(0);
}

test.each([
  ["Pacific/Pago_Pago", "2027-01-08T00:00-11:00", "2027-01-09T00:00-11:00"],
  ["Asia/Kathmandu", "2027-01-08T00:00+05:45", "2027-01-09T00:00+05:45"],
  ["Pacific/Kiritimati", "2027-01-09T00:00+14:00", "2027-01-10T00:00+14:00"],
  ["America/Los_Angeles", "2027-03-14T00:00-08:00", "2027-03-15T00:00-07:00"],
  ["Europe/Lisbon", "2027-10-31T00:00+01:00", "2027-11-01T00:00+00:00"],
  ["America/Santiago", "2027-09-04T00:00-04:00", "2027-09-05T01:00-03:00"],
])("in %s it posts at %s and %s, and not before", async (timeZone, ...midnights) => {
  const dates = midnights.map((midnight) => midnight.slice(0, 10));
  const user = await userPayingDaily(dates[0], { timeZone });
  for (const [index, midnight] of midnights.entries()) {
    await runAt(Date.parse(midnight) - 1);
    expect(await postedDates(user)).toEqual(dates.slice(0, index));
    await runAt(midnight);
    expect(await postedDates(user)).toEqual(dates.slice(0, index + 1));
  }
});

test("a user is taken up once a day, at the midnight of where they are now", async () => {
  const user = await userPayingDaily("2027-01-08");
  await runAt("2027-01-07T12:00Z");
  await user.post("/schedules", scheduleDraft(await user.addAccount("EUR"), TODAY));
  await runAt("2027-01-07T18:00Z");
  expect(await postedDates(user)).toEqual([]);
  await user.patch("/profile", { timeZone: "Asia/Ho_Chi_Minh" });
  await runAt("2027-01-07T18:01Z");
  expect(await postedDates(user)).toEqual([TODAY, "2027-01-08"]);
});

test("one user's failure is logged and retried, and holds up nobody", async () => {
  const failing = await userPayingDaily(TODAY);
  const other = await userPayingDaily(TODAY);
  await server.sql.unsafe(
    `alter table transactions add constraint fault check (user_id <> '${failing.id}')`,
  );
  await runAt("2027-01-07T12:00Z");
  await server.sql`alter table transactions drop constraint fault`;
  expect([await postedDates(failing), await postedDates(other)]).toEqual([[], [TODAY]]);

  const lines = server.logLines.filter((line) => line.includes("daily catch-up failed"));
  expect(lines.map((line) => JSON.parse(line).userId)).toEqual([failing.id]);
  expect(lines[0]).not.toMatch(/123\.45|Private/);
  await runAt("2027-01-07T12:05Z");
  expect([await postedDates(failing), await postedDates(other)]).toEqual([[TODAY], [TODAY]]);
});

test("a run skips a locked profile, and the next run processes it", async () => {
  const user = await userPayingDaily(TODAY);
  await server.sql.begin(async (sql) => {
    await sql`select from profiles where id = ${user.id} for no key update`;
    await runAt("2027-01-07T12:00Z");
  });
  expect(await postedDates(user)).toEqual([]);

  await runAt("2027-01-07T12:01Z");
  expect(await postedDates(user)).toEqual([TODAY]);
});

test("two servers that start after downtime, raced by two devices a user, post everything once", async () => {
  const users = await Promise.all(Array.from({ length: 120 }, () => userPayingDaily(YESTERDAY)));
  server.setNow("2027-01-10T12:00Z");
  const startQueue = async () => {
    const queue = await startJobQueue(server.runtime, [{ ...dailyJob, cron: undefined }]);
    onTestFinished(() => queue.stop());
    return queue;
  };
  const [queue] = await Promise.all([startQueue(), startQueue()]);
  const racingUserCount = 15;
  for (const user of users.slice(0, racingUserCount))
    await Promise.all([user.post("/catch-up"), user.post("/catch-up")]);

  const nextMidnight = "2027-01-11T00:00Z";
  await waitForDailyJobAt(users.slice(racingUserCount), nextMidnight);
  // Replaces the next cron tick, which claims any profile that a racing request had locked.
  await queue.addJob(dailyJob.name, {});
  await waitForDailyJobAt(users, nextMidnight);

  const counts = await server.sql`
    select (select count(*)::int from transactions where user_id = profiles.id) as posted,
      (select count(*)::int from daily_snapshots where user_id = profiles.id) as snapshots
    from profiles`;
  expect(counts).toEqual(users.map(() => ({ posted: 5, snapshots: 1 })));
  expect(server.logLines.filter((line) => users.some(({ id }) => line.includes(id)))).toEqual([]);
});
