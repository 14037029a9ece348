import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { DonutChart } from "react-native-chart-kit/v2";
import { createAdjustableProps } from "../controls/adjustable-props.ts";
import { Words } from "../text/words.tsx";
import { useColors } from "../theme/colors.ts";
import { useChartTheme } from "./chart-theme.ts";
import { clamp } from "./scales.ts";

const CHART_SIZE = 216;
const MAX_CENTER_TEXT_SCALE = 1.25;

type PieChartSlice = {
  percent: number;
  color: string;
  /** Rendered in the center while the slice is selected. */
  centerText: string;
  /** Announced by screen readers while the slice is selected. */
  description: string;
};

type PieChartProps = { summary: string; slices: PieChartSlice[] };

/** A donut whose slices are selected by tap, arrow keys or a screen reader's increment action. */
export function PieChart({ summary, slices }: PieChartProps): ReactNode {
  const colors = useColors();
  const theme = useChartTheme();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const lastIndex = slices.length - 1;
  const selectedIndex = clamp(requestedIndex, 0, lastIndex);
  const selectedSlice = slices[selectedIndex];
  return (
    <View
      {...createAdjustableProps({
        label: summary,
        value: selectedIndex,
        maxValue: lastIndex,
        onStep: (stepCount) => setRequestedIndex(selectedIndex + stepCount),
      })}
      aria-valuetext={selectedSlice?.description}
      style={{ alignSelf: "center" }}
    >
      <View aria-hidden>
        <DonutChart
          testID="chart-pie"
          accessibilityLabel={summary}
          theme={theme}
          data={slices}
          valueKey="percent"
          labelKey="description"
          colorKey="color"
          width={CHART_SIZE}
          height={CHART_SIZE}
          innerRadiusRatio={0.64}
          legend={false}
          sliceSeparator={{ visible: true, color: colors.card, opacity: 1, width: 2 }}
          selectedIndex={selectedIndex}
          selectionAnimation={false}
          activeSlice={{ inactiveOpacity: 1, activeOffset: 0, activeScale: 1.07 }}
          interaction={{ mode: "tap", onSelect: ({ index }) => setRequestedIndex(index) }}
          centerLabel={
            <Words variant="mediumFigure" align="center" mostGrowth={MAX_CENTER_TEXT_SCALE}>
              {selectedSlice?.centerText}
            </Words>
          }
        />
      </View>
    </View>
  );
}
