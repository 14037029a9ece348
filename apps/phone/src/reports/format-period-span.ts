import { type DateRange, saveRange } from "@homesum/domain/dates/ranges.ts";
import { formatRange } from "../date-ranges/format-range.ts";

/** Formats the span of consecutive `periods`. Returns an empty string if there are none. */
export function formatPeriodSpan(periods: readonly DateRange[]): string {
  const [first, last] = [periods[0], periods.at(-1)];
  return first && last ? formatRange(saveRange({ from: first.from, to: last.to })) : "";
}
