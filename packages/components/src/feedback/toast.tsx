import type { ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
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
const LIFT = 88;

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
  return (
    <View style={[styles.host, { bottom: useSafeAreaInsets().bottom + LIFT }]}>
      <FlashMessage
        position="bottom"
        animated={!useReducedMotion()}
        animationDuration={MOTION_MS.reveal}
        MessageComponent={ToastCard}
      />
    </View>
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
  host: { position: "absolute", top: 0, left: GUTTER, right: GUTTER, pointerEvents: "box-none" },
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
