import { Exact, ONE } from "@homesum/domain/money/decimal.ts";
import { formatNumber, type NumberMarks } from "@homesum/domain/money/format.ts";

const MAX_INTERVAL_COUNT = 5;
const STEP_MULTIPLIERS = [1, 2, 5];

/** Bounds the labels' digit count, and keeps a negligible change from filling the plot. */
const MIN_STEP_RATIO = "0.00002";
const FLAT_PADDING_RATIO = "0.05";

/**
 * Returns 2 to 6 ascending, evenly spaced round values that enclose `min` and `max`.
 * No tick has more than `decimals` fraction digits.
 */
export function computeValueTicks(min: Exact, max: Exact, decimals: number): Exact[] {
  const [lowerBound, upperBound] = min.eq(max) ? padFlatValue(min) : [min, max];
  const magnitude = Exact.max(lowerBound.abs(), upperBound.abs());
  const minStep = Exact.max(`1e-${decimals}`, magnitude.times(MIN_STEP_RATIO));

  for (let exponent = minStep.e; ; exponent++) {
    for (const multiplier of STEP_MULTIPLIERS) {
      const step = new Exact(`${multiplier}e${exponent}`);
      const firstTick = lowerBound.div(step).floor().times(step);
      const intervalCount = upperBound.minus(firstTick).div(step).ceil().toNumber();
      if (step.lt(minStep) || intervalCount > MAX_INTERVAL_COUNT) continue;
      return Array.from({ length: intervalCount + 1 }, (_, index) =>
        firstTick.plus(step.times(index)),
      );
    }
  }
}

function padFlatValue(value: Exact): [Exact, Exact] {
  if (value.isZero()) return [value, ONE];
  const padding = value.abs().times(FLAT_PADDING_RATIO);
  return [value.minus(padding), value.plus(padding)];
}

/**
 * Formats all `ticks` in compact notation (`1.5M`) or all in full (`39,210`), whichever is narrower.
 * `suffixes` abbreviate 10^3, 10^6 and so on.
 */
export function formatValueTicks(
  ticks: readonly Exact[],
  marks: NumberMarks,
  suffixes: readonly string[],
): string[] {
  const decimals = Math.max(...ticks.map((tick) => tick.decimalPlaces()));
  const fullLabels = ticks.map((tick) => formatNumber(tick, decimals, marks));
  const compactLabels = ticks.map((tick) => formatCompactNumber(tick, marks, suffixes));
  return getMaxLength(compactLabels) < getMaxLength(fullLabels) ? compactLabels : fullLabels;
}

/** Never rounds `value`. Past the last of `suffixes`, it uses an exponent: `250e15`. */
function formatCompactNumber(
  value: Exact,
  marks: NumberMarks,
  suffixes: readonly string[],
): string {
  const groupCount = Math.max(0, Math.floor(value.e / 3));
  const exponent = groupCount * 3;
  const mantissa = value.div(`1e${exponent}`);
  const suffix = ["", ...suffixes][groupCount] ?? `e${exponent}`;
  return formatNumber(mantissa, mantissa.decimalPlaces(), marks) + suffix;
}

function getMaxLength(labels: readonly string[]): number {
  return Math.max(...labels.map((label) => label.length));
}
