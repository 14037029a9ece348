import { addExact, type Exact, subtractExact, ZERO } from "../money/decimal.ts";
import { canConvert, type DayRates, roundIn, worthOf } from "../rates/conversion.ts";

export type Holding = readonly [code: string, amount: Exact];

/** The state at the end of a day. */
export type DayClose = {
  /** One per currency. */
  balances: readonly Holding[];
  rates: DayRates;
  /** Rounded, in the primary currency. */
  total: Exact;
  /** The non-zero balances that `total` omits because a rate is missing. */
  unpriced: readonly Holding[];
};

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
  const empty = { balances: [], rates, total: ZERO, unpriced: [] };
  return advanceDay(empty, { rates, flows: [], openings: holdings }, primary).close;
}

/** Computes the next close by applying the new rates, then the flows, then the openings. */
export function advanceDay(
  before: DayClose,
  { rates, flows, openings }: DayActivity,
  primary: string,
): { close: DayClose; movement: Movement } {
  const repricedWorth = worthOf(before.balances, primary, rates);
  const movedWorth = addExact(repricedWorth, worthOf(flows, primary, rates));
  const closingWorth = addExact(movedWorth, worthOf(openings, primary, rates));

  const repricedTotal = roundIn(repricedWorth, primary);
  const movedTotal = flows.length > 0 ? roundIn(movedWorth, primary) : repricedTotal;
  const total = openings.length > 0 ? roundIn(closingWorth, primary) : movedTotal;
  const comparableTotal = getComparableTotal(before, rates, primary);

  const fx = repricedTotal.minus(comparableTotal);
  const balance = subtractExact(movedTotal, repricedTotal);
  const added = addExact(
    subtractExact(comparableTotal, before.total),
    subtractExact(total, movedTotal),
  );

  const balances = addHoldings(addHoldings(before.balances, flows), openings);
  const unpriced = balances.filter(
    ([code, amount]) => !amount.isZero() && !canConvert(code, primary, rates),
  );
  return { close: { balances, rates, total, unpriced }, movement: { balance, fx, added } };
}

export function listUnpricedCodes({ unpriced }: DayClose): string[] {
  return unpriced.map(([code]) => code).sort();
}

function addHoldings(
  balances: readonly Holding[],
  holdings: readonly Holding[],
): readonly Holding[] {
  if (holdings.length === 0) return balances;
  const sums = [...balances];
  for (const [code, amount] of holdings) {
    const index = sums.findIndex((sum) => sum[0] === code);
    const sum = sums[index];
    if (sum) sums[index] = [code, sum[1].plus(amount)];
    else sums.push([code, amount]);
  }
  return sums;
}

/** The previous total plus the balances that `rates` prices for the first time, which are no FX gain. */
function getComparableTotal(before: DayClose, rates: DayRates, primary: string): Exact {
  const newlyPricedWorth = worthOf(before.unpriced, primary, rates);
  if (newlyPricedWorth.isZero()) return before.total;
  return roundIn(worthOf(before.balances, primary, before.rates).plus(newlyPricedWorth), primary);
}
