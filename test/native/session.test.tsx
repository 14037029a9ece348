import { createHash } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { AppleAuthenticationButton, signInAsync } from "expo-apple-authentication";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import * as SecureStore from "expo-secure-store";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import { GoogleOneTapSignIn, GoogleSignInButtonHost } from "react-native-nitro-google-signin";
import { readSignInCode } from "../support/mailbox.ts";
import { postedDates, scheduleDraft } from "../support/schedule-calls.ts";
import { fillField, pressButton, pullToRefresh, selectOption } from "./support/actions.ts";
import { connectMemoryApi, renderApp, storeSession } from "./support/app.tsx";
import { YESTERDAY } from "./support/dates.ts";
import { keychainItems, setConnected } from "./support/device.ts";
import { runAndFlush } from "./support/flush.ts";
import { testOnIos } from "./support/platform-test.ts";

const EMAIL = "mai@example.com";

/** Accepts an `idToken` that is unsigned JSON with the SHA-256 of `nonce`. */
const identityVerifier = {
  async verify(idToken, nonce) {
    const { nonceHash, ...identity } = JSON.parse(idToken);
    return nonceHash === createHash("sha256").update(nonce).digest("hex") ? identity : null;
  },
};

function createIdToken(nonceHash, { vouchesForEmail = true } = {}) {
  return JSON.stringify({ subject: "subject", email: EMAIL, vouchesForEmail, nonceHash });
}

let api;

beforeEach(() => {
  api = connectMemoryApi({
    identityProviders: { apple: identityVerifier, google: identityVerifier },
  });
});

async function submitEmailedCode() {
  await pressButton("Email me a code");
  await fillField("Code", readSignInCode(api.mailbox, EMAIL));
  await pressButton("Sign in");
}

describe("email sign-in", () => {
  beforeEach(async () => {
    await renderApp();
    await fillField("Email", EMAIL);
  });

  test("a new user picks a primary currency and reaches an empty Home", async () => {
    await submitEmailedCode();
    await fillField("Code, name or country", "euro");
    await selectOption("EUR");
    expect(screen.getByTestId("net-worth")).toHaveTextContent("0.00 EUR");
  });

  test("Use another email keeps the typed address for correction", async () => {
    await pressButton("Email me a code");
    await pressButton("Use another email");
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(EMAIL);
  });

  test("the code field requests the numeric keyboard and one-time-code autofill", async () => {
    await pressButton("Email me a code");
    expect(screen.getByLabelText("Code").props).toMatchObject({
      inputMode: "numeric",
      autoComplete: "one-time-code",
    });
  });

  test("the session is stored in the keychain, readable while the device is locked", async () => {
    await submitEmailedCode();
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", expect.any(String), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test("the token is never written to AsyncStorage", async () => {
    await submitEmailedCode();
    const { token } = JSON.parse(keychainItems.get("session"));
    expect(AsyncStorage.setItem).toHaveBeenCalledWith("homesum.cache", expect.any(String));
    expect(JSON.stringify(AsyncStorage.setItem.mock.calls)).not.toContain(token);
  });
});

describe("Apple sign-in", () => {
  beforeEach(() => renderApp());

  function pressAppleButton() {
    return runAndFlush(() => fireEvent.press(screen.UNSAFE_getByType(AppleAuthenticationButton)));
  }

  test("is offered on iOS only", () => {
    const expectedCount = Platform.OS === "ios" ? 1 : 0;
    expect(screen.UNSAFE_queryAllByType(AppleAuthenticationButton)).toHaveLength(expectedCount);
  });

  testOnIos("signs in with a token that contains the hashed nonce", async () => {
    signInAsync.mockImplementationOnce(async ({ nonce }) => ({
      identityToken: createIdToken(nonce),
      authorizationCode: "authorization-code",
      email: null,
    }));
    await pressAppleButton();
    expect(screen.getByText("Your primary currency")).toBeVisible();
  });

  testOnIos("shows no error after a cancellation", async () => {
    signInAsync.mockRejectedValueOnce({ code: "ERR_REQUEST_CANCELED" });
    await pressAppleButton();
    expect(signInAsync).toHaveBeenCalled();
    expect(screen.queryByText(/went wrong/)).toBeNull();
  });

  testOnIos("shows an error after a failure", async () => {
    signInAsync.mockRejectedValueOnce({ code: "ERR_REQUEST_FAILED" });
    await pressAppleButton();
    expect(screen.getByText(/went wrong/)).toBeVisible();
  });
});

