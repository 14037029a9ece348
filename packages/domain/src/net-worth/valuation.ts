import { type Exact, ZERO } from "../money/decimal.ts";
import { canConvert, type DayRates, roundIn, worthOf } from "../rates/conversion.ts";

export type Holding = readonly [code: string, amount: Exact];

/** Where a day ended: the balance in each currency, the day's rates, and the rounded total. */
export type DayClose = { balances: ReadonlyMap<string, Exact>; rates: DayRates; total: Exact };

export type DayActivity = {
  rates: DayRates;
  /** The day's transactions, summed. */
  flows: readonly Holding[];
  /** The opening balances of the accounts that count from this day's close. */
  openings: readonly Holding[];
};

/** Why a total moved. The three add up to the move exactly. */
export type Movement = { balance: Exact; fx: Exact; added: Exact };

export const NO_MOVEMENT: Movement = { balance: ZERO, fx: ZERO, added: ZERO };

export function closeWith(
  holdings: readonly Holding[],
  rates: DayRates,
  primary: string,
): DayClose {
  return addHoldings({ balances: new Map(), rates, total: ZERO }, holdings, primary);
}

/** Takes one day's close to the next: first the rates move, then the balances, then accounts open. */
export function advanceDay(
  before: DayClose,
  { rates, flows, openings }: DayActivity,
  primary: string,
): { close: DayClose; movement: Movement } {
  const { balances } = before;
  const repriced = { balances, rates, total: roundIn(worthOf(balances, primary, rates), primary) };
  const moved = addHoldings(repriced, flows, primary);
  const close = addHoldings(moved, openings, primary);

  const fx = repriced.total.minus(comparableTotal(before, rates, primary));
  const balance = moved.total.minus(repriced.total);
  const added = close.total.minus(before.total).minus(fx).minus(balance);
  return { close, movement: { balance, fx, added } };
}

/** The currencies with a balance that the total leaves out, sorted. */
export function unpricedAt({ balances, rates }: DayClose, primary: string): string[] {
  return [...balances]
    .filter(([code, amount]) => !amount.isZero() && !canConvert(code, primary, rates))
    .map(([code]) => code)
    .sort();
}

function addHoldings(close: DayClose, holdings: readonly Holding[], primary: string): DayClose {
  if (holdings.length === 0) return close;
  const { rates } = close;
  const balances = new Map(close.balances);
  for (const [code, amount] of holdings)
    balances.set(code, amount.plus(balances.get(code) ?? ZERO));
  return { balances, rates, total: roundIn(worthOf(balances, primary, rates), primary) };
}

/** Yesterday's total, with what is priced for the first time at today's rate: that is no gain. */
function comparableTotal(before: DayClose, rates: DayRates, primary: string): Exact {
  const newlyPriced = [...before.balances].filter(
    ([code]) => !canConvert(code, primary, before.rates) && canConvert(code, primary, rates),
  );
  if (newlyPriced.length === 0) return before.total;
  const pricedBefore = worthOf(before.balances, primary, before.rates);
  return roundIn(pricedBefore.plus(worthOf(newlyPriced, primary, rates)), primary);
}
