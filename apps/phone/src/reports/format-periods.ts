import { type Grouping, periodOf } from "@homesum/domain/dates/periods.ts";
import { shiftDays, writeDate } from "@homesum/domain/dates/plain-date.ts";
import { type DateRange, saveRange } from "@homesum/domain/dates/ranges.ts";
import { formatRange } from "../date-ranges/format-range.ts";

const DATE_PATTERNS: Record<Grouping, string> = {
  day: "d MMM yyyy",
  month: "MMMM yyyy",
  year: "yyyy",
};

/** Returns `March 2026` for a whole period, and the first and last date for a partial one. */
export function formatPeriod(period: DateRange, grouping: Grouping): string {
  const adjacentDates = [shiftDays(period.from, -1), shiftDays(period.to, 1)];
  const periodKey = periodOf(period.from, grouping);
  const isPartial = adjacentDates.some((date) => periodOf(date, grouping) === periodKey);
  return isPartial ? formatPeriodSpan([period]) : writeDate(period.from, DATE_PATTERNS[grouping]);
}

/** Formats the span of consecutive `periods`. Returns an empty string if there are none. */
export function formatPeriodSpan(periods: readonly DateRange[]): string {
  const [first, last] = [periods[0], periods.at(-1)];
  return first && last ? formatRange(saveRange({ from: first.from, to: last.to })) : "";
}
