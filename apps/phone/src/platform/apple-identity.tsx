import { RADIUS } from "@homesum/components/theme/metrics.ts";
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  isAvailableAsync,
  signInAsync,
} from "expo-apple-authentication";
import type { ReactNode } from "react";
import type { IdentityButtonProps, IdentityService } from "./identity-service.ts";

export const appleIdentity: IdentityService = {
  provider: "apple",
  isAvailable: isAvailableAsync,
  async requestCredential(nonceHash) {
    try {
      const { identityToken, email, authorizationCode } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.EMAIL],
        nonce: nonceHash,
      });
      // `signInAsync` rejects a credential whose identityToken is null.
      return { idToken: identityToken as string, email, authorizationCode };
    } catch (error) {
      if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return null;
      throw error;
    }
  },
  Button: AppleButton,
};

function AppleButton({ isDark, onPress }: IdentityButtonProps): ReactNode {
  const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={isDark ? WHITE : BLACK}
      cornerRadius={RADIUS.button}
      onPress={onPress}
      style={{ width: "100%", height: 52 }}
    />
  );
}
