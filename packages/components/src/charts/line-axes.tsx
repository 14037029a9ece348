import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../theme/colors.ts";
import { AXIS_LABEL_HEIGHT, AxisLabel } from "./axis-label.tsx";
import { type LineLayout, PLOT_HEIGHT } from "./line-layout.ts";

/** The layer behind the lines: caution bands, grid lines and axis labels. */
export function LineAxes({ layout }: { layout: LineLayout }): ReactNode {
  const colors = useColors();
  return (
    <>
      {layout.cautionBands.map((band) => (
        <View
          key={band.left}
          testID="caution-band"
          style={[
            styles.band,
            band,
            { backgroundColor: colors.cautionFill, borderColor: colors.caution },
          ]}
        />
      ))}
      {layout.valueTicks.map(({ y, label, isZero }) => (
        <Fragment key={y}>
          <View
            style={[
              styles.gridLine,
              { top: y, width: layout.plotWidth },
              { backgroundColor: isZero ? colors.outline : colors.line },
            ]}
          />
          {label ? (
            <AxisLabel testID="value-tick" style={{ top: y - AXIS_LABEL_HEIGHT / 2, right: 0 }}>
              {label}
            </AxisLabel>
          ) : null}
        </Fragment>
      ))}
      {layout.dateTicks.map(({ date, label, left, width }) => (
        <AxisLabel
          key={date}
          testID="date-tick"
          align="center"
          style={{ top: PLOT_HEIGHT + 10, left, width }}
        >
          {label}
        </AxisLabel>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  band: { position: "absolute", height: PLOT_HEIGHT, minWidth: 2, borderBottomWidth: 2 },
  gridLine: { position: "absolute", height: 1 },
});
