import { touchesAccount } from "@homesum/database/entry-columns.ts";
import { schedules } from "@homesum/database/tables/schedules.ts";
import type { Scope } from "../../scope.ts";

export async function pauseSchedulesOf({ db, userId }: Scope, accountId: string): Promise<void> {
  await db
    .update(schedules)
    .set({ status: "paused" })
    .where(touchesAccount(schedules, userId, accountId));
}
