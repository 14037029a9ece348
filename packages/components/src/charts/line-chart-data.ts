import type { Grouping } from "@homesum/domain/dates/periods.ts";
import { type PlainDate, writeDate } from "@homesum/domain/dates/plain-date.ts";
import type { DateRange } from "@homesum/domain/dates/ranges.ts";
import type { DecimalText } from "@homesum/domain/money/decimal.ts";
import type { Tone } from "../theme/colors.ts";

export type LineSeries = {
  label: string;
  tone: Tone;
  /** `area` is a solid line with a gradient below it. */
  variant: "solid" | "area" | "dashed";
  /** One value for each of the chart's dates. */
  values: readonly DecimalText[];
};

/** Days whose values are incomplete. They are shaded, and the tooltip shows `note`. */
type CautionRange = DateRange & { note: string };

export type LineChartData = {
  currency: string;
  grouping: Grouping;
  /** Ascending and non-empty. */
  dates: readonly PlainDate[];
  /** Names a point in the tooltip and for screen readers. Defaults to the point's date. */
  formatPointLabel?: (index: number) => string;
  series: readonly LineSeries[];
  cautionRanges?: readonly CautionRange[];
};

export function getPointLabel(data: LineChartData, index: number): string {
  if (data.formatPointLabel) return data.formatPointLabel(index);
  const date = data.dates[index];
  return date ? writeDate(date) : "";
}

export function findCautionNote(data: LineChartData, index: number): string | undefined {
  const date = data.dates[index];
  if (!date) return undefined;
  return data.cautionRanges?.find(({ from, to }) => from <= date && date <= to)?.note;
}
