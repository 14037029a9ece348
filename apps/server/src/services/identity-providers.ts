import type { ProductionSettings } from "../settings.ts";
import { type AppleGrants, appleGrants } from "./apple-grants.ts";
import { appleVerifier, googleVerifier, type IdentityVerifier } from "./identity-tokens.ts";

/** Each is missing unless the operator has set it up. */
export type IdentityProviders = {
  apple?: IdentityVerifier;
  google?: IdentityVerifier;
  appleGrants?: AppleGrants;
};

export function connectIdentityProviders(
  settings: ProductionSettings,
  addresses: { appleAuth: string; googleKeys: string },
): IdentityProviders {
  const {
    GOOGLE_CLIENT_IDS: clientIds,
    APPLE_BUNDLE_ID: bundleId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKey,
  } = settings;
  const providers: IdentityProviders = {};
  if (clientIds.length > 0) providers.google = googleVerifier(addresses.googleKeys, clientIds);
  if (bundleId) providers.apple = appleVerifier(`${addresses.appleAuth}/keys`, bundleId);
  if (bundleId && teamId && keyId && privateKey) {
    const client = { bundleId, teamId, keyId, privateKey };
    providers.appleGrants = appleGrants(addresses.appleAuth, client);
  }
  return providers;
}
