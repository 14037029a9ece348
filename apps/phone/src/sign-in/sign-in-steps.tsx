import { connectApi } from "@homesum/api-client/client.ts";
import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { signInEndpoints } from "@homesum/domain/sign-in/schemas.ts";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import type { IdentityService } from "../platform/identity-service.ts";
import { useServices } from "../platform/services.ts";
import { beginSession } from "../session/session.ts";
import { CodeStep } from "./code-step.tsx";
import { EmailStep } from "./email-step.tsx";
import { IdentityButtons } from "./identity-buttons.tsx";
import { signInWithProvider, type UnconfirmedIdentity } from "./identity-sign-in.ts";

export function SignInSteps(): ReactNode {
  const { t } = useTranslation("signIn");
  const { api, secrets } = useServices();
  const call = useMemo(() => connectApi(api), [api]);
  const [codeRecipient, setCodeRecipient] = useState("");
  const [isCodeSent, setCodeSent] = useState(false);
  const [unconfirmedIdentity, setUnconfirmedIdentity] = useState<UnconfirmedIdentity>();

  async function sendCode(email: string): Promise<void> {
    await call(signInEndpoints.sendCode, { body: { email } });
    setCodeRecipient(email);
    setCodeSent(true);
  }

  async function submitCode(answer: { email: string; code: string }): Promise<void> {
    const session = unconfirmedIdentity
      ? await unconfirmedIdentity.confirmEmail(answer)
      : await call(signInEndpoints.verifyCode, { body: answer });
    await beginSession(secrets, session);
  }

  async function submitIdentity(service: IdentityService): Promise<void> {
    const result = await signInWithProvider(call, service);
    if (result.status === "signedIn") await beginSession(secrets, result.session);
    if (result.status === "emailCodeNeeded") setUnconfirmedIdentity(result.identity);
  }

  if (isCodeSent) {
    return (
      <CodeStep
        email={codeRecipient}
        onAnswer={submitCode}
        onResend={() => sendCode(codeRecipient)}
        onBack={() => setCodeSent(false)}
      />
    );
  }
  if (unconfirmedIdentity) {
    return (
      <>
        <EmailStep
          key="confirm"
          purpose="confirm"
          initialEmail={unconfirmedIdentity.email}
          onSend={sendCode}
        />
        <ActionButton
          look="link"
          label={t("anotherWay")}
          onPress={() => setUnconfirmedIdentity(undefined)}
        />
      </>
    );
  }
  return (
    <>
      <EmailStep key="signIn" purpose="signIn" initialEmail={codeRecipient} onSend={sendCode} />
      <IdentityButtons onSignIn={submitIdentity} />
    </>
  );
}
