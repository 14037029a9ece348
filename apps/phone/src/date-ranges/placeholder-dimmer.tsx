import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

/** A faster reply replaces the placeholder without a flicker. */
const DIM_DELAY_MS = 200;

type PlaceholderDimmerProps = { isActive: boolean; children: ReactNode };

/** Dims the previous range's figures while those of the selected range load. */
export function PlaceholderDimmer({ isActive, children }: PlaceholderDimmerProps): ReactNode {
  const [isDimmed, setDimmed] = useState(false);
  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setTimeout(() => setDimmed(true), DIM_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setDimmed(false);
    };
  }, [isActive]);
  return (
    <View aria-busy={isActive} style={{ opacity: isDimmed ? 0.4 : 1 }}>
      {children}
    </View>
  );
}
