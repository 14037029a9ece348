import { apiUser, httpSender } from "@homesum/test/support/api-user.ts";
import { BUNDLE_ID, identityProviderFor } from "@homesum/test/support/identity-provider.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { jwtVerify } from "jose";
import { beforeEach, expect, test } from "vitest";
import { revokeAppleTokensJob } from "./apple-revocation.ts";

const server = serverForFile();
const apple = identityProviderFor(server);
const storedTokens = () => server.sql`table apple_tokens`;
const runJob = () => revokeAppleTokensJob.run(server.runtime);
beforeEach(() => server.sql`delete from apple_tokens`);

async function signIn() {
  const body = { ...(await apple.proof("apple")), authorizationCode: "abc" };
  return apiUser(httpSender(server.url, (await server.anonymous.post("/auth/apple", body)).token));
}

test("the token is stored encrypted, and revoked once its profile is deleted", async () => {
  const user = await signIn();
  await runJob();
  expect(await storedTokens()).toMatchObject([
    { encrypted_token: expect.not.stringContaining("refresh-for") },
  ]);

  await user.delete("/profile");
  await runJob();
  expect(apple.posts).toMatchObject([
    { path: "/token", client_id: BUNDLE_ID, code: "abc", grant_type: "authorization_code" },
    {
      path: "/revoke",
      client_id: BUNDLE_ID,
      token: "refresh-for-abc",
      token_type_hint: "refresh_token",
    },
  ]);
  expect(await jwtVerify(apple.posts[1].client_secret, apple.clientPublicKey)).toMatchObject({
    protectedHeader: { alg: "ES256", kid: "KEY" },
    payload: { iss: "TEAM", sub: BUNDLE_ID, aud: "https://appleid.apple.com" },
  });
  expect(await storedTokens()).toHaveLength(0);
});

test("a failed trade of the code does not stop the sign-in", async () => {
  apple.brokenPath = "/token";
  expect((await (await signIn()).send("GET", "/profile")).status).toBe(200);
});

test("while Apple is down the profile goes, and the token waits for the next try", async () => {
  apple.brokenPath = "/revoke";
  await (await signIn()).delete("/profile");
  await runJob();
  expect(await storedTokens()).toMatchObject([{ user_id: null, failed_tries: 1 }]);
  apple.brokenPath = null;
  await runJob();
  expect(await storedTokens()).toHaveLength(0);
});

test("a token that Apple never takes is dropped in the end", async () => {
  apple.brokenPath = "/revoke";
  await (await signIn()).delete("/profile");
  await server.sql`update apple_tokens set failed_tries = 863`;
  await runJob();
  expect(await storedTokens()).toHaveLength(0);
});
