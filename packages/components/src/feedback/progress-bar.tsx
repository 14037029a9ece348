import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useColors } from "../theme/colors.ts";
import { RADIUS } from "../theme/metrics.ts";

type ProgressBarProps = {
  /** The filled share of the track, from 0 to 100. */
  percent: number;
  /** Defaults to the accent color. */
  color?: string;
  /** The accessibility label. Without it, the bar is hidden from screen readers. */
  label?: string;
};

export function ProgressBar({ percent, color, label }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const accessibilityProps: ViewProps = label
    ? {
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
        "aria-valuenow": Math.floor(percent),
      }
    : { "aria-hidden": true };
  return (
    <View {...accessibilityProps} style={[styles.track, { backgroundColor: colors.soft }]}>
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: color ?? colors.accent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.round, overflow: "hidden" },
  fill: { height: "100%", borderRadius: RADIUS.round },
});
