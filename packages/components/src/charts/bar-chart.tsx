import type { Exact } from "@homesum/domain/money/decimal.ts";
import { type ComponentProps, type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFigureText } from "../figures/figure-text.ts";
import { computeBarLayout } from "./bar-layout.ts";
import { LineAxes } from "./line-axes.tsx";
import { LINE_CHART_HEIGHT, type LineChart } from "./line-chart.tsx";
import { LineScrubber } from "./line-scrubber.tsx";
import { SeriesBars } from "./series-bars.tsx";
import { formatValueTicks } from "./value-axis.ts";

const TOP_MARGIN = 8;

/** Non-negative amounts by period, with the axes and scrubbing of `LineChart`. */
export function BarChart({ data, onScrub }: ComponentProps<typeof LineChart>): ReactNode {
  const { t } = useTranslation("components");
  const { marks, hidden } = useFigureText();
  const [width, setWidth] = useState(0);

  const layout = useMemo(() => {
    const suffixes = t("charts.magnitudeSuffixes", { returnObjects: true });
    const formatTicks = (ticks: Exact[]): string[] =>
      hidden ? [] : formatValueTicks(ticks, marks, suffixes);
    return width > 0 ? computeBarLayout(data, width, formatTicks) : null;
  }, [data, width, hidden, marks, t]);
  // The scrubber draws a marker on each of its layout's series, which would cover the bars.
  const scrubberLayout = useMemo(() => layout && { ...layout, series: [] }, [layout]);

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ marginTop: TOP_MARGIN, height: LINE_CHART_HEIGHT - TOP_MARGIN }}
    >
      {layout && (
        <View aria-hidden style={{ flex: 1, pointerEvents: "none" }}>
          <LineAxes layout={layout} />
          <SeriesBars layout={layout} />
        </View>
      )}
      {scrubberLayout && <LineScrubber data={data} layout={scrubberLayout} onScrub={onScrub} />}
    </View>
  );
}
