import { Column } from "@homesum/components/layout/flow.tsx";
import { Screen } from "@homesum/components/layout/screen.tsx";
import { Logo } from "@homesum/components/text/logo.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SignInSteps } from "./sign-in-steps.tsx";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation("signIn");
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
      <SignInSteps />
    </Screen>
  );
}
