import { describeCurrency } from "@homesum/domain/currencies/catalogue.ts";
import { shiftDays } from "@homesum/domain/dates/plain-date.ts";
import type { DateRange } from "@homesum/domain/dates/ranges.ts";
import { Exact, ZERO } from "@homesum/domain/money/decimal.ts";
import { computeDateTicks, type DateTick } from "./date-axis.ts";
import type { PlotPoint } from "./downsample.ts";
import { findExtremes } from "./extremes.ts";
import { estimateLabelWidth } from "./label-metrics.ts";
import type { LineChartData, LineSeries } from "./line-chart-data.ts";
import { clamp, createDateScale, createValueScale } from "./scales.ts";
import { computeValueTicks } from "./value-axis.ts";

export const PLOT_HEIGHT = 180;
const VALUE_LABEL_GAP = 6;

export type PlottedSeries = LineSeries & { points: PlotPoint[] };

type Band = { left: number; width: number };

/** Positions are in points from the top left corner of the plot. */
export type LineLayout = {
  /** Includes the value labels to the right of the plot. */
  chartWidth: number;
  plotWidth: number;
  xPositions: number[];
  series: PlottedSeries[];
  /** Whether the cursor draws a marker on the selected point of each series. */
  hasCursorMarkers: boolean;
  valueTicks: { y: number; label: string | undefined; isZero: boolean }[];
  dateTicks: DateTick[];
  cautionBands: Band[];
};

/** `formatTicks` returns one label for each tick, or an empty array to hide the labels. */
export function computeLineLayout(
  data: LineChartData,
  chartWidth: number,
  formatTicks: (ticks: Exact[]) => string[],
): LineLayout {
  const { min, max } = findExtremes(data.series.flatMap(({ values }) => values));
  const ticks = computeValueTicks(
    new Exact(min ?? ZERO),
    new Exact(max ?? ZERO),
    describeCurrency(data.currency).roundingDecimals,
  );
  const labels = formatTicks(ticks);
  const plotWidth = chartWidth - VALUE_LABEL_GAP - Math.max(0, ...labels.map(estimateLabelWidth));
  const getX = createDateScale(data.dates, plotWidth);
  const xPositions = data.dates.map(getX);
  const getY = createValueScale(ticks, PLOT_HEIGHT);

  /** Extends half a day past each end of the range, within the plot. */
  function computeBand({ from, to }: DateRange): Band {
    const left = clamp((getX(shiftDays(from, -1)) + getX(from)) / 2, 0, plotWidth);
    const right = clamp((getX(to) + getX(shiftDays(to, 1))) / 2, 0, plotWidth);
    return { left, width: right - left };
  }

  return {
    chartWidth,
    plotWidth,
    xPositions,
    series: data.series.map((series) => ({
      ...series,
      points: series.values.map((value, index) => ({ x: xPositions[index] ?? 0, y: getY(value) })),
    })),
    hasCursorMarkers: true,
    valueTicks: ticks.map((tick, index) => ({
      y: getY(tick),
      label: labels[index],
      isZero: tick.isZero(),
    })),
    dateTicks: computeDateTicks(data.dates, data.grouping, plotWidth, chartWidth),
    cautionBands: (data.cautionRanges ?? []).map(computeBand),
  };
}
