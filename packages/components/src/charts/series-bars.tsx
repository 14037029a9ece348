import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-chart-kit/v2";
import { useColors } from "../theme/colors.ts";
import { useChartTheme } from "./chart-theme.ts";
import { type LineLayout, PLOT_HEIGHT } from "./line-layout.ts";

/** The fixed padding that chart-kit puts around a bar plot whose labels are empty. */
const KIT_PADDING = { top: 18, right: 14, bottom: 34, left: 10 };

const MAX_BAR_WIDTH = 32;
const MAX_BAND_FILL_RATIO = 0.84;

/** Draws one bar for each series, side by side in each date's band. */
export const SeriesBars = memo(function SeriesBars({ layout }: { layout: LineLayout }): ReactNode {
  const colors = useColors();
  const theme = useChartTheme();
  const { series, xPositions, plotWidth } = layout;
  const rows = xPositions.map(
    (x, index): Record<string, number> => ({
      x,
      ...Object.fromEntries(
        series.map(({ label, points }) => [label, PLOT_HEIGHT - (points[index]?.y ?? PLOT_HEIGHT)]),
      ),
    }),
  );
  const bandWidth = plotWidth / rows.length;
  return (
    <View style={{ position: "absolute", top: -KIT_PADDING.top, left: -KIT_PADDING.left }}>
      <BarChart
        testID="chart-bars"
        accessibilityLabel={series.map(({ label }) => label).join(", ")}
        theme={theme}
        data={rows}
        xKey="x"
        series={series.map(({ label, tone }) => ({ yKey: label, color: colors[tone] }))}
        yDomain={[0, PLOT_HEIGHT]}
        width={plotWidth + KIT_PADDING.left + KIT_PADDING.right}
        height={PLOT_HEIGHT + KIT_PADDING.top + KIT_PADDING.bottom}
        barRadius={3}
        barWidthRatio={Math.min(MAX_BAND_FILL_RATIO, (series.length * MAX_BAR_WIDTH) / bandWidth)}
        legend={false}
        showHorizontalGridLines={false}
        showXAxisLabels={false}
        showYAxisLabels={false}
        formatXLabel={() => ""}
        formatYLabel={() => ""}
      />
    </View>
  );
});
