import { launchApp } from "@homesum/phone/src/launch.tsx";
import { keychain } from "@homesum/phone/src/platform/keychain.ts";
import { Platform } from "react-native";
import { localBilling } from "./local-billing.ts";
import { localPush } from "./local-push.ts";
import { plainSecrets } from "./plain-secrets.ts";

const inBrowser = Platform.OS === "web";

launchApp({
  // The journeys serve the app and the API from one address.
  api: { url: process.env.EXPO_PUBLIC_API_URL ?? "/api" },
  clock: () => new Date(),
  secrets: inBrowser ? plainSecrets : keychain,
  billing: localBilling,
  push: localPush,
});
