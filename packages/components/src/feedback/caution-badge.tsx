import type { ReactNode } from "react";
import { View } from "react-native";
import { Words } from "../text/words.tsx";
import { useColors } from "../theme/colors.ts";
import { RADIUS } from "../theme/metrics.ts";

/** Marks what is stale or incomplete. */
export function CautionBadge({ children }: { children: string }): ReactNode {
  return (
    <View
      style={{
        backgroundColor: useColors().cautionFill,
        borderRadius: RADIUS.card,
        paddingHorizontal: 10,
        paddingVertical: 4,
      }}
    >
      <Words variant="label" tone="caution">
        {children}
      </Words>
    </View>
  );
}
