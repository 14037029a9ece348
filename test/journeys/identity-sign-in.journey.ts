import { signIn } from "./pages/sign-in.ts";
import { expect, test } from "./support/fixtures.ts";

const EMAIL = "freelancer@example.com";

/** Makes the server's verifier return `identity` for the stand-in's token, and taps the button. */
async function signInWithGoogle(phone, server, identity) {
  server.runtime.identityProviders = { google: { verify: async () => identity } };
  const credential = { idToken: "stand-in-token", email: EMAIL };
  await phone.page.exposeFunction("requestIdentityCredential", () => credential);
  await phone.open();
  await phone.tap("Sign in with Google");
}

test("an unavailable provider has no button", async ({ phone }) => {
  await phone.open();
  await phone.fill("Email", EMAIL);

  await expect(phone.role("button")).toHaveText(["Email me a code"]);
});

test("an identity with a vouched address signs in without a code", async ({ phone, server }) => {
  await signInWithGoogle(phone, server, { subject: "1", email: EMAIL, vouchesForEmail: true });

  await expect(phone.role("heading", "Your primary currency")).toBeVisible();
});

test("an identity with an unvouched address is linked after an emailed code", async ({
  phone,
  server,
}) => {
  await signInWithGoogle(phone, server, { subject: "1", email: EMAIL, vouchesForEmail: false });
  await expect(phone.field("Email")).toHaveValue(EMAIL);
  await signIn(phone, server, EMAIL);

  await expect(phone.role("heading", "Your primary currency")).toBeVisible();
  expect(await server.sql`select subject from identities`).toHaveLength(1);
});

test("a rejected token shows the server's message", async ({ phone, server }) => {
  await signInWithGoogle(phone, server, null);

  await expect(phone.role("alert")).toHaveText("Google did not confirm this sign-in. Try again.");
});
