import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Refetches active queries when the app returns to the foreground or the network reconnects. */
export function useRefetchOnReturn(): void {
  useEffect(() => {
    const appStateSubscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    const networkSubscription = addNetworkStateListener(updateOnlineStatus);
    // onlineManager starts as online, so after an offline launch it would miss the reconnect.
    void getNetworkStateAsync().then(updateOnlineStatus);
    return () => {
      appStateSubscription.remove();
      networkSubscription.remove();
    };
  }, []);
}

function updateOnlineStatus({ isConnected = true }: NetworkState): void {
  onlineManager.setOnline(isConnected);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
