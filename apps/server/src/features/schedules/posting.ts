import type { CatchUp } from "@homesum/domain/catch-up/schemas.ts";
import { planPostings } from "@homesum/domain/schedules/posting.ts";
import { countDue } from "@homesum/domain/schedules/timing.ts";
import type { Scope } from "../../scope.ts";
import { insertTransactions } from "../transactions/rows.ts";
import { loadScheduleContext, readSchedules, storeSchedule } from "./rows.ts";

/** Inside `writeAs`, where racing callers take turns and the later ones find nothing due. */
export async function postDue(scope: Scope): Promise<CatchUp> {
  const all = await readSchedules(scope);
  if (all.every((schedule) => countDue(schedule, scope.today) === 0)) {
    return { posted: 0, more: false };
  }
  const { postings, advanced, more } = planPostings(await loadScheduleContext(scope));
  await insertTransactions(scope, postings);
  for (const schedule of advanced) await storeSchedule(scope, schedule);
  return { posted: postings.length, more };
}
