import type { ReactNode } from "react";
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
  showMessage,
} from "react-native-flash-message";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton } from "../controls/action-button.tsx";
import { Words } from "../text/words.tsx";
import { ColorsContext, HEADER_GRADIENT, ON_HEADER } from "../theme/colors.ts";
import { GUTTER, MOTION_MS, RADIUS } from "../theme/metrics.ts";

/** Clears the tab bar's raised button, and a form's Save. */
const BOTTOM_OFFSET = 88;

export function showToast(message: string, action?: { label: string; onPress: () => void }): void {
  const act = (): void => {
    hideMessage();
    action?.onPress();
  };
  AccessibilityInfo.announceForAccessibility(message);
  showMessage({
    message,
    duration: action ? 8000 : 4000,
    renderAfterContent: () =>
      action ? <ActionButton compact look="link" label={action.label} onPress={act} /> : null,
  });
}

export function ToastHost(): ReactNode {
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.host}
    >
      <View style={[styles.anchor, { marginBottom: bottomInset + BOTTOM_OFFSET }]}>
        <FlashMessage
          position="bottom"
          animated={!useReducedMotion()}
          animationDuration={MOTION_MS.reveal}
          MessageComponent={ToastCard}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

function ToastCard({ message: { message }, renderAfterContent }: MessageComponentProps): ReactNode {
  return (
    <ColorsContext value={ON_HEADER}>
      <View role="status" style={styles.card}>
        <Words style={styles.words}>{message}</Words>
        {renderAfterContent?.({ message })}
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  anchor: { flex: 1, marginHorizontal: GUTTER, pointerEvents: "box-none" },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: RADIUS.button,
    backgroundColor: HEADER_GRADIENT[1],
    boxShadow: "0 6px 20px #00000040",
  },
  words: { flex: 1, paddingVertical: 14 },
});
