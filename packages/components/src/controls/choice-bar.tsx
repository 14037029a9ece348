import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Words } from "../text/words.tsx";
import { useColors } from "../theme/colors.ts";
import { RADIUS } from "../theme/metrics.ts";
import type { ChoiceProps } from "./choice.ts";
import { Touchable } from "./touchable.tsx";

export function ChoiceBar<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.bar, { backgroundColor: colors.soft }]}
    >
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.option}
        >
          {option === value && <View style={[styles.thumb, { backgroundColor: colors.raised }]} />}
          <Words variant="control" tone={option === value ? "text" : "secondary"} align="center">
            {labelOf(option)}
          </Words>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADIUS.button },
  option: { flexGrow: 1, paddingHorizontal: 12, paddingVertical: 6, borderRadius: RADIUS.button },
  thumb: {
    position: "absolute",
    inset: 3,
    borderRadius: RADIUS.button - 3,
    boxShadow: "0 1px 3px #0b2b2422",
  },
});
