import { randomBytes, randomUUID } from "node:crypto";
import { httpSender } from "@homesum/test/support/api-user.ts";
import { createSigningKey, identityProviderFor } from "@homesum/test/support/identity-provider.ts";
import { codeIn } from "@homesum/test/support/mail-server.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { NOON } from "@homesum/test/support/test-server.ts";
import { decodeJwt, UnsecuredJWT } from "jose";
import { describe, expect, onTestFinished, test, vi } from "vitest";

const server = serverForFile();
const provider = identityProviderFor(server);
const send = (name, body) => server.anonymous.send("POST", `/auth/${name}`, body);
const signIn = async (name, claims, key) => send(name, await provider.proof(name, claims, key));
const outcome = ({ status, body }) => [status, body.error?.code];
const REFUSED = [401, "invalid_id_token"];
const NEEDS_CODE = [409, "email_code_needed"];

async function emailedCode(email) {
  await server.anonymous.post("/auth/code", { email });
  return codeIn(server.mailbox.at(-1));
}

describe.each(["apple", "google"])("%s", (name) => {
  test("a subject keeps its profile when its address changes or is left out", async () => {
    const sub = randomUUID();
    const { token, profile } = (await signIn(name, { sub })).body;
    expect((await httpSender(server.url, token)("GET", "/profile")).body).toEqual(profile);
    for (const email of ["moved@gmail.com", undefined])
      expect((await signIn(name, { sub, email })).body.profile).toEqual(profile);
  });

  test("racing first sign-ins make one profile", async () => {
    const proof = await provider.proof(name);
    const replies = await Promise.all([1, 2, 3, 4].map(() => send(name, proof)));
    expect(new Set(replies.map(({ body }) => body.profile.id)).size).toBe(1);
  });

  test.each([
    ["another audience", { aud: "another.app" }],
    ["another issuer", { iss: "https://example.com" }],
    ["a past expiry", { exp: Date.parse(NOON) / 1000 }],
    ["no expiry", { exp: undefined }],
    ["no subject", { sub: undefined }],
    ["another nonce", { nonce: "other" }],
    ["no nonce", { nonce: undefined }],
  ])("a token with %s is refused", async (_case, claims) => {
    expect(outcome(await signIn(name, claims))).toEqual(REFUSED);
  });

  test("a token that the provider did not sign is refused", async () => {
    const { kid } = provider.key;
    for (const key of [
      { ...(await createSigningKey()), kid },
      { kid, alg: "HS256", privateKey: randomBytes(32) },
    ])
      expect(outcome(await signIn(name, {}, key))).toEqual(REFUSED);
    const proof = await provider.proof(name);
    for (const idToken of [new UnsecuredJWT(decodeJwt(proof.idToken)).encode(), "a.b.c", "text"])
      expect(outcome(await send(name, { ...proof, idToken }))).toEqual(REFUSED);
  });

  test("a token does not give away its nonce", async () => {
    const { idToken } = await provider.proof(name);
    expect(outcome(await send(name, { idToken, nonce: decodeJwt(idToken).nonce }))).toEqual(
      REFUSED,
    );
  });

  test("a rotated key is fetched, and the retired one stops working", async () => {
    expect((await signIn(name)).status).toBe(200);
    const retired = provider.key;
    provider.key = await createSigningKey();
    // The key set is fetched at most every 30 seconds.
    vi.setSystemTime(Date.now() + 31_000);
    onTestFinished(() => vi.useRealTimers());
    expect((await signIn(name)).status).toBe(200);
    expect(outcome(await signIn(name, {}, retired))).toEqual(REFUSED);
  });

  test("an outage and a missing setup are each told apart from a bad token", async () => {
    provider.brokenPath = "/keys";
    expect(outcome(await signIn(name))).toEqual([503, "provider_unreachable"]);
    server.runtime.identityProviders = undefined;
    expect(outcome(await signIn(name))).toEqual([422, "provider_not_configured"]);
  });
});

test("one subject at two providers is two identities", async () => {
  const [apple, google] = [
    await signIn("apple", { sub: "1" }),
    await signIn("google", { sub: "1" }),
  ];
  expect(apple.body.profile.id).not.toBe(google.body.profile.id);
});

test.each([
  ["apple", "example.com", { email_verified: true }],
  ["apple", "example.com", { email_verified: "true" }],
  ["google", "gmail.com", { iss: "accounts.google.com", aud: "web-client" }],
  ["google", "example.com", { hd: "example.com" }],
])("%s joins the profile of an address at %s with %j", async (name, host, claims) => {
  const user = await server.newUser({ email: `${randomUUID()}@${host}` });
  const { body } = await signIn(name, { ...claims, email: user.email.toUpperCase() });
  expect(body.profile.id).toBe(user.id);
});

test.each([
  ["apple", "example.com", { email_verified: "false" }],
  ["apple", "example.com", { email_verified: undefined }],
  ["google", "example.com", { email_verified: true }],
  ["google", "notgmail.com", { email_verified: true }],
  ["google", "example.com", { email_verified: false, hd: "example.com" }],
])("%s needs a code once for an address at %s with %j", async (name, host, claims) => {
  const { id, email } = await server.newUser({ email: `${randomUUID()}@${host}` });
  const proof = await provider.proof(name, { ...claims, email });
  expect(outcome(await send(name, { ...proof, code: "123456" }))).toEqual([401, "wrong_code"]);
  expect(outcome(await send(name, proof))).toEqual(NEEDS_CODE);
  expect((await send(name, { ...proof, code: await emailedCode(email) })).body.profile.id).toBe(id);
  expect((await send(name, proof)).body.profile.id).toBe(id);
});

test("an address in the request counts only with its own code", async () => {
  const { id, email } = await server.newUser();
  const vouched = await send("apple", { ...(await provider.proof("apple")), email });
  expect(vouched.body.profile.id).not.toBe(id);

  const proof = { ...(await provider.proof("apple", { email: undefined })), email };
  expect(outcome(await send("apple", proof))).toEqual(NEEDS_CODE);
  const code = await emailedCode("other@example.com");
  expect(outcome(await send("apple", { ...proof, code }))).toEqual([401, "wrong_code"]);
  const proved = await send("apple", { ...proof, code: await emailedCode(email) });
  expect(proved.body.profile.id).toBe(id);
});
