import { outOfReach } from "@homesum/components/overlays/overlay-stack.tsx";
import { useIsFocused } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

/** Zeroes the bottom inset for `children`, because the tab bar already applies it. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const sceneInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <View style={{ flex: 1 }} {...outOfReach(!useIsFocused())}>
      <SafeAreaInsetsContext value={sceneInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}
