import { launchApp } from "@homesum/phone/src/launch.tsx";
import { keychain } from "@homesum/phone/src/platform/keychain.ts";
import { shareSheet } from "@homesum/phone/src/platform/share-sheet.ts";
import { Platform } from "react-native";
import { browserDownloads } from "./browser-downloads.ts";
import { localBilling } from "./local-billing.ts";
import { localPush } from "./local-push.ts";
import { plainSecrets } from "./plain-secrets.ts";
import { scriptedIdentity } from "./scripted-identity.tsx";

const inBrowser = Platform.OS === "web";

launchApp({
  // The journeys serve the app and the API from one address.
  api: { url: process.env.EXPO_PUBLIC_API_URL ?? "/api" },
  clock: () => new Date(),
  secrets: inBrowser ? plainSecrets : keychain,
  fileShare: inBrowser ? browserDownloads : shareSheet,
  identities: [scriptedIdentity],
  billing: localBilling,
  push: localPush,
});
