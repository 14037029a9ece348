import { Notice } from "@homesum/components/feedback/notice.tsx";
import { SlowSpinner } from "@homesum/components/feedback/slow-spinner.tsx";
import { Caption } from "@homesum/components/text/words.tsx";
import { DARK, useColors } from "@homesum/components/theme/colors.ts";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import type { IdentityService } from "../platform/identity-service.ts";
import { useServices } from "../platform/services.ts";
import { describeFailure } from "../shell/failure-words.ts";

type IdentityButtonsProps = { onSignIn: (service: IdentityService) => Promise<void> };

export function IdentityButtons({ onSignIn }: IdentityButtonsProps): ReactNode {
  const { t } = useTranslation("signIn");
  const isDark = useColors() === DARK;
  const services = useAvailableIdentities();
  const [isPending, setPending] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();

  async function startSignIn(service: IdentityService): Promise<void> {
    if (isPending) return;
    setPending(true);
    setFailureMessage(undefined);
    await onSignIn(service).catch((error: unknown) => setFailureMessage(describeFailure(error)));
    setPending(false);
  }

  if (services.length === 0) return null;
  return (
    <>
      <Caption align="center">{t("or")}</Caption>
      {failureMessage ? <Notice kind="failure">{failureMessage}</Notice> : null}
      {services.map((service) => (
        <service.Button
          key={service.provider}
          isDark={isDark}
          onPress={() => startSignIn(service)}
        />
      ))}
      {isPending && <SlowSpinner />}
    </>
  );
}

function useAvailableIdentities(): IdentityService[] {
  const { identities } = useServices();
  const [availability, setAvailability] = useState<boolean[]>([]);
  useEffect(() => {
    if (!identities) return;
    void Promise.all(identities.map((service) => service.isAvailable())).then(setAvailability);
  }, [identities]);
  return identities?.filter((_service, index) => availability[index]) ?? [];
}
