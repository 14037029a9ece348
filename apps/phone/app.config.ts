import type { ConfigContext, ExpoConfig } from "expo/config";

const GOOGLE_CLIENT_ID_SUFFIX = ".apps.googleusercontent.com";
const GOOGLE_SETTINGS = ["EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID", "EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID"];

/** Validates a release's build settings, and adds to `config` from app.json what depends on them. */
export default function configureApp({ config }: ConfigContext): Partial<ExpoConfig> {
  // Expo sets NODE_ENV to "production" when it bundles a release.
  if (process.env.NODE_ENV === "production") {
    validateApiUrl();
    validateAppleSetting();
    validateGoogleSettings();
  }
  return {
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      ["react-native-nitro-google-signin", { iosUrlScheme: getGoogleUrlScheme() }],
    ],
  };
}

function validateApiUrl(): void {
  const url = process.env.EXPO_PUBLIC_API_URL ?? "";
  if (!/^https:\/\/[^\s?#]+$/.test(url) || !URL.canParse(url))
    rejectSetting("EXPO_PUBLIC_API_URL", "the server's https:// URL in a release build");
}

function validateAppleSetting(): void {
  if (!["true", "false"].includes(process.env.EXPO_PUBLIC_APPLE_SIGN_IN || "false"))
    rejectSetting("EXPO_PUBLIC_APPLE_SIGN_IN", '"true" or "false"');
}

function validateGoogleSettings(): void {
  if (!GOOGLE_SETTINGS.some((name) => process.env[name])) return;
  for (const name of GOOGLE_SETTINGS) {
    if (!process.env[name]?.endsWith(GOOGLE_CLIENT_ID_SUFFIX))
      rejectSetting(name, `a client id ending in ${GOOGLE_CLIENT_ID_SUFFIX} for Google sign-in`);
  }
}

function rejectSetting(name: string, expected: string): never {
  const value = process.env[name];
  throw new Error(`${name} must be ${expected}, but it is ${value ? `"${value}"` : "not set"}.`);
}

/** The plugin patches the Podfile, which every iOS build needs, and it requires a scheme to run. */
function getGoogleUrlScheme(): string {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || "unconfigured";
  return `com.googleusercontent.apps.${clientId.replace(GOOGLE_CLIENT_ID_SUFFIX, "")}`;
}
