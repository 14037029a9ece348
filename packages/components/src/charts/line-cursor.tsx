import { ZERO } from "@homesum/domain/money/decimal.ts";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Figure } from "../figures/figure.tsx";
import { Row } from "../layout/flow.tsx";
import { Caption } from "../text/words.tsx";
import { useColors } from "../theme/colors.ts";
import { ChartTooltip } from "./chart-tooltip.tsx";
import { MAX_LABEL_SCALE } from "./label-metrics.ts";
import { findCautionNote, getPointLabel, type LineChartData } from "./line-chart-data.ts";
import { type LineLayout, PLOT_HEIGHT } from "./line-layout.ts";
import { SeriesSwatch } from "./series-swatch.tsx";

const MARKER_SIZE = 14;

type LineCursorProps = { data: LineChartData; layout: LineLayout; index: number };

/** The crosshair, markers and tooltip for the point at `index`. */
export function LineCursor({ data, layout, index }: LineCursorProps): ReactNode {
  const colors = useColors();
  const x = layout.xPositions[index];
  if (x === undefined) return null;
  const markedSeries = layout.hasCursorMarkers ? layout.series : [];
  const seriesBackToFront = [...markedSeries].reverse();
  const note = findCautionNote(data, index);
  return (
    <View aria-hidden style={styles.cursor}>
      <View style={[styles.crosshair, { left: x, backgroundColor: colors.secondary }]} />
      {seriesBackToFront.map(({ label, tone, points }) => (
        <View
          key={label}
          testID="chart-marker"
          style={[
            styles.marker,
            { left: x, top: points[index]?.y },
            { backgroundColor: colors[tone], borderColor: colors.card },
          ]}
        />
      ))}
      <ChartTooltip
        anchorX={x}
        anchorY={markedSeries[0]?.points[index]?.y}
        chartWidth={layout.chartWidth}
      >
        <Caption mostGrowth={MAX_LABEL_SCALE}>{getPointLabel(data, index)}</Caption>
        {data.series.map(({ label, tone, variant, values }) => (
          <Row key={label} gap={6}>
            {data.series.length > 1 && <SeriesSwatch tone={tone} variant={variant} />}
            <Figure
              amount={values[index] ?? ZERO}
              currency={data.currency}
              tone="text"
              mostGrowth={MAX_LABEL_SCALE}
            />
          </Row>
        ))}
        {note ? (
          <Caption mostGrowth={MAX_LABEL_SCALE} tone="caution">
            {note}
          </Caption>
        ) : null}
      </ChartTooltip>
    </View>
  );
}

const styles = StyleSheet.create({
  cursor: { height: PLOT_HEIGHT, pointerEvents: "none" },
  crosshair: { position: "absolute", width: 1, height: PLOT_HEIGHT, marginLeft: -0.5 },
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2.5,
  },
});
