import { afterEach, expect, test, vi } from "vitest";
import configureApp from "./app.config.ts";

const RELEASE_SETTINGS = { NODE_ENV: "production", EXPO_PUBLIC_API_URL: "https://api.example.com" };

function configureRelease(overrides) {
  for (const [name, value] of Object.entries({ ...RELEASE_SETTINGS, ...overrides }))
    vi.stubEnv(name, value);
  return configureApp({ config: { name: "Homesum" } });
}

afterEach(() => vi.unstubAllEnvs());

test("a release accepts an HTTPS URL with a port and a path", () => {
  const config = configureRelease({ EXPO_PUBLIC_API_URL: "https://example.com:8443/api/" });

  expect(config.name).toBe("Homesum");
});

test("a release refuses a missing API URL", () => {
  expect(() => configureRelease({ EXPO_PUBLIC_API_URL: undefined })).toThrow(
    "EXPO_PUBLIC_API_URL must be the server's https:// URL in a release build, but it is not set.",
  );
});

test.each(["http://api.example.com", "http://localhost:3000", "api.example.com", "https://:80"])(
  "a release refuses the API URL %s",
  (url) => {
    expect(() => configureRelease({ EXPO_PUBLIC_API_URL: url })).toThrow(`but it is "${url}"`);
  },
);

test("an Apple setting other than true or false is refused", () => {
  expect(() => configureRelease({ EXPO_PUBLIC_APPLE_SIGN_IN: "yes" })).toThrow(
    'EXPO_PUBLIC_APPLE_SIGN_IN must be "true" or "false"',
  );
});

test("one Google client id without the other is refused", () => {
  expect(() =>
    configureRelease({ EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: "1-web.apps.googleusercontent.com" }),
  ).toThrow("EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID must be a client id");
});

test("Google's URL scheme is the reversed iOS client id", () => {
  const { plugins } = configureRelease({
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: "1-web.apps.googleusercontent.com",
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "1-ios.apps.googleusercontent.com",
  });

  expect(plugins).toContainEqual([
    "react-native-nitro-google-signin",
    { iosUrlScheme: "com.googleusercontent.apps.1-ios" },
  ]);
});
