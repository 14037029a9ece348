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

/** The latest lookup in one code's history. `index` points into `history.dated`. */
type Cursor = { history: RateHistory; index: number; date?: PlainDate; rate?: RateSnapshot };

export function openRateBook(
  histories: ReadonlyMap<string, RateHistory>,
  { today, midnight }: UserDay,
): RateBook {
  const yesterday = shiftDays(today, -1);

  const cursors = new Map<string, Cursor>();
  for (const [code, history] of histories) cursors.set(code, { history, index: -1 });

  return (date) => {
    const goesByDate = date < yesterday;
    const closedAt = date === yesterday ? midnight.getTime() : Number.POSITIVE_INFINITY;
    return (code) => {
      const cursor = cursors.get(code);
      if (cursor && cursor.date !== date) {
        cursor.date = date;
        cursor.rate = goesByDate
          ? seekDatedRate(cursor, date)
          : rateByArrival(cursor.history, earlierOf(date, today), closedAt);
      }
      return cursor?.rate;
    };
  };
}

/** Tries the next index before a binary search, since a history is valued in date order. */
function seekDatedRate(cursor: Cursor, date: PlainDate): RateSnapshot | undefined {
  const { dated } = cursor.history;
  const nextIndex = cursor.index + 1;
  cursor.index = dated[nextIndex]?.date === date ? nextIndex : indexOnOrBefore(dated, date);
  return dated[cursor.index];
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
