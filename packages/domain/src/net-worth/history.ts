import { describeCurrency } from "../currencies/catalogue.ts";
import { periodOf } from "../dates/periods.ts";
import { earlierOf, getNextDate, laterOf, type PlainDate, shiftDays } from "../dates/plain-date.ts";
import { addExact, type DecimalText, Exact, sumOf, toText } from "../money/decimal.ts";
import type { RateBook } from "../rates/rate-book.ts";
import type { HistoryPoint, HistoryQuery, NetWorthHistory, UnpricedRange } from "./schemas.ts";
import {
  advanceDay,
  closeWith,
  type Holding,
  listUnpricedCodes,
  type Movement,
  NO_MOVEMENT,
} from "./valuation.ts";

export type DatedAmount = { date: PlainDate; currency: string; amount: DecimalText };

export type Ledger = {
  /** Each account's opening balance, on the earlier of its opening date and first transaction. */
  openings: readonly DatedAmount[];
  /** The transactions, summed by currency and day. Days before the range may be summed together. */
  flows: readonly DatedAmount[];
};

export function valueHistory(
  ledger: Ledger,
  book: RateBook,
  primary: string,
  today: PlainDate,
  query: HistoryQuery,
): NetWorthHistory {
  const decimals = describeCurrency(primary).roundingDecimals;
  // An opening balance is what an account held as its first day began: the close of the day before.
  const openings = groupByDate(
    ledger.openings.map((opening) => ({
      ...opening,
      date: shiftDays(earlierOf(opening.date, today), -1),
    })),
  );
  const flows = groupByDate(ledger.flows);
  const [countsFrom] = [...openings.keys()].sort();
  const first = countsFrom && laterOf(countsFrom, query.from ?? countsFrom);
  const last = earlierOf(today, query.to ?? today);
  if (!first || first > last) {
    return {
      currency: primary,
      start: null,
      change: formatChange(NO_MOVEMENT, decimals),
      points: [],
    };
  }

  const heldAtStart = [...openings, ...flows].flatMap(([date, amounts]) =>
    date <= first ? amounts : [],
  );
  let close = closeWith(parseHoldings(heldAtStart), book(first), primary);
  const start = { date: first, total: toText(close.total, decimals) };
  const points: HistoryPoint[] = [];
  const unpricedRanges: UnpricedRange[] = [];
  let overall = NO_MOVEMENT;
  let sincePoint = NO_MOVEMENT;

  for (let date = first; date <= last;) {
    if (date > first) {
      const activity = {
        rates: book(date),
        flows: parseHoldings(flows.get(date)),
        openings: parseHoldings(openings.get(date)),
      };
      const day = advanceDay(close, activity, primary);
      close = day.close;
      sincePoint = addMovements(sincePoint, day.movement);
    }
    const unpriced = listUnpricedCodes(close);
    if (unpriced.length > 0) addUnpricedDay(unpricedRanges, date, unpriced);
    const next = getNextDate(date);
    if (date === last || periodOf(next, query.group) !== periodOf(date, query.group)) {
      const total = toText(close.total, decimals);
      const { balance, fx, added } = formatMovement(sincePoint, decimals);
      points.push({ date, total, balance, fx, added, unpriced });
      overall = addMovements(overall, sincePoint);
      sincePoint = NO_MOVEMENT;
    }
    date = next;
  }
  const history = { currency: primary, start, change: formatChange(overall, decimals), points };
  return query.include === "unpricedRanges" ? { ...history, unpricedRanges } : history;
}

/** Extends the last of `ranges` if `date` follows it with the same `codes`, or appends a range. */
function addUnpricedDay(ranges: UnpricedRange[], date: PlainDate, codes: string[]): void {
  const lastRange = ranges.at(-1);
  if (lastRange && getNextDate(lastRange.to) === date && lastRange.codes.join() === codes.join()) {
    lastRange.to = date;
  } else {
    ranges.push({ from: date, to: date, codes });
  }
}

function addMovements(a: Movement, b: Movement): Movement {
  return {
    balance: addExact(a.balance, b.balance),
    fx: addExact(a.fx, b.fx),
    added: addExact(a.added, b.added),
  };
}

function formatMovement(
  { balance, fx, added }: Movement,
  decimals: number,
): Record<keyof Movement, DecimalText> {
  return {
    balance: toText(balance, decimals),
    fx: toText(fx, decimals),
    added: toText(added, decimals),
  };
}

function formatChange(movement: Movement, decimals: number): NetWorthHistory["change"] {
  const total = toText(sumOf(Object.values(movement)), decimals);
  return { total, ...formatMovement(movement, decimals) };
}

function groupByDate(amounts: readonly DatedAmount[]): Map<PlainDate, DatedAmount[]> {
  const groups = new Map<PlainDate, DatedAmount[]>();
  for (const amount of amounts) {
    const group = groups.get(amount.date);
    if (group) group.push(amount);
    else groups.set(amount.date, [amount]);
  }
  return groups;
}

/** Called per day, so that the parsed decimals are short-lived and cheap to garbage-collect. */
function parseHoldings(amounts: readonly DatedAmount[] = []): Holding[] {
  return amounts.map(({ currency, amount }) => [currency, new Exact(amount)]);
}
