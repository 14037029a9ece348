import { type Exact, toText, ZERO } from "@homesum/domain/money/decimal.ts";
import { computeDateTicks } from "./date-axis.ts";
import type { LineChartData } from "./line-chart-data.ts";
import { computeLineLayout, type LineLayout } from "./line-layout.ts";
import { clamp } from "./scales.ts";

/** The first and last date labels may extend this far past the chart, to stay centered. */
const CARD_PADDING = 14;

/** A line layout whose value axis starts at zero, with each date centered in an equal-width band. */
export function computeBarLayout(
  data: LineChartData,
  chartWidth: number,
  formatTicks: (ticks: Exact[]) => string[],
): LineLayout {
  const { dates, grouping } = data;
  // The extra value has no date. It only extends the value axis to zero.
  const seriesWithZero = data.series.map((series) => ({
    ...series,
    values: [...series.values, toText(ZERO)],
  }));
  const layout = computeLineLayout({ ...data, series: seriesWithZero }, chartWidth, formatTicks);
  const { plotWidth } = layout;
  const bandWidth = plotWidth / dates.length;
  const getCenterX = (index: number): number => (index + 0.5) * bandWidth;

  return {
    ...layout,
    xPositions: dates.map((_, index) => getCenterX(index)),
    series: layout.series.map((series) => ({
      ...series,
      points: series.points.slice(0, -1).map(({ y }, index) => ({ x: getCenterX(index), y })),
    })),
    hasCursorMarkers: false,
    dateTicks: computeDateTicks(dates, grouping, plotWidth - bandWidth, chartWidth - bandWidth / 2)
      .filter(({ date }) => dates.includes(date))
      .map((tick) => {
        const left = getCenterX(dates.indexOf(tick.date)) - tick.width / 2;
        return {
          ...tick,
          left: clamp(left, -CARD_PADDING, chartWidth + CARD_PADDING - tick.width),
        };
      }),
  };
}
