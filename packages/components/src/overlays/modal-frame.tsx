import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { BackHandler, Platform, Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useColors } from "../theme/colors.ts";
import { MOTION_MS } from "../theme/metrics.ts";
import { useOverlay } from "./overlay-stack.tsx";

type ModalFrameProps = {
  role: "dialog" | "alertdialog";
  label: string;
  /** For a tap outside, Android's back button and the Escape key. */
  onLeave: () => void;
  children: ReactNode;
};

export function ModalFrame({ role, label, onLeave, children }: ModalFrameProps): ReactNode {
  const { onTop, leaving } = useOverlay();
  const frame = useBrowserFocus(leaving);
  const leave = useEffectEvent(onLeave);
  useEffect(() => (onTop ? listenForBack(() => leave()) : undefined), [onTop]);

  const shade = useSharedValue(0);
  const shaded = useAnimatedStyle(() => ({ opacity: shade.get() }));
  useEffect(
    () => shade.set(withTiming(leaving ? 0 : 1, { duration: MOTION_MS.reveal })),
    [leaving, shade],
  );

  return (
    <View
      ref={frame}
      role={role}
      aria-modal
      aria-label={label}
      tabIndex={-1}
      // A flattened view would never receive VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={onLeave}
      style={styles.frame}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: useColors().scrim }, shaded]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onLeave} style={styles.frame} />
      </Animated.View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

function listenForBack(onBack: () => void): () => void {
  if (Platform.OS === "web") {
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === "Escape") onBack();
    };
    document.addEventListener("keyup", onKey);
    return () => document.removeEventListener("keyup", onKey);
  }
  const listener = BackHandler.addEventListener("hardwareBackPress", () => {
    onBack();
    return true;
  });
  return () => listener.remove();
}

/** Moves a keyboard's focus in, and back to where it was. */
function useBrowserFocus(leaving: boolean): React.RefObject<View | null> {
  const frame = useRef<View>(null);
  const [opener] = useState(() =>
    Platform.OS === "web" ? (document.activeElement as HTMLElement) : null,
  );
  useEffect(() => {
    if (!opener) return;
    const element = frame.current as unknown as HTMLElement;
    if (leaving) opener.focus({ preventScroll: true });
    else if (!element.contains(document.activeElement)) element.focus({ preventScroll: true });
  }, [leaving, opener]);
  return frame;
}

const styles = StyleSheet.create({
  frame: { flex: 1, outlineWidth: 0, outlineStyle: "solid" },
  content: { flex: 1, pointerEvents: "box-none" },
});
