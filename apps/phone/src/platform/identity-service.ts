import type { IdentityProvider } from "@homesum/domain/sign-in/schemas.ts";
import type { ComponentType } from "react";

type IdentityCredential = {
  idToken: string;
  /** Prefills the email step if the server asks for an emailed code. */
  email: string | null;
  /** Apple only. The server exchanges it for a token to revoke when the profile is deleted. */
  authorizationCode?: string | null;
};

export type IdentityButtonProps = { isDark: boolean; onPress: () => void };

export type IdentityService = {
  provider: IdentityProvider;
  isAvailable: () => Promise<boolean>;
  /** Requests an ID token whose nonce claim is `nonceHash`. Resolves to null if the user cancels. */
  requestCredential: (nonceHash: string) => Promise<IdentityCredential | null>;
  /** The provider's own button, which meets its branding rules. */
  Button: ComponentType<IdentityButtonProps>;
};
