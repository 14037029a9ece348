import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFigureText } from "../figures/figure-text.ts";
import { LineAxes } from "./line-axes.tsx";
import type { LineChartData } from "./line-chart-data.ts";
import { type computeLineLayout, type LineLayout, PLOT_HEIGHT } from "./line-layout.ts";
import { LineScrubber } from "./line-scrubber.tsx";
import { formatValueTicks } from "./value-axis.ts";

const TOP_MARGIN = 8;
const DATE_AXIS_HEIGHT = 28;
export const CHART_HEIGHT = TOP_MARGIN + PLOT_HEIGHT + DATE_AXIS_HEIGHT;

export type ChartProps = {
  /** Memoize it: a new object recomputes the layout and redraws the series. */
  data: LineChartData;
  /** Receives the selected index into `data.dates`, or null when nothing is selected. */
  onScrub?: (index: number | null) => void;
};

type ChartFrameProps = ChartProps & {
  computeLayout: typeof computeLineLayout;
  renderSeries: (layout: LineLayout) => ReactNode;
};

/** Measures the available width, then layers the axes, the series and the scrubber. */
export function ChartFrame({
  data,
  onScrub,
  computeLayout,
  renderSeries,
}: ChartFrameProps): ReactNode {
  const { t } = useTranslation("components", { keyPrefix: "charts" });
  const { marks, hidden } = useFigureText();
  const [chartWidth, setChartWidth] = useState(0);

  const layout = useMemo(() => {
    if (chartWidth === 0) return null;
    const suffixes = t("magnitudeSuffixes", { returnObjects: true });
    return computeLayout(data, chartWidth, (ticks) =>
      hidden ? [] : formatValueTicks(ticks, marks, suffixes),
    );
  }, [computeLayout, data, chartWidth, hidden, marks, t]);

  return (
    <View
      onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {layout && (
        <>
          <View aria-hidden style={styles.plot}>
            <LineAxes layout={layout} />
            {renderSeries(layout)}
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
