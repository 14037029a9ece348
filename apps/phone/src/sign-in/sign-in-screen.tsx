import { connectApi } from "@homesum/api-client/client.ts";
import { Column } from "@homesum/components/layout/flow.tsx";
import { Screen } from "@homesum/components/layout/screen.tsx";
import { Logo } from "@homesum/components/text/logo.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import { signInEndpoints } from "@homesum/domain/sign-in/schemas.ts";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../platform/services.ts";
import { beginSession } from "../session/session.ts";
import { CodeStep } from "./code-step.tsx";
import { EmailStep } from "./email-step.tsx";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation("signIn");
  const { api, secrets } = useServices();
  const call = useMemo(() => connectApi(api), [api]);
  const [sentTo, setSentTo] = useState<string>();

  async function sendCode(email: string): Promise<void> {
    await call(signInEndpoints.sendCode, { body: { email } });
    setSentTo(email);
  }

  return (
    <Screen
      header={
        <Column gap={8} style={{ paddingTop: 32, paddingBottom: 12 }}>
          <Logo size={56} />
          <Words role="heading" variant="title" mostGrowth={1.4} style={{ fontSize: 40 }}>
            {t("name")}
          </Words>
          <Words tone="secondary">{t("tagline")}</Words>
        </Column>
      }
    >
      {sentTo ? (
        <CodeStep
          email={sentTo}
          onAnswer={async (body) =>
            beginSession(secrets, await call(signInEndpoints.verifyCode, { body }))
          }
          onResend={() => sendCode(sentTo)}
          onBack={() => setSentTo(undefined)}
        />
      ) : (
        <EmailStep onSend={sendCode} />
      )}
    </Screen>
  );
}
