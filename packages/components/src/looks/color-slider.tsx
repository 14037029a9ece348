import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { createAdjustableProps } from "../controls/adjustable-props.ts";
import { Caption } from "../text/words.tsx";
import { useColors } from "../theme/colors.ts";
import { TOUCH_TARGET } from "../theme/metrics.ts";

const THUMB = 28;
const STEPS = 36;

type ColorSliderProps = {
  label: string;
  value: number;
  most: number;
  /** The color that each value would give. */
  colorAt: (value: number) => string;
  onChange: (value: number) => void;
};

export function ColorSlider({
  label,
  value,
  most,
  colorAt,
  onChange,
}: ColorSliderProps): ReactNode {
  const colors = useColors();
  const [travel, setTravel] = useState(1);
  const set = (next: number): void => onChange(Math.round(Math.min(Math.max(next, 0), most)));
  const follow = ({ x }: { x: number }): void => set(((x - THUMB / 2) / travel) * most);
  const sixth = (count: number): string => colorAt((most * count) / 6);
  return (
    <View>
      <Caption aria-hidden>{label}</Caption>
      <GestureDetector
        gesture={Gesture.Pan().minDistance(0).runOnJS(true).onBegin(follow).onUpdate(follow)}
      >
        <View
          {...createAdjustableProps({
            label,
            value,
            maxValue: most,
            onStep: (steps) => set(value + (steps * most) / STEPS),
          })}
          onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - THUMB)}
          style={styles.slider}
        >
          <LinearGradient
            colors={[sixth(0), sixth(1), ...[2, 3, 4, 5, 6].map(sixth)]}
            start={[0, 0]}
            end={[1, 0]}
            style={[styles.track, { borderColor: colors.line }]}
          />
          <View
            style={[
              styles.thumb,
              { left: (value / most) * travel, backgroundColor: colorAt(value) },
            ]}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET, justifyContent: "center" },
  track: { height: 20, borderRadius: 10, borderWidth: 1 },
  thumb: {
    position: "absolute",
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    borderWidth: 3,
    borderColor: "white",
    boxShadow: "0 1px 4px #00000066",
  },
});
