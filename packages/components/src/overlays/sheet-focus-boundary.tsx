import { useBottomSheetInternal } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { View } from "react-native";

/**
 * BottomSheet avoids the keyboard only while it has a focus target, which its docs tell custom
 * inputs to set. Focus events bubble, so this sets it for every input in `children`.
 */
export function SheetFocusBoundary({ children }: { children: ReactNode }): ReactNode {
  const { animatedKeyboardState } = useBottomSheetInternal();

  function setFocusTarget(target: number | undefined): void {
    animatedKeyboardState.set((state) => ({ ...state, target }));
  }

  return (
    <View
      onFocus={({ nativeEvent }) => setFocusTarget(nativeEvent.target)}
      onBlur={() => setFocusTarget(undefined)}
      style={{ flex: 1 }}
    >
      {children}
    </View>
  );
}
