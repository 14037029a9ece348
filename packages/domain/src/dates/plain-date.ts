import { UTCDate } from "@date-fns/utc";
import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import type { z } from "zod";

/** `YYYY-MM-DD`, with no time and no zone. Such dates compare as strings. */
export type PlainDate = string & z.$brand<"PlainDate">;

export const FIRST_DATE = "1970-01-01" as PlainDate;
export const LAST_DATE = "2100-12-31" as PlainDate;

const DAY_MS = 86_400_000;
const SHORTEST_MONTH_DAYS = 28;

export function utcDateOf(instant: Date | number): PlainDate {
  return new Date(instant).toISOString().slice(0, 10) as PlainDate;
}

export function shiftDays(date: PlainDate, days: number): PlainDate {
  return utcDateOf(Date.parse(date) + days * DAY_MS);
}

/** `shiftDays(date, 1)`, without parsing a `Date` on the days that every month continues from. */
export function getNextDate(date: PlainDate): PlainDate {
  const day = Number(date.slice(8));
  if (day >= SHORTEST_MONTH_DAYS) return shiftDays(date, 1);
  return (date.slice(0, 8) + String(day + 1).padStart(2, "0")) as PlainDate;
}

/** A day that the month lacks becomes its last: 31 January and a month is 28 February. */
export function shiftMonths(date: PlainDate, months: number): PlainDate {
  return utcDateOf(addMonths(new UTCDate(date), months));
}

export function daysBetween(from: PlainDate, to: PlainDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function earlierOf(a: PlainDate, b: PlainDate): PlainDate {
  return a < b ? a : b;
}

export function laterOf(a: PlainDate, b: PlainDate): PlainDate {
  return a > b ? a : b;
}

/** `pattern` is a date-fns pattern. */
export function writeDate(date: PlainDate, pattern = "d MMM yyyy"): string {
  return format(new UTCDate(date), pattern);
}
