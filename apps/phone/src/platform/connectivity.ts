import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Has what is on screen read again when the app returns to the front, or the network does. */
export function useRefetchOnReturn(): void {
  useEffect(() => {
    const front = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    const network = addNetworkStateListener(({ isConnected }) =>
      onlineManager.setOnline(isConnected ?? true),
    );
    return () => {
      front.remove();
      network.remove();
    };
  }, []);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
