import { earlierOf, type PlainDate, shiftDays } from "../dates/plain-date.ts";
import type { DayRates } from "./conversion.ts";
import type { RateSnapshot } from "./schemas.ts";

export type RateHistory = {
  /** One rate a date, oldest first. */
  dated: readonly RateSnapshot[];
  /** What feeds delivered in the last few days, in order of arrival. */
  hourly: readonly RateSnapshot[];
};

/** A user's today, and the instant at which it began. */
export type UserDay = { today: PlainDate; midnight: Date };

/** The rates in force on any of a user's days. A day to come has today's. */
export type RateBook = (date: PlainDate) => DayRates;

export function openRateBook(
  histories: ReadonlyMap<string, RateHistory>,
  { today, midnight }: UserDay,
): RateBook {
  const yesterday = shiftDays(today, -1);

  function rateOn(history: RateHistory, date: PlainDate): RateSnapshot | undefined {
    if (date < yesterday) return history.dated[indexOnOrBefore(history.dated, date)];
    const closedAt = date === yesterday ? midnight.getTime() : Number.POSITIVE_INFINITY;
    return rateByArrival(history, earlierOf(date, today), closedAt);
  }

  return (date) => {
    const found = new Map<string, RateSnapshot | undefined>();
    return (code) => {
      if (!found.has(code)) {
        const history = histories.get(code);
        found.set(code, history && rateOn(history, date));
      }
      return found.get(code);
    };
  };
}

/** Feeds date their rates in UTC, which is not the user's day, so recent ones go by arrival. */
function rateByArrival(
  { dated, hourly }: RateHistory,
  date: PlainDate,
  closedAt: number,
): RateSnapshot | undefined {
  const hadArrived = (rate: RateSnapshot): boolean => Date.parse(rate.fetchedAt) < closedAt;
  const at = indexOnOrBefore(dated, date);
  const byDate = dated[at];
  const arrived = hourly.findLast(hadArrived);

  // A file's rate for the same date was written after the feed's, so it is a correction.
  if (arrived) return byDate && !byDate.live && byDate.date >= arrived.date ? byDate : arrived;
  const cameLate = byDate?.live && byDate.date === date && !hadArrived(byDate);
  return cameLate ? (dated[at - 1] ?? byDate) : byDate;
}

function indexOnOrBefore(dated: readonly RateSnapshot[], date: PlainDate): number {
  let low = 0;
  let high = dated.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((dated[middle] as RateSnapshot).date <= date) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
