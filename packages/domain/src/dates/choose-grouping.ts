import type { Grouping } from "./periods.ts";
import { daysBetween } from "./plain-date.ts";
import type { DateRange } from "./ranges.ts";

export const AVERAGE_DAYS_PER_PERIOD: Record<Grouping, number> = {
  day: 1,
  month: 365.25 / 12,
  year: 365.25,
};

/** Returns the finest grouping that splits `range` into about `maxPeriodCount` periods or fewer. */
export function chooseGrouping(range: DateRange, maxPeriodCount: number): Grouping {
  const dayCount = daysBetween(range.from, range.to) + 1;
  if (dayCount <= maxPeriodCount) return "day";
  return dayCount / AVERAGE_DAYS_PER_PERIOD.month <= maxPeriodCount ? "month" : "year";
}
