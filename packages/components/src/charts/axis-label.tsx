import type { ReactNode } from "react";
import { Words, type WordsProps } from "../text/words.tsx";
import { MAX_LABEL_SCALE } from "./label-metrics.ts";

export const AXIS_LABEL_HEIGHT = 16;

/** Absolutely positioned: `style` gives the offsets. */
export function AxisLabel({ style, ...props }: WordsProps): ReactNode {
  return (
    <Words
      variant="axis"
      tone="secondary"
      mostGrowth={MAX_LABEL_SCALE}
      numberOfLines={1}
      {...props}
      style={[{ position: "absolute", lineHeight: AXIS_LABEL_HEIGHT }, style]}
    />
  );
}
