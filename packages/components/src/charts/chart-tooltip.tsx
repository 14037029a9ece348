import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ColorsContext, ON_HEADER, useColors } from "../theme/colors.ts";
import { RADIUS } from "../theme/metrics.ts";

const ANCHOR_GAP = 10;

type ChartTooltipProps = { anchorX: number; chartWidth: number; children: ReactNode };

/** Renders on the wider side of `anchorX`. Its spacer shrinks to keep it inside the chart. */
export function ChartTooltip({ anchorX, chartWidth, children }: ChartTooltipProps): ReactNode {
  const colors = useColors();
  const isLeftOfAnchor = anchorX > chartWidth / 2;
  const spacerWidth = (isLeftOfAnchor ? chartWidth - anchorX : anchorX) + ANCHOR_GAP;
  return (
    <View style={[styles.track, { flexDirection: isLeftOfAnchor ? "row-reverse" : "row" }]}>
      <View style={{ width: spacerWidth, flexShrink: 1 }} />
      <View testID="chart-tooltip" style={[styles.tooltip, { backgroundColor: colors.tooltip }]}>
        <ColorsContext value={ON_HEADER}>{children}</ColorsContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: "absolute", top: -8, left: 0, right: 0, pointerEvents: "none" },
  tooltip: {
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
  },
});
