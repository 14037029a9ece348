import { ownRow } from "@homesum/database/ownership.ts";
import { definePreparedQuery } from "@homesum/database/prepared-query.ts";
import { subscriptionCandidates } from "@homesum/database/tables/subscriptions.ts";
import { orNotFound } from "@homesum/domain/api/refusal.ts";
import type { Schedule } from "@homesum/domain/schedules/schemas.ts";
import type { StoredCandidate } from "@homesum/domain/subscriptions/schemas.ts";
import { type CandidateContext, trackedSchedule } from "@homesum/domain/subscriptions/tracking.ts";
import { eq, sql } from "drizzle-orm";
import type { Scope } from "../../scope.ts";
import { readSchedule } from "../schedules/editing.ts";
import { loadScheduleContext, storeSchedule } from "../schedules/rows.ts";

const selectCandidates = definePreparedQuery("subscription_candidates", (db) =>
  db
    .select()
    .from(subscriptionCandidates)
    .where(eq(subscriptionCandidates.userId, sql.placeholder("userId"))),
);

export function readCandidates({ db, userId }: Scope): Promise<StoredCandidate[]> {
  return selectCandidates(db, { userId });
}

export async function loadCandidateContext(scope: Scope): Promise<CandidateContext> {
  const [context, candidates] = await Promise.all([
    loadScheduleContext(scope),
    readCandidates(scope),
  ]);
  return { ...context, candidates };
}

export async function trackCandidate(scope: Scope, id: string): Promise<Schedule> {
  const candidate = await decide(scope, id, "tracked");
  const schedule = trackedSchedule(candidate, await loadCandidateContext(scope));
  await storeSchedule(scope, schedule);
  return readSchedule(scope, schedule.id);
}

export async function dismissCandidate(scope: Scope, id: string): Promise<void> {
  await decide(scope, id, "dismissed");
}

async function decide(
  { db, userId }: Scope,
  id: string,
  state: StoredCandidate["state"],
): Promise<StoredCandidate> {
  const [candidate] = await db
    .update(subscriptionCandidates)
    .set({ state })
    .where(ownRow(subscriptionCandidates, userId, id))
    .returning();
  return orNotFound(candidate, "suggested subscription");
}
