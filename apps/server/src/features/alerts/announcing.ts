import { pushDevices } from "@homesum/database/tables/push-devices.ts";
import { alertForTomorrow } from "@homesum/domain/alerts/charges.ts";
import { and, eq, isNull, lt, or } from "drizzle-orm";
import type { Scope } from "../../scope.ts";
import type { PushSender } from "../../services/push.ts";
import { readSchedules } from "../schedules/rows.ts";

const SEND_TIMEOUT_MS = 3000;

/** Tells each of the user's devices once. If it throws, another call tries those that failed. */
export async function announceCharges(scope: Scope, sender: PushSender): Promise<void> {
  const { db, userId, today } = scope;
  const alert = alertForTomorrow(await readSchedules(scope), today);
  if (!alert) return;

  const own = eq(pushDevices.userId, userId);
  const { announcedFor } = pushDevices;
  // Marked before sending, so that two servers cannot both send.
  const untold = await db
    .update(pushDevices)
    .set({ announcedFor: alert.date })
    .where(and(own, or(isNull(announcedFor), lt(announcedFor, alert.date))))
    .returning({ token: pushDevices.token });

  const failures: unknown[] = [];
  await Promise.all(
    untold.map(async ({ token }) => {
      const device = and(own, eq(pushDevices.token, token));
      try {
        const outcome = await sender.send(token, alert, AbortSignal.timeout(SEND_TIMEOUT_MS));
        if (outcome === "unregistered") await db.delete(pushDevices).where(device);
      } catch (error) {
        failures.push(error);
        await db.update(pushDevices).set({ announcedFor: null }).where(device);
      }
    }),
  );
  if (failures.length > 0) throw new AggregateError(failures, "An alert could not be sent.");
}
