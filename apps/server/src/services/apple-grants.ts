import type { KeyObject } from "node:crypto";
import { SignJWT } from "jose";
import { z } from "zod";

/** Apple's REST API, which Homesum uses only to withdraw a deleted user's consent. */
export type AppleGrants = {
  fetchRefreshToken: (authorizationCode: string) => Promise<string>;
  revoke: (refreshToken: string) => Promise<void>;
};

type AppleClient = { bundleId: string; teamId: string; keyId: string; privateKey: KeyObject };

const TIMEOUT_MS = 5000;
const tokenReplySchema = z.object({ refresh_token: z.string() });

export function appleGrants(authUrl: string, client: AppleClient): AppleGrants {
  async function post(action: string, fields: Record<string, string>): Promise<string> {
    const response = await fetch(`${authUrl}/${action}`, {
      method: "POST",
      body: new URLSearchParams({
        client_id: client.bundleId,
        client_secret: await signClientSecret(client),
        ...fields,
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const reply = await response.text();
    if (response.ok) return reply;
    throw Object.assign(new Error("Apple refused the request."), {
      code: `HTTP ${response.status}`,
    });
  }

  return {
    async fetchRefreshToken(code) {
      const reply = await post("token", { code, grant_type: "authorization_code" });
      return tokenReplySchema.parse(JSON.parse(reply)).refresh_token;
    },
    async revoke(token) {
      await post("revoke", { token, token_type_hint: "refresh_token" });
    },
  };
}

function signClientSecret({ bundleId, teamId, keyId, privateKey }: AppleClient): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: keyId })
    .setIssuer(teamId)
    .setSubject(bundleId)
    .setAudience("https://appleid.apple.com")
    .setIssuedAt()
    .setExpirationTime("5 minutes")
    .sign(privateKey);
}
