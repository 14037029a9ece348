import { splitIntoPeriods } from "../dates/periods.ts";
import { daysBetween, FIRST_DATE, type PlainDate } from "../dates/plain-date.ts";
import type { DateRange } from "../dates/ranges.ts";
import type { Selection } from "./selection.ts";

/** A little over ten years. */
const MOST_DAYS_FILLED = 3700;

/**
 * Empty periods are shown too, within reason: an open range begins at its first entry, and so
 * does one with too many days. If it still has too many, only the days with entries remain.
 */
export function shownPeriods(
  { from, to, grouping }: Selection,
  entryDates: Iterable<PlainDate>,
): DateRange[] {
  const dates = [...entryDates].sort();
  const starts = [...(from === FIRST_DATE ? [] : [from]), ...dates.slice(0, 1)];
  const start = starts.find(
    (date) => grouping !== "day" || daysBetween(date, to) < MOST_DAYS_FILLED,
  );
  return start
    ? splitIntoPeriods({ from: start, to }, grouping)
    : dates.map((date) => ({ from: date, to: date }));
}
