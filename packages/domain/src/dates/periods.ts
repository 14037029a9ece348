import { z } from "zod";
import { dateField } from "../api/fields.ts";
import { earlierOf, type PlainDate, shiftDays, shiftMonths } from "./plain-date.ts";
import { type DateRange, RANGE_BACKWARDS } from "./ranges.ts";

export const GROUPINGS = ["day", "month", "year"] as const;

export const groupingSchema = z.enum(GROUPINGS, "Use day, month or year.");
export type Grouping = z.infer<typeof groupingSchema>;

/** A range that may be open at either end, and how to cut it into periods. */
export const periodQuerySchema = z
  .object({
    from: dateField.optional(),
    to: dateField.optional(),
    group: groupingSchema.default("day"),
  })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ["to"], error: RANGE_BACKWARDS });
export type PeriodQuery = z.infer<typeof periodQuerySchema>;

const KEY_LENGTH: Record<Grouping, number> = { day: 10, month: 7, year: 4 };

/** The period that holds a date: `2027-01-07`, `2027-01` or `2027`. */
export function periodOf(date: PlainDate, grouping: Grouping): string {
  return date.slice(0, KEY_LENGTH[grouping]);
}

function lastDayOf(date: PlainDate, grouping: Grouping): PlainDate {
  const period = periodOf(date, grouping);
  if (grouping === "day") return date;
  if (grouping === "year") return `${period}-12-31` as PlainDate;
  return shiftDays(shiftMonths(`${period}-01` as PlainDate, 1), -1);
}

/** The range's days, period by period. The first and the last may be part of one. */
export function splitIntoPeriods(range: DateRange, grouping: Grouping): DateRange[] {
  const periods: DateRange[] = [];
  for (let from = range.from; from <= range.to;) {
    const to = earlierOf(lastDayOf(from, grouping), range.to);
    periods.push({ from, to });
    from = shiftDays(to, 1);
  }
  return periods;
}
