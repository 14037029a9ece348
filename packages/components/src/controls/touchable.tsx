import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { TOUCH_TARGET } from "../theme/metrics.ts";

export type TouchableProps = Omit<PressableProps, "style" | "children"> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, role = "button", ...pressable }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      {...pressable}
      style={({ pressed }) => [
        { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: "center" },
        style,
        (pressed || pressable.disabled) && { opacity: 0.55 },
      ]}
    />
  );
}
