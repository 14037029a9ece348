import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../theme/colors.ts";
import type { LineSeries } from "./line-chart-data.ts";

/** A sample of a series' stroke, for legends and tooltips. */
export function SeriesSwatch({ tone, variant }: Pick<LineSeries, "tone" | "variant">): ReactNode {
  const segmentStyle = [styles.segment, { backgroundColor: useColors()[tone] }];
  return (
    <View style={styles.swatch}>
      <View style={segmentStyle} />
      {variant === "dashed" && <View style={segmentStyle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { flexDirection: "row", gap: 3, width: 15 },
  segment: { flex: 1, height: 3, borderRadius: 1.5 },
});
