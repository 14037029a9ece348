import type { CallApi } from "@homesum/api-client/client.ts";
import { asFailure } from "@homesum/api-client/failure.ts";
import {
  EMAIL_CODE_NEEDED,
  type Session,
  signInEndpoints,
} from "@homesum/domain/sign-in/schemas.ts";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import type { IdentityService } from "../platform/identity-service.ts";

/** An identity whose provider does not vouch for its email address. */
export type UnconfirmedIdentity = {
  email: string | null;
  confirmEmail: (answer: { email: string; code: string }) => Promise<Session>;
};

type IdentitySignInResult =
  | { status: "cancelled" }
  | { status: "signedIn"; session: Session }
  | { status: "emailCodeNeeded"; identity: UnconfirmedIdentity };

export async function signInWithProvider(
  call: CallApi,
  service: IdentityService,
): Promise<IdentitySignInResult> {
  const nonce = randomUUID();
  const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  const credential = await service.requestCredential(nonceHash);
  if (!credential) return { status: "cancelled" };

  const endpoint = signInEndpoints[service.provider];
  const { email, ...tokens } = credential;
  const proof = { ...tokens, nonce };
  try {
    return { status: "signedIn", session: await call(endpoint, { body: proof }) };
  } catch (error) {
    if (asFailure(error)?.code !== EMAIL_CODE_NEEDED) throw error;
    const identity: UnconfirmedIdentity = {
      email,
      confirmEmail: (answer) => call(endpoint, { body: { ...proof, ...answer } }),
    };
    return { status: "emailCodeNeeded", identity };
  }
}
