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

/** Soonest first. A paused one keeps its place, so that no row jumps from under its switch. */
export function presentSchedules(context: PricingContext): Schedule[] {
  return context.schedules.map((schedule) => presentSchedule(schedule, context)).sort(bySoonest);
}

type Upcoming = Pick<StoredSchedule, "id" | "nextDate">;

export function bySoonest(a: Upcoming, b: Upcoming): number {
  return a.nextDate + a.id < b.nextDate + b.id ? -1 : 1;
}
