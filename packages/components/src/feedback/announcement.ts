import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Prevents repeats when several mounted screens render the same message. */
const mountedMessages = new Set<string>();

/** Announces `message` when it appears or changes. On iOS and Android, `role="alert"` does not. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message || mountedMessages.has(message)) return;
    mountedMessages.add(message);
    AccessibilityInfo.announceForAccessibility(message);
    return () => {
      mountedMessages.delete(message);
    };
  }, [message]);
}
