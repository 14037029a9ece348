import { randomInt } from "node:crypto";
import { conflict, Refusal } from "@homesum/domain/api/refusal.ts";
import {
  EMAIL_CODE_NEEDED,
  IDENTITY_PROVIDERS,
  signInEndpoints,
} from "@homesum/domain/sign-in/schemas.ts";
import { definePublicRoute, defineUserRoute } from "../route.ts";
import { startSession } from "../users.ts";

// Codes work once, as on the server, but have no expiry and no throttle.

function sendCode({ signInCodes, mailbox }, { body: { email } }) {
  const code = String(randomInt(100_000, 1_000_000));
  signInCodes.set(email, code);
  mailbox.push({ to: email, text: `Your Homesum code is ${code}.` });
}

function signInWithCode(store, { email, code }) {
  if (store.signInCodes.get(email) !== code) {
    const message = "That code is wrong or has expired.";
    throw new Refusal(401, "wrong_code", message, { code: message });
  }
  store.signInCodes.delete(email);
  return startSession(store, email);
}

async function signInWithIdentity(store, provider, { idToken, nonce, email, code }) {
  const identity = await store.identityProviders[provider].verify(idToken, nonce, store.clock());
  if (!identity) throw new Refusal(401, "invalid_id_token", "This sign-in was not confirmed.");
  if (identity.vouchesForEmail) return startSession(store, identity.email);
  if (code) return signInWithCode(store, { email: email ?? identity.email, code });
  throw conflict(EMAIL_CODE_NEEDED, "Confirm your email address once with an emailed code.");
}

export const signInRoutes = [
  definePublicRoute(signInEndpoints.sendCode, sendCode),
  definePublicRoute(signInEndpoints.verifyCode, (store, { body }) => signInWithCode(store, body)),
  ...IDENTITY_PROVIDERS.map((provider) =>
    definePublicRoute(signInEndpoints[provider], (store, { body }) =>
      signInWithIdentity(store, provider, body),
    ),
  ),
  defineUserRoute(signInEndpoints.signOut, ({ store, session }) =>
    store.sessions.delete(session.token),
  ),
];
