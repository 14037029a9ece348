import { signInEndpoints } from "@homesum/domain/sign-in/schemas.ts";
import { openRoute, userRoute } from "../../http/route.ts";
import { keepAppleToken } from "./apple-revocation.ts";
import { sendCode, signInWithCode } from "./email-codes.ts";
import { signInWithIdentity } from "./identities.ts";
import { endSession } from "./sessions.ts";

export const signInRoutes = [
  openRoute(signInEndpoints.sendCode, ({ runtime, clientAddress }, { body }) =>
    sendCode(runtime, body.email, clientAddress),
  ),
  openRoute(signInEndpoints.verifyCode, ({ runtime }, { body }) =>
    signInWithCode(runtime, body.email, body.code),
  ),
  openRoute(signInEndpoints.apple, async ({ runtime }, { body }) => {
    const session = await signInWithIdentity(runtime, "apple", body);
    if (body.authorizationCode)
      await keepAppleToken(runtime, session.profile.id, body.authorizationCode);
    return session;
  }),
  openRoute(signInEndpoints.google, ({ runtime }, { body }) =>
    signInWithIdentity(runtime, "google", body),
  ),
  userRoute(signInEndpoints.signOut, ({ db }, _request, { token }) => endSession(db, token)),
];
