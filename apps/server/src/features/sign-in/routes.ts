import { signInEndpoints } from "@homesum/domain/sign-in/schemas.ts";
import { openRoute, userRoute } from "../../http/route.ts";
import { sendCode, signInWithCode } from "./email-codes.ts";
import { endSession } from "./sessions.ts";

export const signInRoutes = [
  openRoute(signInEndpoints.sendCode, ({ runtime, clientAddress }, { body }) =>
    sendCode(runtime, body.email, clientAddress),
  ),
  openRoute(signInEndpoints.verifyCode, ({ runtime }, { body }) =>
    signInWithCode(runtime, body.email, body.code),
  ),
  userRoute(signInEndpoints.signOut, ({ db }, _request, { token }) => endSession(db, token)),
];
