import { purchases } from "@homesum/database/tables/purchases.ts";
import { Refusal } from "@homesum/domain/api/refusal.ts";
import { and, between, gt, lt, or } from "drizzle-orm";
import type { Runtime } from "../../runtime.ts";
import type { Job } from "../../services/job-queue.ts";
import { claimEntitlement } from "./entitlements.ts";

const ASKED_AT_ONCE = 4;
/** A store goes on trying a failed payment for weeks. */
const LAPSED_DAYS_WATCHED = 60;

/** Learns of renewals and refunds that the app has not reported. */
export const recheckPurchasesJob: Job = {
  name: "recheck-purchases",
  cron: "40 * * * *",
  async run(runtime) {
    if (!runtime.receiptVerifier) return;
    let due = await nextDue(runtime);
    while (due.length > 0) {
      await Promise.all(due.map(({ userId, receipt }) => recheck(runtime, userId, receipt)));
      due = await nextDue(runtime, due.at(-1)?.id);
    }
  },
};

/** A purchase is due once a day, and on every run within a day of its expiry. */
function nextDue({ db, clock }: Runtime, afterId = ""): Promise<(typeof purchases.$inferSelect)[]> {
  const inDays = (days: number): Date => new Date(clock().getTime() + days * 86_400_000);
  return db
    .select()
    .from(purchases)
    .where(
      and(
        gt(purchases.id, afterId),
        gt(purchases.expiresAt, inDays(-LAPSED_DAYS_WATCHED)),
        or(
          lt(purchases.verifiedAt, inDays(-1)),
          between(purchases.expiresAt, inDays(-1), inDays(1)),
        ),
      ),
    )
    .orderBy(purchases.id)
    .limit(ASKED_AT_ONCE);
}

/** Where the store gives no answer, the stored expiry stands. */
async function recheck(runtime: Runtime, userId: string, receipt: string): Promise<void> {
  await claimEntitlement(runtime, userId, receipt).catch((error: Error) => {
    if (!(error instanceof Refusal)) throw error;
  });
}
