import { periodOf } from "../dates/periods.ts";
import { earlierOf, laterOf, type PlainDate, shiftDays } from "../dates/plain-date.ts";
import { type DecimalText, Exact } from "../money/decimal.ts";
import { figureIn } from "../rates/conversion.ts";
import type { RateBook } from "../rates/rate-book.ts";
import type { HistoryPoint, HistoryQuery, NetWorthHistory } from "./schemas.ts";
import {
  advanceDay,
  closeWith,
  type Holding,
  type Movement,
  NO_MOVEMENT,
  unpricedAt,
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
  const figure = (value: Exact): DecimalText => figureIn(value, primary);
  const parts = ({ balance, fx, added }: Movement) => ({
    balance: figure(balance),
    fx: figure(fx),
    added: figure(added),
  });
  const changeOf = (movement: Movement): NetWorthHistory["change"] => ({
    total: figure(movement.balance.plus(movement.fx).plus(movement.added)),
    ...parts(movement),
  });

  // An opening balance is what an account held as its first day began: the close of the day before.
  const openings = byDay(
    ledger.openings.map((opening) => ({
      ...opening,
      date: shiftDays(earlierOf(opening.date, today), -1),
    })),
  );
  const flows = byDay(ledger.flows);
  const [countsFrom] = [...openings.keys()].sort();
  const first = countsFrom && laterOf(countsFrom, query.from ?? countsFrom);
  const last = earlierOf(today, query.to ?? today);
  if (!first || first > last) {
    return { currency: primary, start: null, change: changeOf(NO_MOVEMENT), points: [] };
  }

  const heldAtStart = [...openings, ...flows].flatMap(([date, held]) =>
    date <= first ? held : [],
  );
  let close = closeWith(heldAtStart, book(first), primary);
  const start = { date: first, total: figure(close.total) };
  const points: HistoryPoint[] = [];
  let overall = NO_MOVEMENT;
  let sincePoint = NO_MOVEMENT;

  for (let date = first; date <= last;) {
    if (date > first) {
      const activity = {
        rates: book(date),
        flows: flows.get(date) ?? [],
        openings: openings.get(date) ?? [],
      };
      const day = advanceDay(close, activity, primary);
      close = day.close;
      sincePoint = addMovements(sincePoint, day.movement);
    }
    const next = shiftDays(date, 1);
    if (date === last || periodOf(next, query.group) !== periodOf(date, query.group)) {
      const unpriced = unpricedAt(close, primary);
      points.push({ date, total: figure(close.total), ...parts(sincePoint), unpriced });
      overall = addMovements(overall, sincePoint);
      sincePoint = NO_MOVEMENT;
    }
    date = next;
  }
  return { currency: primary, start, change: changeOf(overall), points };
}

function addMovements(a: Movement, b: Movement): Movement {
  return { balance: a.balance.plus(b.balance), fx: a.fx.plus(b.fx), added: a.added.plus(b.added) };
}

function byDay(amounts: readonly DatedAmount[]): Map<PlainDate, Holding[]> {
  const days = new Map<PlainDate, Holding[]>();
  for (const { date, currency, amount } of amounts) {
    const day = days.get(date) ?? [];
    day.push([currency, new Exact(amount)]);
    days.set(date, day);
  }
  return days;
}
