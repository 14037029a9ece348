import { dropGuardDigits, Exact, sumOf } from "./decimal.ts";

/**
 * Rounds each row so that together they make `total`, by largest remainder.
 * `total` must be the rows' own sum, give or take the rounding.
 */
export function shareRounding<Key>(
  rows: ReadonlyMap<Key, Exact>,
  total: Exact,
  decimals: number,
): Map<Key, Exact> {
  const shares = [...rows].map(([key, raw]) => {
    const value = dropGuardDigits(raw);
    const rounded = value.toDecimalPlaces(decimals);
    return { key, value, rounded, remainder: value.minus(rounded) };
  });
  const gap = total.minus(sumOf(shares.map((share) => share.rounded)));
  const step = new Exact(`1e-${decimals}`).times(gap.s);

  const inexact = shares.filter((share) => !share.remainder.isZero());
  // A difference of two rounded totals can be a unit off even when every row is exact.
  const takers = inexact.length > 0 ? inexact : shares.filter((share) => !share.value.isZero());
  takers.sort((a, b) => b.remainder.cmp(a.remainder) * gap.s);
  for (const taker of takers.slice(0, gap.div(step).toNumber())) {
    taker.rounded = taker.rounded.plus(step);
  }
  return new Map(shares.map((share) => [share.key, share.rounded]));
}
