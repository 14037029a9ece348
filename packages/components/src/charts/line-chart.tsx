import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFigureText } from "../figures/figure-text.ts";
import { LineAxes } from "./line-axes.tsx";
import type { LineChartData } from "./line-chart-data.ts";
import { computeLineLayout, PLOT_HEIGHT } from "./line-layout.ts";
import { LineScrubber } from "./line-scrubber.tsx";
import { SeriesLine } from "./series-line.tsx";
import { formatValueTicks } from "./value-axis.ts";

const TOP_MARGIN = 8;
const DATE_AXIS_HEIGHT = 28;
export const LINE_CHART_HEIGHT = TOP_MARGIN + PLOT_HEIGHT + DATE_AXIS_HEIGHT;

type LineChartProps = {
  /** Memoize it: a new object recomputes the layout and redraws the lines. */
  data: LineChartData;
  /** Receives the selected index into `data.dates`, or null when nothing is selected. */
  onScrub?: (index: number | null) => void;
};

/** Amounts over time, which touch, mouse, keyboard and screen readers can scrub. */
export function LineChart({ data, onScrub }: LineChartProps): ReactNode {
  const { t } = useTranslation("components", { keyPrefix: "charts" });
  const { marks, hidden } = useFigureText();
  const [chartWidth, setChartWidth] = useState(0);

  const layout = useMemo(() => {
    if (chartWidth === 0) return null;
    const suffixes = t("magnitudeSuffixes", { returnObjects: true });
    return computeLineLayout(data, chartWidth, (ticks) =>
      hidden ? [] : formatValueTicks(ticks, marks, suffixes),
    );
  }, [data, chartWidth, hidden, marks, t]);

  return (
    <View
      onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {layout && (
        <>
          <View aria-hidden style={styles.plot}>
            <LineAxes layout={layout} />
            {layout.series.map((series) => (
              <SeriesLine key={series.label} series={series} plotWidth={layout.plotWidth} />
            ))}
          </View>
          <LineScrubber data={data} layout={layout} onScrub={onScrub} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: TOP_MARGIN, height: PLOT_HEIGHT + DATE_AXIS_HEIGHT },
  plot: { flex: 1, pointerEvents: "none" },
});
