import { describeCurrency } from "@homesum/domain/currencies/catalogue.ts";
import { Exact, ZERO } from "@homesum/domain/money/decimal.ts";
import { computeDateTicks, type DateTick } from "./date-axis.ts";
import type { PlotPoint } from "./downsample.ts";
import { findExtremes } from "./extremes.ts";
import { estimateLabelWidth } from "./label-metrics.ts";
import type { LineChartData, LineSeries } from "./line-chart-data.ts";
import { createDateScale, createValueScale } from "./scales.ts";
import { computeValueTicks } from "./value-axis.ts";

export const PLOT_HEIGHT = 180;
const VALUE_LABEL_GAP = 6;

export type PlottedSeries = LineSeries & { points: PlotPoint[] };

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
  cautionBands: { left: number; width: number }[];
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
  const xPositions = data.dates.map(createDateScale(data.dates, plotWidth));
  const getY = createValueScale(ticks, PLOT_HEIGHT);

  /** The x midway between the points at `index - 1` and `index`, or else the plot's edge. */
  function getBoundaryX(index: number): number {
    const [previousX, x] = [xPositions[index - 1], xPositions[index]];
    if (previousX === undefined) return 0;
    return x === undefined ? plotWidth : (previousX + x) / 2;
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
    cautionBands: (data.cautionSpans ?? []).map(({ firstIndex, lastIndex }) => ({
      left: getBoundaryX(firstIndex),
      width: getBoundaryX(lastIndex + 1) - getBoundaryX(firstIndex),
    })),
  };
}
