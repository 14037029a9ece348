import * as SecureStore from "expo-secure-store";
import type { SecretStore } from "./services.ts";

const KEY = "session";

// The background task runs while the phone is locked, and needs the session then.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain: SecretStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(KEY, secret, OPTIONS),
  erase: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
