import { launchApp } from "./src/launch.tsx";
import { appleIdentity } from "./src/platform/apple-identity.tsx";
import { createGoogleIdentity } from "./src/platform/google-identity.tsx";
import type { IdentityService } from "./src/platform/identity-service.ts";
import { keychain } from "./src/platform/keychain.ts";
import type { PhoneServices } from "./src/platform/services.ts";
import { shareSheet } from "./src/platform/share-sheet.ts";
import { registerBackgroundCatchUp } from "./src/session/background-catch-up.ts";

// The bundler inlines these build settings, and app.config.ts validates them.
const apiUrl = process.env.EXPO_PUBLIC_API_URL as string;
const isAppleEnabled = process.env.EXPO_PUBLIC_APPLE_SIGN_IN === "true";
const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

const identities: IdentityService[] = [];
if (isAppleEnabled) identities.push(appleIdentity);
if (webClientId && iosClientId) identities.push(createGoogleIdentity({ webClientId, iosClientId }));

const services: PhoneServices = {
  api: { url: apiUrl },
  clock: () => new Date(),
  secrets: keychain,
  fileShare: shareSheet,
  identities,
};

launchApp(services);
void registerBackgroundCatchUp(services);
