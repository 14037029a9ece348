import type { ReactNode } from "react";
import {
  GoogleOneTapSignIn,
  GoogleSignInButton,
  isCancelledResponse,
} from "react-native-nitro-google-signin";
import type { IdentityButtonProps, IdentityService } from "./identity-service.ts";

type GoogleClientIds = { webClientId: string; iosClientId: string };

export function createGoogleIdentity(clientIds: GoogleClientIds): IdentityService {
  return {
    provider: "google",
    isAvailable: hasPlayServices,
    async requestCredential(nonceHash) {
      GoogleOneTapSignIn.configure({ ...clientIds, nonce: nonceHash });
      const response = await GoogleOneTapSignIn.presentExplicitSignIn();
      if (isCancelledResponse(response)) return null;
      if (!response.data) throw new Error(`Google sign-in returned type "${response.type}".`);
      // The SDK persists the account and its tokens on the device, and only the ID token is needed.
      await GoogleOneTapSignIn.signOut();
      return { idToken: response.data.idToken, email: response.data.user.email };
    },
    Button: GoogleButton,
  };
}

/** Always true on iOS. */
function hasPlayServices(): Promise<boolean> {
  const showErrorDialog = false;
  return GoogleOneTapSignIn.checkPlayServices(showErrorDialog).then(
    () => true,
    () => false,
  );
}

function GoogleButton({ isDark, onPress }: IdentityButtonProps): ReactNode {
  return (
    <GoogleSignInButton
      signInBehavior="none"
      size="wide"
      colorScheme={isDark ? "dark" : "light"}
      disabled={false}
      onPress={onPress}
      style={{ width: "100%" }}
    />
  );
}
