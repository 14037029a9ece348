import { shiftDays, utcDateOf } from "@homesum/domain/dates/plain-date.ts";
import { dailyJob } from "@homesum/server/features/catch-up/daily-job.ts";
import { beforeEach, expect, test } from "vitest";
import { startTestServer } from "../support/test-server.ts";
import { startDatabaseProxy, terminateConnections } from "./database-faults.ts";
import { POLL_OPTIONS, startServerProcess } from "./server-process.ts";

const USER_COUNT = 5;
const DUE_OCCURRENCE_COUNT = 3;

let testServer;
let users;
beforeEach(async ({ onTestFinished }) => {
  testServer = await startTestServer();
  onTestFinished(testServer.stop);
  testServer.setNow(Date.now());
  users = await Promise.all(Array.from({ length: USER_COUNT }, createUserWithDueSchedule));
});

async function createUserWithDueSchedule() {
  const user = await testServer.newUser();
  const account = await user.addAccount("EUR", "0");
  await user.post("/schedules", {
    template: { type: "income", accountId: account.id, amount: "1" },
    frequency: "weekly",
    startDate: shiftDays(utcDateOf(Date.now()), -16),
  });
  return user;
}

/**
 * Starts a server whose daily job blocks on a table lock after inserting its postings and before
 * committing them. Calls `injectFault` at that point, then releases the lock.
 */
function interruptDailyJob(injectFault, databaseUrl) {
  return testServer.sql.begin(async (sql) => {
    await sql`lock table daily_snapshots in exclusive mode`;
    const serverProcess = await startServerProcess(testServer, databaseUrl);
    const findBlockedLocks = () => sql`
      select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await expect.poll(findBlockedLocks, POLL_OPTIONS).not.toHaveLength(0);
    await injectFault({ serverProcess, sql });
  });
}

/** Replaces waiting for the retry delay and the next cron tick. */
async function triggerRetry() {
  await testServer.sql`update profiles set daily_job_at = 'epoch'`;
  await testServer.sql`select graphile_worker.add_job(${dailyJob.name})`;
}

async function expectEachOccurrencePostedOnce() {
  const countPostings = async (user) => (await user.get("/transactions")).items.length;
  await expect
    .poll(() => Promise.all(users.map(countPostings)), POLL_OPTIONS)
    .toEqual(Array(USER_COUNT).fill(DUE_OCCURRENCE_COUNT));
}

test("a restarted server completes the daily job of a killed one", async () => {
  await interruptDailyJob(({ serverProcess }) => serverProcess.kill());
  expect(await testServer.sql`select from transactions`).toHaveLength(0);

  await startServerProcess(testServer);
  await triggerRetry();
  await expectEachOccurrencePostedOnce();
});

test("a server completes its daily job after its connections drop", async () => {
  await interruptDailyJob(terminateConnections);

  await triggerRetry();
  await expectEachOccurrencePostedOnce();
});

test("a server completes its daily job after a database outage", async () => {
  const proxy = await startDatabaseProxy(testServer);
  await interruptDailyJob(async ({ serverProcess }) => {
    proxy.startOutage();
    // Logged when the job queue fails to store the result of the interrupted job.
    await expect
      .poll(() => serverProcess.logMessages, POLL_OPTIONS)
      .toContain("unhandled rejection");
    proxy.endOutage();
  }, proxy.url);

  await triggerRetry();
  await expectEachOccurrencePostedOnce();
});