describe("Google sign-in", () => {
  const configure = jest.spyOn(GoogleOneTapSignIn, "configure");
  const presentSignIn = jest.spyOn(GoogleOneTapSignIn, "presentExplicitSignIn");

  beforeEach(() => renderApp());

  function pressGoogleButton() {
    return runAndFlush(() => fireEvent.press(screen.UNSAFE_getByType(GoogleSignInButtonHost)));
  }

  function mockSuccessResponse(claims) {
    presentSignIn.mockImplementationOnce(async () => {
      const [{ nonce }] = configure.mock.lastCall;
      return {
        type: "success",
        data: { idToken: createIdToken(nonce, claims), user: { email: EMAIL } },
      };
    });
  }

  test("signs in with a token that contains the hashed nonce", async () => {
    mockSuccessResponse({ vouchesForEmail: true });
    await pressGoogleButton();
    expect(screen.getByText("Your primary currency")).toBeVisible();
  });

  test("signs in with an unverified email after an emailed code", async () => {
    mockSuccessResponse({ vouchesForEmail: false });
    await pressGoogleButton();
    await submitEmailedCode();
    expect(screen.getByText("Your primary currency")).toBeVisible();
  });

  test("shows no error after a cancellation", async () => {
    presentSignIn.mockResolvedValueOnce({ type: "cancelled", data: null });
    await pressGoogleButton();
    expect(presentSignIn).toHaveBeenCalled();
    expect(screen.queryByText(/went wrong/)).toBeNull();
  });
});

describe("background task", () => {
  // The entry point made these calls when it was imported.
  const [registeredTaskName] = registerTaskAsync.mock.lastCall;
  const runTask = new Map(defineTask.mock.calls).get(registeredTaskName);
  let user;

  beforeEach(async () => {
    user = await api.newUser();
    await user.post("/schedules", scheduleDraft(await user.addAccount("EUR"), YESTERDAY));
  });

  test("posts due payments with no screen mounted", async () => {
    await storeSession(user);
    expect(await runTask()).toBe(BackgroundTaskResult.Success);
    expect(await postedDates(user)).toEqual([YESTERDAY]);
  });

  test("posts nothing without a session", async () => {
    expect(await runTask()).toBe(BackgroundTaskResult.Success);
    expect(await postedDates(user)).toEqual([]);
  });

  test("erases the keychain item and the cache on a 401", async () => {
    await storeSession(user);
    await AsyncStorage.setItem("homesum.cache", "{}");
    await user.delete("/profile");
    await runTask();
    expect(keychainItems.size).toBe(0);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test("reports a failure while offline", async () => {
    await storeSession(user);
    await setConnected(false);
    expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  });
});

test("a 401 signs out and erases the keychain item and the cache", async () => {
  const user = await api.newUser();
  await renderApp({ user });
  await user.post("/auth/sign-out");
  await pullToRefresh();
  expect(screen.getByText("Sign in or start")).toBeVisible();
  expect(keychainItems.size).toBe(0);
  expect(await AsyncStorage.getItem("homesum.cache")).toBeNull();
});

test("a link to an unknown route offers a way to Home", async () => {
  await renderApp({ user: await api.newUser(), path: "/unknown" });
  await pressButton("Back to Home");
  expect(screen.getByTestId("net-worth")).toBeVisible();
});
