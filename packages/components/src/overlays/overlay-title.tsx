import { type ReactNode, useEffect, useRef } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { Words } from "../text/words.tsx";
import { MOTION_MS } from "../theme/metrics.ts";
import { useOverlay } from "./overlay-stack.tsx";

/** The title does not scroll, so at the largest text size it would leave little room for content. */
const MAX_FONT_SCALE = 1.4;

/** The heading of a sheet or dialog. It takes the screen reader's focus once its overlay is on top. */
export function OverlayTitle({ children }: { children: string }): ReactNode {
  const { onTop } = useOverlay();
  const titleRef = useRef<View>(null);

  useEffect(() => {
    // react-native-web lacks `sendAccessibilityEvent`.
    if (!onTop || Platform.OS === "web") return;
    // A sheet is off screen when it mounts, so wait for its animation.
    const timer = setTimeout(() => {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, "focus");
    }, MOTION_MS.sheet);
    return () => clearTimeout(timer);
  }, [onTop]);

  return (
    <View ref={titleRef} accessible role="heading" style={{ maxWidth: "100%" }}>
      <Words variant="title" mostGrowth={MAX_FONT_SCALE}>
        {children}
      </Words>
    </View>
  );
}
