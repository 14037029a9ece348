import type { Account } from "../accounts/schemas.ts";
import { describeCurrency } from "../currencies/catalogue.ts";
import { type PlainDate, shiftDays } from "../dates/plain-date.ts";
import { type DecimalText, Exact, ONE, signOf, toText, ZERO } from "../money/decimal.ts";
import { shareRounding } from "../money/share-rounding.ts";
import { convert, figureIn } from "../rates/conversion.ts";
import { isStale } from "../rates/freshness.ts";
import type { RateBook } from "../rates/rate-book.ts";
import { SAMPLE_SOURCE } from "../rates/schemas.ts";
import type { NetWorth } from "./schemas.ts";
import {
  advanceDay,
  closeWith,
  type DayClose,
  type Holding,
  listUnpricedCodes,
} from "./valuation.ts";

/** An account with the sum of today's transactions on it. */
export type AccountToday = { account: Account; change: DecimalText };

const RATE_DIGITS = 20;

export function valueToday(
  held: readonly AccountToday[],
  book: RateBook,
  primary: string,
  today: PlainDate,
): NetWorth {
  const rates = book(today);
  const moved = held.filter(({ change }) => signOf(change) !== 0);
  const flows = moved.map(({ account, change }): Holding => [account.currency, new Exact(change)]);
  const before = closeWith(
    held.map(({ account, change }) => [account.currency, new Exact(account.balance).minus(change)]),
    book(shiftDays(today, -1)),
    primary,
  );
  const { close, movement } = advanceDay(before, { rates, flows, openings: [] }, primary);

  // After a flight west, what emptied an archived account can lie in tomorrow again.
  const listed = held.filter(({ account }) => !account.archived || signOf(account.balance) !== 0);
  const worth = shareOut(listed, close.total, primary, ({ account }) =>
    convert(account.balance, account.currency, primary, rates),
  );
  const changes = shareOut(moved, movement.balance, primary, ({ account, change }) =>
    convert(change, account.currency, primary, rates),
  );

  return {
    date: today,
    currency: primary,
    total: figureIn(close.total, primary),
    delta: {
      total: figureIn(movement.balance.plus(movement.fx), primary),
      balance: figureIn(movement.balance, primary),
      fx: figureIn(movement.fx, primary),
    },
    accounts: listed.map((row) => ({ ...row.account, converted: worth(row) })),
    movedAccounts: moved.map((row) => ({
      ...row.account,
      change: row.change,
      converted: changes(row),
    })),
    currencies: buildCurrencyRows(before, close, movement.fx, primary),
    unpriced: listUnpricedCodes(close),
    ...getRateStatus(close, primary, today),
  };
}

function buildCurrencyRows(
  before: DayClose,
  close: DayClose,
  fx: Exact,
  primary: string,
): NetWorth["currencies"] {
  const previousBalances = new Map(before.balances);
  const rows = close.balances
    .map(([code, balance]) => {
      const rate = convert(ONE, code, primary, close.rates);
      const previousRate = convert(ONE, code, primary, before.rates) ?? rate;
      return { code, balance, previous: previousBalances.get(code) ?? ZERO, rate, previousRate };
    })
    .filter((row) => !row.balance.isZero() || !row.previous.isZero());

  const worth = shareOut(rows, close.total, primary, (row) => row.rate?.times(row.balance));
  const effect = shareOut(rows, fx, primary, ({ rate, previousRate, previous }) =>
    previousRate ? rate?.minus(previousRate).times(previous) : null,
  );
  const formatRate = (rate: Exact | null): DecimalText | null =>
    rate && toText(rate.toSignificantDigits(RATE_DIGITS));

  return rows.map((row) => ({
    code: row.code,
    balance: toText(row.balance),
    converted: worth(row),
    fx: effect(row) ?? figureIn(ZERO, primary),
    rate: formatRate(row.rate),
    previousRate: formatRate(row.previousRate),
  }));
}

/** Gives each row its figure, such that the rows with a rate add up to `total`. */
function shareOut<Row>(
  rows: readonly Row[],
  total: Exact,
  primary: string,
  exactOf: (row: Row) => Exact | null | undefined,
): (row: Row) => DecimalText | null {
  const priced = new Map<Row, Exact>();
  for (const row of rows) {
    const value = exactOf(row);
    if (value) priced.set(row, value);
  }
  const shares = shareRounding(priced, total, describeCurrency(primary).roundingDecimals);
  return (row) => {
    const share = shares.get(row);
    return share ? figureIn(share, primary) : null;
  };
}

function getRateStatus(
  { balances, rates }: DayClose,
  primary: string,
  today: PlainDate,
): Pick<NetWorth, "stale" | "ratesAsOf" | "sampleRates"> {
  const foreign = balances
    .filter(([code, amount]) => code !== primary && !amount.isZero())
    .map(([code]) => code);
  const inUse = [primary, ...foreign].flatMap((code) => rates(code) ?? []);
  const stale = foreign.length > 0 ? inUse.filter((rate) => isStale(rate, today)) : [];
  return {
    stale: stale.map((rate) => rate.code).sort(),
    ratesAsOf:
      inUse
        .map((rate) => rate.asOf)
        .sort()
        .at(-1) ?? null,
    sampleRates: inUse.some((rate) => rate.source === SAMPLE_SOURCE),
  };
}
