import { createHash } from "node:crypto";
import { emailField } from "@homesum/domain/sign-in/schemas.ts";
import { createRemoteJWKSet, errors, type JWTPayload, jwtVerify } from "jose";

export type Identity = {
  subject: string;
  email: string | undefined;
  /** The provider knows that the address is this person's today. */
  vouchesForEmail: boolean;
};

export type IdentityVerifier = {
  /** Null for a token that fails a check. Throws if the provider's keys cannot be read. */
  verify: (idToken: string, nonce: string, now: Date) => Promise<Identity | null>;
};

type Provider = { issuer: string[]; audience: string[]; vouches: (claims: JWTPayload) => boolean };

const FAULTS_OF_THE_TOKEN = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

export function appleVerifier(keysUrl: string, bundleId: string): IdentityVerifier {
  return verifierFor(keysUrl, {
    issuer: ["https://appleid.apple.com"],
    audience: [bundleId],
    vouches: isEmailVerified,
  });
}

export function googleVerifier(keysUrl: string, clientIds: string[]): IdentityVerifier {
  return verifierFor(keysUrl, {
    issuer: ["https://accounts.google.com", "accounts.google.com"],
    audience: clientIds,
    // An address that Google does not host may have changed hands since it was verified.
    vouches: (claims) =>
      isEmailVerified(claims) && (/@gmail\.com$/i.test(String(claims.email)) || Boolean(claims.hd)),
  });
}

function isEmailVerified(claims: JWTPayload): boolean {
  return claims.email_verified === true || claims.email_verified === "true";
}

function verifierFor(keysUrl: string, { issuer, audience, vouches }: Provider): IdentityVerifier {
  const keys = createRemoteJWKSet(new URL(keysUrl));
  const checks = { issuer, audience, algorithms: ["RS256"], requiredClaims: ["exp"] };
  return {
    async verify(idToken, nonce, now) {
      try {
        const { payload } = await jwtVerify(idToken, keys, { ...checks, currentDate: now });
        // The token holds only the hash, so a leaked token alone signs nobody in.
        const nonceHash = createHash("sha256").update(nonce).digest("hex");
        if (!payload.sub || payload.nonce !== nonceHash) return null;
        const email = emailField.safeParse(payload.email).data;
        return { subject: payload.sub, email, vouchesForEmail: vouches(payload) };
      } catch (error) {
        if (FAULTS_OF_THE_TOKEN.some((fault) => error instanceof fault)) return null;
        throw error;
      }
    },
  };
}
