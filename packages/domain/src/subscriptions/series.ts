import type { DecimalText } from "../money/decimal.ts";
import type { Frequency } from "../schedules/schemas.ts";

/** `age` is in days before today. */
export type Charge = { age: number; price: bigint };

/** Its charges are newest first. */
export type Series<C extends Charge> = { band: Band; charges: [C, ...C[]] };

/** The gaps that make a frequency, and the silence after which it has plainly ended, in days. */
type Band = { frequency: Frequency; shortest: number; longest: number; endedAfter: number };

const BANDS: readonly Band[] = [
  { frequency: "weekly", shortest: 6, longest: 8, endedAfter: 45 },
  { frequency: "monthly", shortest: 27, longest: 33, endedAfter: 100 },
  { frequency: "yearly", shortest: 360, longest: 370, endedAfter: 460 },
];

/** No older charge can be among the last three of a series that still runs. */
export const OLDEST_AGE = Math.max(...BANDS.map((band) => band.endedAfter + 2 * band.longest));

/**
 * A series goes back through the few charges before it at its price, which leaves room for a
 * one-off or a second plan. Without a bound, a daily coffee would hold a series of every band.
 */
const LOOK_BACK = 4;

/** In units of the 18th decimal: exact, and cheap to compare many times over. */
export function priceOf(amount: DecimalText): bigint {
  const [whole, decimals = ""] = amount.split(".");
  return BigInt(whole + decimals.padEnd(18, "0"));
}

/** The prices that lie within 5% of this one, whichever is the smaller. */
export function isNear(price: bigint): (other: bigint) => boolean {
  const lowest = (price * 100n + 104n) / 105n;
  const highest = (price * 105n) / 100n;
  return (other) => other >= lowest && other <= highest;
}

/** The series that still run among one payee's charges, given newest first. None shares a charge. */
export function findSeries<C extends Charge>(charges: readonly C[]): Series<C>[] {
  const found: Series<C>[] = [];
  const taken = new Set<C>();
  for (const [index, latest] of charges.entries()) {
    const bands = BANDS.filter((band) => latest.age <= band.endedAfter);
    if (bands.length === 0) break;
    if (taken.has(latest)) continue;

    const before = alikeBefore(charges, index, taken, LOOK_BACK);
    const series = bands.map((band) => lastThree(latest, before, band)).find(Boolean);
    if (!series) continue;
    extendBack(series, alikeBefore(charges, index, taken, charges.length));
    for (const charge of series.charges) taken.add(charge);
    found.push(series);
  }
  return found;
}

/** After a change of price the old series stops and a new one takes its turn. */
export function isContinuedBy<C extends Charge>(old: Series<C>, next: Series<C>): boolean {
  return old.band === next.band && isGap(next.charges.at(-1) as C, old.charges[0], old.band);
}

function alikeBefore<C extends Charge>(
  charges: readonly C[],
  index: number,
  taken: ReadonlySet<C>,
  most: number,
): C[] {
  const isAlike = isNear((charges[index] as C).price);
  const alike: C[] = [];
  for (let at = index + 1; at < charges.length && alike.length < most; at++) {
    const charge = charges[at] as C;
    if (isAlike(charge.price) && !taken.has(charge)) alike.push(charge);
  }
  return alike;
}

function lastThree<C extends Charge>(
  latest: C,
  before: readonly C[],
  band: Band,
): Series<C> | undefined {
  for (const second of before.filter((charge) => isGap(latest, charge, band))) {
    const isAlike = isNear(second.price);
    const third = before.find((charge) => isGap(second, charge, band) && isAlike(charge.price));
    if (third) return { band, charges: [latest, second, third] };
  }
  return undefined;
}

/** Claims the earlier charges too, or they would count as a series of their own. */
function extendBack<C extends Charge>({ band, charges }: Series<C>, before: readonly C[]): void {
  for (const charge of before) {
    if (isGap(charges.at(-1) as C, charge, band)) charges.push(charge);
  }
}

function isGap(later: Charge, earlier: Charge, { shortest, longest }: Band): boolean {
  const gap = earlier.age - later.age;
  return gap >= shortest && gap <= longest;
}
