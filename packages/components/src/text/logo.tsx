import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColors } from "../theme/colors.ts";

/** A roof over an equals sign. */
export function Logo({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 64 64"
        fill="none"
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M6 29 32 8l26 21" stroke={colors.accent} />
        <Path d="M17 39h30M17 54h30" stroke={colors.text} />
      </Svg>
    </View>
  );
}
