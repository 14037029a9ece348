import type { PlainDate } from "@homesum/domain/dates/plain-date.ts";
import type { DecimalText, Exact } from "@homesum/domain/money/decimal.ts";

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Maps the first of `dates` to x = 0 and the last to x = `width`. A single date is centered. */
export function createDateScale(
  dates: readonly PlainDate[],
  width: number,
): (date: PlainDate) => number {
  const [from, to] = [dates[0], dates.at(-1)];
  if (!from || !to || from === to) return () => width / 2;
  const startTime = Date.parse(from);
  const duration = Date.parse(to) - startTime;
  return (date) => ((Date.parse(date) - startTime) / duration) * width;
}

/**
 * Maps the first of `ticks` to y = `height` and the last to y = 0. The result is a pixel position,
 * so floating point is precise enough.
 */
export function createValueScale(
  ticks: readonly Exact[],
  height: number,
): (value: Exact | DecimalText) => number {
  const max = Number(ticks.at(-1));
  const span = max - Number(ticks[0]);
  return (value) => ((max - Number(value)) / span) * height;
}

/** Binary search for the element of the ascending `positions` that is closest to `target`. */
export function findNearestIndex(positions: readonly number[], target: number): number {
  let low = 0;
  let high = positions.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const [left = 0, right = 0] = positions.slice(middle, middle + 2);
    if (target > (left + right) / 2) low = middle + 1;
    else high = middle;
  }
  return low;
}
