import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-chart-kit/v2";
import { useColors } from "../theme/colors.ts";
import { useChartTheme } from "./chart-theme.ts";
import { downsamplePoints } from "./downsample.ts";
import { PLOT_HEIGHT, type PlottedSeries } from "./line-layout.ts";

/** The fixed padding that chart-kit puts around its plot when its own labels are hidden. */
const KIT_PADDING = { top: 16, right: 18, bottom: 12, left: 10 };

/** A year by day is drawn in full. chart-kit takes hundreds of milliseconds for ten. */
const MAX_DRAWN_POINT_COUNT = 370;
const MAX_DOT_COUNT = 14;

const DASH_PATTERN = [4, 4];

type SeriesLineProps = { series: PlottedSeries; plotWidth: number };

export const SeriesLine = memo(function SeriesLine({
  series,
  plotWidth,
}: SeriesLineProps): ReactNode {
  const { label, tone, variant, points } = series;
  const color = useColors()[tone];
  const theme = useChartTheme();
  const rows = downsamplePoints(points, MAX_DRAWN_POINT_COUNT).map(({ x, y }) => ({
    x,
    height: PLOT_HEIGHT - y,
  }));
  const hasDots = variant !== "dashed" && rows.length <= MAX_DOT_COUNT;
  return (
    <View style={styles.canvas}>
      <LineChart
        testID="chart-line"
        accessibilityLabel={label}
        data={rows}
        xKey="x"
        series={[
          {
            yKey: "height",
            color,
            strokeWidth: variant === "dashed" ? 1.5 : 2,
            strokeDasharray: variant === "dashed" ? DASH_PATTERN : undefined,
            area: variant === "area",
            areaFill: { fromOpacity: 0.22, toOpacity: 0 },
            dot: hasDots && { radius: 3, fill: color, strokeWidth: 0 },
          },
        ]}
        width={plotWidth + KIT_PADDING.left + KIT_PADDING.right}
        height={PLOT_HEIGHT + KIT_PADDING.top + KIT_PADDING.bottom}
        yDomain={[0, PLOT_HEIGHT]}
        theme={theme}
        curve="linear"
        decimation={false}
        legend={false}
        labelStrategy="hide"
        yAxisLabelWidth={0}
        formatXLabel={() => ""}
        formatYLabel={() => ""}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { position: "absolute", top: -KIT_PADDING.top, left: -KIT_PADDING.left },
});
