import { accountOf } from "../transactions/rules.ts";
import { type PricingContext, priceOccurrence } from "./posting.ts";
import type { Schedule, StoredSchedule } from "./schemas.ts";
import { countDue } from "./timing.ts";

export function presentSchedule(schedule: StoredSchedule, context: PricingContext): Schedule {
  const { template, nextDate } = schedule;
  const due = countDue(schedule, context.today);
  const priced = due > 0 ? priceOccurrence(template, nextDate, context) : template;
  const { currency } = accountOf(template.accountId, context);
  return { ...schedule, currency, due, waiting: "reason" in priced ? priced : null };
}

/** Active schedules come before paused ones, and each group is ordered by `nextDate`. */
export function presentSchedules(context: PricingContext): Schedule[] {
  const schedules = context.schedules
    .map((schedule) => presentSchedule(schedule, context))
    .sort(bySoonest);
  return [
    ...schedules.filter(({ status }) => status === "active"),
    ...schedules.filter(({ status }) => status === "paused"),
  ];
}

/** Counts the due occurrences of the schedules that are not waiting. */
export function countPostable(schedules: readonly Schedule[]): number {
  return schedules.filter(({ waiting }) => !waiting).reduce((sum, { due }) => sum + due, 0);
}

type Upcoming = Pick<StoredSchedule, "id" | "nextDate">;

export function bySoonest(a: Upcoming, b: Upcoming): number {
  return a.nextDate + a.id < b.nextDate + b.id ? -1 : 1;
}
