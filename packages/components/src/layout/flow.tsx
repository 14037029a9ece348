import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

type FlowProps = ViewProps & { gap?: number };

export function Column({ gap = 12, style, ...view }: FlowProps): ReactNode {
  return <View {...view} style={[{ gap }, style]} />;
}

type RowProps = FlowProps & {
  wrap?: boolean;
  /** Pushes its children apart, and wraps them where they do not fit. */
  spread?: boolean;
};

export function Row({ gap = 8, wrap, spread, style, ...view }: RowProps): ReactNode {
  const row: ViewStyle = {
    flexDirection: "row",
    alignItems: "center",
    flexWrap: wrap || spread ? "wrap" : "nowrap",
    justifyContent: spread ? "space-between" : "flex-start",
    columnGap: gap,
    rowGap: spread ? 0 : gap,
  };
  return <View {...view} style={[row, style]} />;
}
