import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { type ReactNode, useDeferredValue, useState } from "react";
import { View } from "react-native";
import { useColors } from "../theme/colors.ts";
import { GUTTER } from "../theme/metrics.ts";
import { Column } from "./flow.tsx";
import { ListCell } from "./list-cell.tsx";
import { Masthead, ScreenFrame, type ScreenParts, usePullToRefresh } from "./screen-frame.tsx";
import { HeaderScrolledContext } from "./top-bar.tsx";

type ListScreenProps<Item> = ScreenParts &
  Pick<
    FlashListProps<Item>,
    "data" | "keyExtractor" | "getItemType" | "onStartReached" | "onEndReached"
  > & {
    renderRow: (item: Item, index: number) => ReactNode;
    /** The list scrolls back to its top when this value changes. */
    scrollResetKey?: string;
    /** Rendered on the panel, above the list. */
    children?: ReactNode;
    below?: ReactNode;
  };

const INSET = { paddingHorizontal: GUTTER };
const PREFETCH_VIEWPORT_COUNT = 2;
const HEADER_TITLE_HEIGHT = 48;
/** FlashList's default on iOS and Android, in points. */
const DRAW_DISTANCE = 250;

/** A `Screen` whose panel ends in a list of any length. */
export function ListScreen<Item>({
  bar,
  header,
  footer,
  onRefresh,
  renderRow,
  scrollResetKey,
  children,
  below,
  ...list
}: ListScreenProps<Item>): ReactNode {
  const [isHeaderScrolled, setHeaderScrolled] = useState(false);
  // Rows outside the viewport mount in a background render, after the first commit.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  return (
    <ScreenFrame
      bar={<HeaderScrolledContext value={isHeaderScrolled}>{bar}</HeaderScrolledContext>}
      footer={footer}
    >
      <FlashList
        key={scrollResetKey}
        {...list}
        CellRendererComponent={ListCell}
        drawDistance={drawDistance}
        onEndReachedThreshold={PREFETCH_VIEWPORT_COUNT}
        onScroll={({ nativeEvent }) =>
          setHeaderScrolled(nativeEvent.contentOffset.y > HEADER_TITLE_HEIGHT)
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={{
          flexGrow: 1,
          backgroundColor: useColors().page,
          paddingBottom: 2 * GUTTER,
        }}
        renderItem={({ item, index }) => <View style={INSET}>{renderRow(item, index)}</View>}
        ListHeaderComponent={
          <>
            <Masthead>{header}</Masthead>
            <Column style={INSET}>{children}</Column>
          </>
        }
        ListFooterComponent={<View style={INSET}>{below}</View>}
      />
    </ScreenFrame>
  );
}
