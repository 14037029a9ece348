import { showToast } from "@homesum/components/feedback/toast.tsx";
import { router } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../platform/services.ts";

export function useAlertToasts(): void {
  const { t } = useTranslation("alerts");
  const { push } = useServices();
  useEffect(
    () =>
      push?.onReceive(({ body }) =>
        showToast(body, { label: t("openPlanning"), onPress: openPlanning }),
      ),
    [push, t],
  );
}

function openPlanning(): void {
  // From a screen above the tabs, `navigate` would push a second tab navigator.
  if (router.canDismiss()) router.dismissTo("/planning");
  else router.navigate("/planning");
}
