import { describeCurrency } from "../currencies/catalogue.ts";
import { type DecimalText, Exact, ZERO } from "../money/decimal.ts";
import { shareRounding } from "../money/share-rounding.ts";

export function addTo<Key>(sums: Map<Key, Exact>, key: Key, value: Exact): void {
  sums.set(key, sums.get(key)?.plus(value) ?? value);
}

/** Gives each part's rounded share of `total`. A part that is not there has zero. */
export function shareIn<Key>(
  parts: ReadonlyMap<Key, Exact>,
  total: Exact,
  currency: string,
): (key: Key) => Exact {
  const shares = shareRounding(parts, total, describeCurrency(currency).roundingDecimals);
  return (key) => shares.get(key) ?? ZERO;
}

export function largestFirst<Line extends { amount: DecimalText }>(lines: readonly Line[]): Line[] {
  return [...lines].sort((a, b) => new Exact(b.amount).cmp(a.amount));
}
