import { earlierOf, LAST_DATE, laterOf, type PlainDate, shiftDays } from "../dates/plain-date.ts";
import { countThrough, occurrenceAfter, type Recurrence } from "./occurrences.ts";
import type { Frequency, StoredSchedule } from "./schemas.ts";

/** When a schedule recurs, and how far it has come. */
export type Timing = Recurrence &
  Pick<StoredSchedule, "status" | "nextDate" | "lastPosted" | "skippedThrough">;

/** An occurrence this soon after the last posting is that same payment on another day. */
const HALF_A_PERIOD: Record<Frequency, number> = { daily: 0, weekly: 3, monthly: 15, yearly: 182 };

export function firstTiming({ frequency, startDate }: Recurrence): Timing {
  const progress = { nextDate: startDate, lastPosted: null, skippedThrough: null };
  return { frequency, startDate, status: "active", ...progress };
}

export function countDue(timing: Timing, today: PlainDate): number {
  if (timing.status === "paused") return 0;
  const done = countThrough(timing, shiftDays(timing.nextDate, -1));
  return Math.max(countThrough(timing, earlierOf(today, LAST_DATE)) - done, 0);
}

/** For the editor: the next date once saved, and how many occurrences up to today will post. */
export function previewTiming(
  recurrence: Recurrence,
  today: PlainDate,
  stored?: Timing,
): { nextDate: PlainDate; due: number } {
  const timing = stored ? retime(stored, recurrence, today) : firstTiming(recurrence);
  return { nextDate: timing.nextDate, due: countDue(timing, today) };
}

/** A new frequency or start date. It never reaches back into days that were posted or paused. */
export function retime<Stored extends Timing>(
  stored: Stored,
  { frequency, startDate }: Recurrence,
  today: PlainDate,
): Stored {
  if (frequency === stored.frequency && startDate === stored.startDate) return stored;
  const { lastPosted, skippedThrough } = stored;
  const changed = { ...stored, frequency, startDate, nextDate: startDate };
  const goOnAfter = (date: PlainDate): Stored => ({
    ...changed,
    nextDate: occurrenceAfter(changed, date),
  });

  const closed = lastPosted ? laterOf(lastPosted, skippedThrough ?? lastPosted) : skippedThrough;
  if (!closed) return changed;
  if (frequency !== stored.frequency && startDate <= closed) {
    // The last payment covered the days until now, so monthly to daily must not fill them in.
    const covered = laterOf(closed, shiftDays(earlierOf(today, stored.nextDate), -1));
    return { ...goOnAfter(covered), skippedThrough: covered };
  }
  if (frequency === stored.frequency && lastPosted && startDate <= today) {
    return goOnAfter(laterOf(closed, shiftDays(lastPosted, HALF_A_PERIOD[frequency])));
  }
  return goOnAfter(closed);
}

/** Posts nothing for the pause. After a flight west today comes twice, so dates never move back. */
export function resume<Stored extends Timing>(stored: Stored, today: PlainDate): Stored {
  return {
    ...stored,
    status: "active",
    nextDate: laterOf(stored.nextDate, occurrenceAfter(stored, today)),
    skippedThrough: laterOf(stored.skippedThrough ?? today, today),
  };
}
