import type { IdentityService } from "@homesum/phone/src/platform/identity-service.ts";
import { Button } from "react-native";

declare const requestIdentityCredential: IdentityService["requestCredential"];

/** Stands in for Google. Available only if a journey defines the global `requestIdentityCredential`. */
export const scriptedIdentity: IdentityService = {
  provider: "google",
  isAvailable: async () => "requestIdentityCredential" in globalThis,
  requestCredential: (nonceHash) => requestIdentityCredential(nonceHash),
  Button: ({ onPress }) => <Button title="Sign in with Google" onPress={onPress} />,
};
