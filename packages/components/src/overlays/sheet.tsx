import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconAction } from "../controls/icon-action.tsx";
import { Row } from "../layout/flow.tsx";
import { Words } from "../text/words.tsx";
import { useColors } from "../theme/colors.ts";
import { MOTION_MS, RADIUS } from "../theme/metrics.ts";
import { confirmDiscard } from "./confirm.tsx";
import { ModalFrame } from "./modal-frame.tsx";
import { useOverlay } from "./overlay-stack.tsx";

export const SHEET_MARGIN = 20;
const SLIDE = { duration: MOTION_MS.sheet };
const PEEK = 24;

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
  const sheet = useRef<BottomSheet>(null);
  const [room, measureRoom] = useHeight();
  const [head, measureHead] = useHeight();
  const [body, measureBody] = useHeight();
  const [foot, measureFoot] = useHeight();
  const isMeasured = room > 0 && head > 0 && foot > 0 && (tall || body > 0);
  const height = Math.min(room - insets.top - PEEK, tall ? room : head + body + foot);

  useEffect(() => {
    if (leaving) sheet.current?.forceClose();
  }, [leaving]);

  async function leave(): Promise<void> {
    if (!unsaved || (await confirmDiscard())) dismiss();
  }

  return (
    <ModalFrame role="dialog" label={title} onLeave={leave}>
      <View style={styles.room} onLayout={measureRoom}>
        <BottomSheet
          ref={sheet}
          snapPoints={[isMeasured ? height : 1]}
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
          <View onLayout={measureHead}>
            <View style={[styles.grip, { backgroundColor: colors.line }]} />
            <Row style={styles.head}>
              <Row spread style={styles.fill}>
                <Words role="heading" variant="title">
                  {title}
                </Words>
                {aside}
              </Row>
              <IconAction icon={XIcon} label={t("close")} onPress={leave} />
            </Row>
          </View>
          {tall ? (
            // BottomSheet's content is unbounded until its first layout, so without `maxHeight`
            // a virtualized list would render every row.
            <View style={[styles.fill, { maxHeight: windowHeight }]}>{children}</View>
          ) : (
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              tabIndex={0}
              style={styles.fill}
            >
              <View style={styles.body} onLayout={measureBody}>
                {children}
              </View>
            </BottomSheetScrollView>
          )}
          <View
            style={[styles.foot, { paddingBottom: insets.bottom + (footer ? 16 : 4) }]}
            onLayout={measureFoot}
          >
            {footer}
          </View>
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
  room: { flex: 1, pointerEvents: "box-none" },
  fill: { flex: 1 },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  grip: { alignSelf: "center", width: 40, height: 4, borderRadius: 2, marginTop: 8 },
  head: { paddingLeft: SHEET_MARGIN, paddingRight: 8, paddingTop: 8, paddingBottom: 4 },
  body: { paddingHorizontal: SHEET_MARGIN, paddingTop: 2, paddingBottom: 8, gap: 12 },
  foot: { paddingHorizontal: SHEET_MARGIN, paddingTop: 8, gap: 8 },
});
