import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconAction } from "../controls/icon-action.tsx";
import { Row } from "../layout/flow.tsx";
import { useFocusedInputScroll } from "../layout/focused-input-scroll.ts";
import { useColors } from "../theme/colors.ts";
import { MOTION_MS, RADIUS } from "../theme/metrics.ts";
import { confirmDiscard } from "./confirm.tsx";
import { ModalFrame } from "./modal-frame.tsx";
import { useOverlay } from "./overlay-stack.tsx";
import { OverlayTitle } from "./overlay-title.tsx";
import { SheetFocusBoundary } from "./sheet-focus-boundary.tsx";

export const SHEET_MARGIN = 20;
const SLIDE = { duration: MOTION_MS.sheet };
const TOP_MARGIN = 24;

export type SheetProps = {
  title: string;
  /** Beside the title, such as a total. */
  aside?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Holds unsaved typing, so leaving asks first. */
  unsaved?: boolean;
  /** Takes the full height and leaves margins and scrolling to its content, such as a `SheetList`. */
  tall?: boolean;
  children: ReactNode;
};

/** Show it with `present`. It is as high as its content, up to nearly the whole screen. */
export function Sheet({ title, aside, footer, unsaved, tall, children }: SheetProps): ReactNode {
  const { t } = useTranslation("components");
  const { dismiss, leaving } = useOverlay();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const sheetRef = useRef<BottomSheet>(null);
  const { scrollViewProps, contentRef } = useFocusedInputScroll();
  const [containerHeight, measureContainer] = useHeight();
  const [headerHeight, measureHeader] = useHeight();
  const [bodyHeight, measureBody] = useHeight();
  const [footerHeight, measureFooter] = useHeight();
  const isMeasured =
    containerHeight > 0 && headerHeight > 0 && footerHeight > 0 && (tall || bodyHeight > 0);
  const topInset = insets.top + TOP_MARGIN;
  const maxHeight = containerHeight - topInset;
  const height = tall ? maxHeight : Math.min(maxHeight, headerHeight + bodyHeight + footerHeight);

  useEffect(() => {
    if (leaving) sheetRef.current?.forceClose();
  }, [leaving]);

  async function requestClose(): Promise<void> {
    if (!unsaved || (await confirmDiscard())) dismiss();
  }

  return (
    <ModalFrame role="dialog" label={title} onLeave={requestClose}>
      <View style={styles.container} onLayout={measureContainer}>
        <BottomSheet
          ref={sheetRef}
          snapPoints={[isMeasured ? height : 1]}
          topInset={topInset}
          keyboardBlurBehavior="restore"
          enableDynamicSizing={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose={!unsaved}
          animationConfigs={SLIDE}
          onClose={dismiss}
          handleComponent={null}
          backgroundComponent={null}
          accessible={null}
          accessibilityRole={null}
          accessibilityLabel={null}
          style={[styles.sheet, { backgroundColor: colors.card }]}
        >
          <SheetFocusBoundary>
            <View onLayout={measureHeader}>
              <View style={[styles.handle, { backgroundColor: colors.line }]} />
              <Row style={styles.header}>
                <Row spread style={styles.fill}>
                  <OverlayTitle>{title}</OverlayTitle>
                  {aside}
                </Row>
                <IconAction icon={XIcon} label={t("close")} onPress={requestClose} />
              </Row>
            </View>
            {tall ? (
              // BottomSheet's content is unbounded until its first layout, so without `maxHeight`
              // a virtualized list would render every row.
              <View style={[styles.fill, { maxHeight: windowHeight }]}>{children}</View>
            ) : (
              <BottomSheetScrollView
                {...scrollViewProps}
                keyboardShouldPersistTaps="handled"
                tabIndex={0}
                style={styles.scrollView}
              >
                <View ref={contentRef} style={styles.body} onLayout={measureBody}>
                  {children}
                </View>
              </BottomSheetScrollView>
            )}
            <View
              style={[styles.footer, { paddingBottom: insets.bottom + (footer ? 16 : 4) }]}
              onLayout={measureFooter}
            >
              {footer}
            </View>
          </SheetFocusBoundary>
        </BottomSheet>
      </View>
    </ModalFrame>
  );
}

function useHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  return [height, (event) => setHeight(Math.ceil(event.nativeEvent.layout.height))];
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: "box-none" },
  fill: { flex: 1 },
  // Android clears the focus inside a view of zero height, which would undo `autoFocus` on opening.
  scrollView: { flex: 1, minHeight: 1 },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: { alignSelf: "center", width: 40, height: 4, borderRadius: 2, marginTop: 8 },
  header: { paddingLeft: SHEET_MARGIN, paddingRight: 8, paddingTop: 8, paddingBottom: 4 },
  body: { paddingHorizontal: SHEET_MARGIN, paddingTop: 2, paddingBottom: 8, gap: 12 },
  footer: { paddingHorizontal: SHEET_MARGIN, paddingTop: 8, gap: 8 },
});
