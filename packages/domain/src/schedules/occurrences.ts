import { daysBetween, type PlainDate, shiftDays, shiftMonths } from "../dates/plain-date.ts";
import type { Frequency } from "./schemas.ts";

export type Recurrence = { frequency: Frequency; startDate: PlainDate };

const DAYS = { shift: shiftDays, between: daysBetween };
const MONTHS = { shift: shiftMonths, between: calendarMonthsBetween };

const STEPS = {
  daily: { unit: DAYS, size: 1 },
  weekly: { unit: DAYS, size: 7 },
  monthly: { unit: MONTHS, size: 1 },
  yearly: { unit: MONTHS, size: 12 },
};

/** Counted from the start, which is number 0, so that 28 February leads back to 31 March. */
export function occurrenceAt({ frequency, startDate }: Recurrence, index: number): PlainDate {
  const { unit, size } = STEPS[frequency];
  return unit.shift(startDate, index * size);
}

/** How many occurrences fall on or before `date`. */
export function countThrough(recurrence: Recurrence, date: PlainDate): number {
  if (date < recurrence.startDate) return 0;
  const { unit, size } = STEPS[recurrence.frequency];
  const index = Math.floor(unit.between(recurrence.startDate, date) / size);
  return occurrenceAt(recurrence, index) <= date ? index + 1 : index;
}

export function occurrenceAfter(recurrence: Recurrence, date: PlainDate): PlainDate {
  return occurrenceAt(recurrence, countThrough(recurrence, date));
}

function calendarMonthsBetween(from: PlainDate, to: PlainDate): number {
  const monthOf = (date: PlainDate): number =>
    Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  return monthOf(to) - monthOf(from);
}
