import type { ReactNode } from "react";
import { type DimensionValue, View } from "react-native";
import { RowsCard } from "../layout/cards.tsx";
import { Column, Row } from "../layout/flow.tsx";
import { useColors } from "../theme/colors.ts";
import { RADIUS } from "../theme/metrics.ts";

/** Holds the place of something that has not loaded. */
export function Bone({
  width = "100%",
  height = 14,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactNode {
  return (
    <View
      testID="skeleton"
      style={{ width, height, borderRadius: RADIUS.field, backgroundColor: useColors().soft }}
    />
  );
}

export function SkeletonRows(): ReactNode {
  return (
    <RowsCard>
      {(["55%", "40%", "65%"] as const).map((width) => (
        <Row key={width} gap={12} style={{ paddingVertical: 10 }}>
          <Bone width={42} height={42} />
          <Column gap={8} style={{ flex: 1 }}>
            <Bone width={width} />
            <Bone width="25%" height={10} />
          </Column>
        </Row>
      ))}
    </RowsCard>
  );
}
