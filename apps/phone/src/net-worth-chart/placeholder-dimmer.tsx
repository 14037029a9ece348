import type { ReactNode } from "react";
import { View } from "react-native";

type PlaceholderDimmerProps = { isActive: boolean; children: ReactNode };

/** Dims the previous range's figures while those of the selected range load. */
export function PlaceholderDimmer({ isActive, children }: PlaceholderDimmerProps): ReactNode {
  return (
    <View aria-busy={isActive} style={{ opacity: isActive ? 0.4 : 1 }}>
      {children}
    </View>
  );
}
