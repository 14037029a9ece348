import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useColors } from "../theme/colors.ts";
import { GUTTER } from "../theme/metrics.ts";
import { Column } from "./flow.tsx";
import { Masthead, ScreenFrame, type ScreenParts, usePullToRefresh } from "./screen-frame.tsx";

export function Screen({
  header,
  onRefresh,
  children,
  ...frame
}: ScreenParts & { children: ReactNode }): ReactNode {
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={{ flexGrow: 1, backgroundColor: useColors().page }}
      >
        <Masthead>{header}</Masthead>
        <Column style={{ flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: 2 * GUTTER }}>
          {children}
        </Column>
      </ScrollView>
    </ScreenFrame>
  );
}
