import { type ReactNode, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View, type ViewStyle } from "react-native";
import { ColorsContext, ON_HEADER, useColors } from "../theme/colors.ts";
import { RADIUS } from "../theme/metrics.ts";

const ANCHOR_GAP = 10;
const DEFAULT_TOP = -8;

type ChartTooltipProps = {
  anchorX: number;
  /** The y of a marker that must stay visible. */
  anchorY?: number;
  chartWidth: number;
  children: ReactNode;
};

/** Renders on the wider side of `anchorX`. Its spacer shrinks to keep it inside the chart. */
export function ChartTooltip({
  anchorX,
  anchorY,
  chartWidth,
  children,
}: ChartTooltipProps): ReactNode {
  const colors = useColors();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const isLeftOfAnchor = anchorX > chartWidth / 2;
  const spacerWidth = (isLeftOfAnchor ? chartWidth - anchorX : anchorX) + ANCHOR_GAP;
  const wouldCoverMarker =
    anchorY !== undefined && anchorY < size.height && spacerWidth + size.width > chartWidth;
  const trackStyle: ViewStyle = {
    top: wouldCoverMarker ? anchorY + ANCHOR_GAP : DEFAULT_TOP,
    flexDirection: isLeftOfAnchor ? "row-reverse" : "row",
  };

  function measureSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const [width, height] = [Math.round(layout.width), Math.round(layout.height)];
    // A layout event also fires for each move, which needs no second render.
    if (width !== size.width || height !== size.height) setSize({ width, height });
  }

  return (
    <View style={[styles.track, trackStyle]}>
      <View style={{ width: spacerWidth, flexShrink: 1 }} />
      <View
        testID="chart-tooltip"
        onLayout={measureSize}
        style={[styles.tooltip, { backgroundColor: colors.tooltip }]}
      >
        <ColorsContext value={ON_HEADER}>{children}</ColorsContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
  tooltip: {
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
  },
});
