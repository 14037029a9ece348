import { createHash, randomUUID } from "node:crypto";
import { connectApi } from "@homesum/api-client/client.ts";
import { signInAsync } from "expo-apple-authentication";
import { GoogleOneTapSignIn } from "react-native-nitro-google-signin";
import { beforeEach, expect, test, vi } from "vitest";
import { identityProviderFor } from "../../../../test/support/identity-provider.ts";
import { readSignInCode } from "../../../../test/support/mailbox.ts";
import { serverForFile } from "../../../../test/support/server-for-file.ts";
import { appleIdentity } from "../platform/apple-identity.tsx";
import { createGoogleIdentity } from "../platform/google-identity.tsx";
import { signInWithProvider } from "./identity-sign-in.ts";

vi.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest("hex"),
  randomUUID: () => randomUUID(),
}));
vi.mock("expo-apple-authentication", () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  isAvailableAsync: vi.fn(),
  signInAsync: vi.fn(),
}));
vi.mock("react-native-nitro-google-signin", () => ({
  GoogleOneTapSignIn: {
    checkPlayServices: vi.fn(),
    configure: vi.fn(),
    presentExplicitSignIn: vi.fn(),
    signOut: vi.fn(),
  },
  isCancelledResponse: ({ type }) => type === "cancelled",
}));

const server = serverForFile();
const provider = identityProviderFor(server);
const googleIdentity = createGoogleIdentity({
  webClientId: "web-client",
  iosClientId: "ios-client",
});

beforeEach(() => {
  vi.resetAllMocks();
});

function signIn(service) {
  return signInWithProvider(connectApi({ url: server.url }), service);
}

/** Like Apple's SDK, copies the requested nonce into the token unchanged. */
function mockAppleAccount(email) {
  signInAsync.mockImplementation(async ({ nonce }) => {
    const { idToken } = await provider.proof("apple", { email, nonce });
    return { identityToken: idToken, email, authorizationCode: "apple-code" };
  });
}

/** Like Google's SDK, takes the nonce and the audience from the last `configure` call. */
function mockGoogleAccount(email) {
  GoogleOneTapSignIn.presentExplicitSignIn.mockImplementation(async () => {
    const [{ nonce, webClientId }] = GoogleOneTapSignIn.configure.mock.lastCall;
    const { idToken } = await provider.proof("google", { email, nonce, aud: webClientId });
    return { type: "success", data: { idToken, user: { email } } };
  });
}

test("the server accepts the token and nonce of an Apple sign-in", async () => {
  mockAppleAccount("apple@example.com");

  expect((await signIn(appleIdentity)).session.profile.email).toBe("apple@example.com");
});

test("Apple's authorizationCode reaches the token exchange", async () => {
  mockAppleAccount("exchange@example.com");
  await signIn(appleIdentity);

  expect(provider.posts).toMatchObject([{ path: "/token", code: "apple-code" }]);
});

test("a cancelled Apple sign-in is not an error", async () => {
  signInAsync.mockRejectedValue({ code: "ERR_REQUEST_CANCELED" });

  expect(await signIn(appleIdentity)).toEqual({ status: "cancelled" });
});

test("a failed Apple sign-in rejects", async () => {
  signInAsync.mockRejectedValue({ code: "ERR_REQUEST_FAILED" });

  await expect(signIn(appleIdentity)).rejects.toMatchObject({ code: "ERR_REQUEST_FAILED" });
});

test("the server accepts the token and nonce of a Google sign-in", async () => {
  mockGoogleAccount("homesum.test@gmail.com");

  expect((await signIn(googleIdentity)).session.profile.email).toBe("homesum.test@gmail.com");
});

test("a Google sign-in clears the account that the SDK stored", async () => {
  mockGoogleAccount("homesum.test@gmail.com");
  await signIn(googleIdentity);

  expect(GoogleOneTapSignIn.signOut).toHaveBeenCalledOnce();
});

test("a cancelled Google sign-in is not an error", async () => {
  GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({ type: "cancelled", data: null });

  expect(await signIn(googleIdentity)).toEqual({ status: "cancelled" });
});

test("Google is unavailable without Play services", async () => {
  GoogleOneTapSignIn.checkPlayServices.mockRejectedValue({ code: "PLAY_SERVICES_NOT_AVAILABLE" });

  expect(await googleIdentity.isAvailable()).toBe(false);
});

test("an address that Google does not host signs in after an emailed code", async () => {
  const email = "unvouched@example.com";
  mockGoogleAccount(email);
  const { identity } = await signIn(googleIdentity);
  await server.anonymous.post("/auth/code", { email });

  const session = await identity.confirmEmail({
    email,
    code: readSignInCode(server.mailbox, email),
  });

  expect(session.profile.email).toBe(email);
});
