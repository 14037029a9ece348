import { accountOf } from "../transactions/rules.ts";
import { type PricingContext, priceOccurrence } from "./posting.ts";
import type { Schedule, StoredSchedule } from "./schemas.ts";
import { countDue, resume } from "./timing.ts";

export function presentSchedule(schedule: StoredSchedule, context: PricingContext): Schedule {
  const { template, nextDate } = schedule;
  const due = countDue(schedule, context.today);
  const priced = due > 0 ? priceOccurrence(template, nextDate, context) : template;
  const { currency } = accountOf(template.accountId, context);
  return { ...schedule, currency, due, waiting: "reason" in priced ? priced : null };
}

/**
 * Ordered by next date. A paused schedule sorts by the date that resuming would give it, so its
 * switch does not move the row and leave another schedule's switch under the user's finger.
 */
export function presentSchedules(context: PricingContext): Schedule[] {
  const getSortKey = (schedule: Schedule): Upcoming =>
    schedule.status === "paused" ? resume(schedule, context.today) : schedule;
  return context.schedules
    .map((schedule) => presentSchedule(schedule, context))
    .sort((a, b) => bySoonest(getSortKey(a), getSortKey(b)));
}

/** Counts the due occurrences of the schedules that are not waiting. */
export function countPostable(schedules: readonly Schedule[]): number {
  return schedules.filter(({ waiting }) => !waiting).reduce((sum, { due }) => sum + due, 0);
}

type Upcoming = Pick<StoredSchedule, "id" | "nextDate">;

export function bySoonest(a: Upcoming, b: Upcoming): number {
  return a.nextDate + a.id < b.nextDate + b.id ? -1 : 1;
}
