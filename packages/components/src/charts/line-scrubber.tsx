import { type ReactNode, useLayoutEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { createAdjustableProps } from "../controls/adjustable-props.ts";
import type { LineChartData } from "./line-chart-data.ts";
import { LineCursor } from "./line-cursor.tsx";
import { useLineDescriptions } from "./line-descriptions.ts";
import type { LineLayout } from "./line-layout.ts";
import { clamp, findNearestIndex } from "./scales.ts";
import { createScrubGesture } from "./scrub-gesture.ts";

type LineScrubberProps = {
  data: LineChartData;
  layout: LineLayout;
  onScrub?: (index: number | null) => void;
};

/** The input layer above the lines. It owns the selection, so scrubbing never re-renders them. */
export function LineScrubber({ data, layout, onScrub }: LineScrubberProps): ReactNode {
  const { summary, describePoint } = useLineDescriptions(data);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const gesture = useMemo(() => createScrubGesture(layout.xPositions, setSelectedIndex), [layout]);

  // An index is valid only for the dates that it was selected from.
  const [previousDates, setPreviousDates] = useState(data.dates);
  if (previousDates !== data.dates) {
    setPreviousDates(data.dates);
    setSelectedIndex(null);
  }

  useLayoutEffect(() => {
    onScrub?.(selectedIndex);
    return () => onScrub?.(null);
  }, [onScrub, selectedIndex]);

  const lastIndex = data.dates.length - 1;
  const currentIndex = selectedIndex ?? lastIndex;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...createAdjustableProps({
          label: summary,
          value: currentIndex,
          maxValue: lastIndex,
          onStep: (stepCount) => setSelectedIndex(clamp(currentIndex + stepCount, 0, lastIndex)),
        })}
        aria-valuetext={describePoint(currentIndex)}
        onBlur={() => setSelectedIndex(null)}
        onPointerMove={({ nativeEvent: { pointerType, offsetX } }) => {
          if (pointerType === "mouse")
            setSelectedIndex(findNearestIndex(layout.xPositions, offsetX));
        }}
        onPointerLeave={({ nativeEvent: { pointerType } }) => {
          if (pointerType === "mouse") setSelectedIndex(null);
        }}
        style={styles.scrubber}
      >
        {selectedIndex !== null && <LineCursor data={data} layout={layout} index={selectedIndex} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: { position: "absolute", inset: 0, outlineOffset: 8 },
});
