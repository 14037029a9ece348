import { randomUUID } from "node:crypto";
import { ownRow } from "@homesum/database/ownership.ts";
import { schedules } from "@homesum/database/tables/schedules.ts";
import { orNotFound } from "@homesum/domain/api/refusal.ts";
import { presentSchedule } from "@homesum/domain/schedules/presentation.ts";
import {
  changeSchedule,
  type ScheduleContext,
  settleSchedule,
} from "@homesum/domain/schedules/rules.ts";
import type {
  Schedule,
  ScheduleChanges,
  ScheduleDraft,
  StoredSchedule,
} from "@homesum/domain/schedules/schemas.ts";
import type { Scope } from "../../scope.ts";
import { loadScheduleContext, storeSchedule } from "./rows.ts";

export async function readSchedule(scope: Scope, id: string): Promise<Schedule> {
  const context = await loadScheduleContext(scope);
  return presentSchedule(findSchedule(id, context), context);
}

export async function createSchedule(scope: Scope, draft: ScheduleDraft): Promise<Schedule> {
  const id = draft.id ?? randomUUID();
  const context = await loadScheduleContext(scope);
  const schedule = settleSchedule({ ...draft, id }, context);
  if (!context.schedules.includes(schedule)) await storeSchedule(scope, schedule);
  return readSchedule(scope, id);
}

export async function updateSchedule(
  scope: Scope,
  id: string,
  changes: ScheduleChanges,
): Promise<Schedule> {
  const context = await loadScheduleContext(scope);
  await storeSchedule(scope, changeSchedule(findSchedule(id, context), changes, context));
  return readSchedule(scope, id);
}

export async function deleteSchedule({ db, userId }: Scope, id: string): Promise<void> {
  const [deleted] = await db
    .delete(schedules)
    .where(ownRow(schedules, userId, id))
    .returning();
  orNotFound(deleted, "scheduled payment");
}

function findSchedule(id: string, context: ScheduleContext): StoredSchedule {
  return orNotFound(
    context.schedules.find((schedule) => schedule.id === id),
    "scheduled payment",
  );
}
