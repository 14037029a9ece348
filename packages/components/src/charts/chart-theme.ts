import { useMemo } from "react";
import type { CartesianChartTheme } from "react-native-chart-kit/v2";
import { useColors } from "../theme/colors.ts";
import { FONT, TYPE } from "../theme/typography.ts";

/** The `theme` prop of every react-native-chart-kit chart. */
export function useChartTheme(): CartesianChartTheme {
  const colors = useColors();
  return useMemo(
    () => ({
      background: "transparent",
      plotBackground: "transparent",
      grid: colors.line,
      axis: colors.outline,
      text: colors.text,
      mutedText: colors.secondary,
      series: [colors.accent, colors.loss, colors.rates],
      typography: { fontFamily: FONT.regular, axisLabelSize: TYPE.axis.fontSize },
    }),
    [colors],
  );
}
