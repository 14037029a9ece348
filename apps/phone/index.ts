import { launchApp } from "./src/launch.tsx";
import { keychain } from "./src/platform/keychain.ts";

launchApp({
  api: { url: process.env.EXPO_PUBLIC_API_URL as string },
  clock: () => new Date(),
  secrets: keychain,
});
