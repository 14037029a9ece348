import { useProfile } from "@homesum/api-client/profile.ts";
import { showToast } from "@homesum/components/feedback/toast.tsx";
import { present, useOverlay } from "@homesum/components/overlays/overlay-stack.tsx";
import { Sheet } from "@homesum/components/overlays/sheet.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import type { PaidFeature } from "@homesum/domain/plan/limits.ts";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../platform/services.ts";
import { CheckoutPanel } from "./checkout-panel.tsx";
import { PlanBenefits } from "./plan-benefits.tsx";

/** Resolves to whether the user upgraded. `feature` is the limit that was reached, if any. */
export async function presentPaywall(feature?: PaidFeature): Promise<boolean> {
  let isUpgraded = false;
  const markUpgraded = (): void => {
    isUpgraded = true;
  };
  await present(<Paywall feature={feature} onUpgrade={markUpgraded} />);
  return isUpgraded;
}

type PaywallProps = { feature: PaidFeature | undefined; onUpgrade: () => void };

function Paywall({ feature, onUpgrade }: PaywallProps): ReactNode {
  const { t } = useTranslation("plan");
  const { billing } = useServices();
  const { dismiss } = useOverlay();

  // The cached isPro may predate a lapse or a purchase on another device, so only a fresh one counts.
  const profile = useProfile({ refetchOnMount: "always" });
  const isUpgraded = profile.isFetchedAfterMount && profile.isSuccess && profile.data.isPro;
  const completeUpgrade = useEffectEvent(() => {
    onUpgrade();
    dismiss();
    showToast(t("upgraded"));
  });
  useEffect(() => {
    if (isUpgraded) completeUpgrade();
  }, [isUpgraded]);

  return (
    <Sheet title={t("name")}>
      <PlanBenefits feature={feature} />
      {billing ? (
        <CheckoutPanel billing={billing} />
      ) : (
        <Words variant="strong">{t("unavailable")}</Words>
      )}
    </Sheet>
  );
}
