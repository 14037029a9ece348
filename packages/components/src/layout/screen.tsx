import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useColors } from "../theme/colors.ts";
import { GUTTER } from "../theme/metrics.ts";
import { Column } from "./flow.tsx";
import { useFocusedInputScroll } from "./focused-input-scroll.ts";
import { Masthead, ScreenFrame, type ScreenParts, usePullToRefresh } from "./screen-frame.tsx";

export function Screen({
  header,
  onRefresh,
  children,
  ...frame
}: ScreenParts & { children: ReactNode }): ReactNode {
  const { scrollViewProps, contentRef } = useFocusedInputScroll();
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        {...scrollViewProps}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={{ flexGrow: 1, backgroundColor: useColors().page }}
      >
        <View ref={contentRef} style={{ flexGrow: 1 }}>
          <Masthead>{header}</Masthead>
          <Column style={{ flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: 2 * GUTTER }}>
            {children}
          </Column>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
