import type { PushMessage, PushService } from "@homesum/phone/src/platform/push-service.ts";
import AsyncStorage from "@react-native-async-storage/async-storage";

/** "granted" or "denied". While it is unset, `requestPermission` sets it to "granted". */
const PERMISSION_KEY = "stand-in.push.permission";

const handlers = new Set<(message: PushMessage) => void>();

export const localPush: PushService = {
  async requestPermission() {
    const permission = (await AsyncStorage.getItem(PERMISSION_KEY)) ?? "granted";
    await AsyncStorage.setItem(PERMISSION_KEY, permission);
    return permission === "granted";
  },

  async getToken() {
    return (await AsyncStorage.getItem(PERMISSION_KEY)) === "granted" ? "local-push-token" : null;
  },

  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};

function deliverPushMessage(message: PushMessage): void {
  for (const handler of handlers) handler(message);
}

// Global so that the JavaScript console and the journeys can call it.
Object.assign(globalThis, { deliverPushMessage });
