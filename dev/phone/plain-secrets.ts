import type { SecretStore } from "@homesum/phone/src/platform/services.ts";
import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "stand-in.session";

/** A browser has no keychain. */
export const plainSecrets: SecretStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: (secret) => AsyncStorage.setItem(KEY, secret),
  erase: () => AsyncStorage.removeItem(KEY),
};
