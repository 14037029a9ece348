import { profiles } from "@homesum/database/tables/profiles.ts";
import { getAlertTime } from "@homesum/domain/alerts/alert-time.ts";
import { shiftDays } from "@homesum/domain/dates/plain-date.ts";
import { midnightInZone } from "@homesum/domain/dates/zones.ts";
import { and, eq, lte } from "drizzle-orm";
import type { Runtime } from "../../runtime.ts";
import { writeAs } from "../../scope.ts";
import type { Job } from "../../services/job-queue.ts";
import { announceCharges } from "../alerts/announcing.ts";
import { catchUp } from "./catch-up.ts";

const BATCH_SIZE = 50;
const RETRY_MS = 4 * 60_000;

/** Catches up every user whose midnight has passed, a batch a run. */
export const dailyJob: Job = {
  name: "daily-catch-up",
  cron: "* * * * *",
  atStart: true,
  async run(runtime, _payload, { addJob }) {
    const retryAt = new Date(runtime.clock().getTime() + RETRY_MS);
    const batch = await claimBatch(runtime, retryAt);
    // Queued first, so that idle workers on every server join in.
    if (batch.length === BATCH_SIZE) await addJob(dailyJob.name, {});
    for (const { id } of batch) {
      await processUser(runtime, id, retryAt).catch((err: Error) => {
        runtime.log.error({ err, userId: id }, "daily catch-up failed");
      });
    }
  },
};

/** Putting their turn off keeps other servers away, and brings them back after a failure or crash. */
function claimBatch({ db, clock }: Runtime, retryAt: Date): Promise<{ id: string }[]> {
  const due = db
    .$with("due")
    .as(
      db
        .select({ id: profiles.id })
        .from(profiles)
        .where(lte(profiles.dailyJobAt, clock()))
        .orderBy(profiles.dailyJobAt)
        .limit(BATCH_SIZE)
        .for("no key update", { skipLocked: true }),
    );
  return db
    .with(due)
    .update(profiles)
    .set({ dailyJobAt: retryAt })
    .from(due)
    .where(eq(profiles.id, due.id))
    .returning({ id: profiles.id });
}

async function processUser(runtime: Runtime, userId: string, retryAt: Date): Promise<void> {
  const { db, pushSender } = runtime;
  const { scope, more } = await writeAs(runtime, userId, async (scope) => ({
    scope,
    ...(await catchUp(scope)),
  }));
  if (more) return;

  const { timeZone } = scope.profile;
  let nextRunAt = midnightInZone(shiftDays(scope.today, 1), timeZone);
  if (pushSender) {
    const alertAt = getAlertTime(scope.now, timeZone);
    // Sent after the commit, so that a slow or failing `pushSender` holds no lock and undoes no posting.
    if (scope.now >= alertAt) await announceCharges({ ...scope, db }, pushSender);
    else nextRunAt = alertAt;
  }

  // A time zone change resets `dailyJobAt`, and that value must not be overwritten.
  const isStillClaimed = eq(profiles.dailyJobAt, retryAt);
  await db
    .update(profiles)
    .set({ dailyJobAt: nextRunAt })
    .where(and(eq(profiles.id, userId), isStillClaimed));
}
