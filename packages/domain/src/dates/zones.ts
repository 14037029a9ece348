import { tzOffset } from "@date-fns/tz";
import { type PlainDate, shiftDays, utcDateOf } from "./plain-date.ts";

function offsetMs(instant: Date, timeZone: string): number {
  return tzOffset(timeZone, instant) * 60_000;
}

export function dateInZone(instant: Date, timeZone: string): PlainDate {
  return utcDateOf(instant.getTime() + offsetMs(instant, timeZone));
}

/** The first instant of `date` in the zone, also where a clock change skips or repeats midnight. */
export function midnightInZone(date: PlainDate, timeZone: string): Date {
  const byOffsetOn = (day: PlainDate): Date =>
    new Date(Date.parse(date) - offsetMs(new Date(day), timeZone));
  const candidates = [byOffsetOn(shiftDays(date, -1)), byOffsetOn(shiftDays(date, 1))];
  const onThatDay = candidates.filter((instant) => dateInZone(instant, timeZone) === date);
  return new Date(Math.min(...onThatDay.map(Number)));
}
