import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { Notice } from "@homesum/components/feedback/notice.tsx";
import { Bone } from "@homesum/components/feedback/skeleton.tsx";
import { StatusText } from "@homesum/components/feedback/status-text.tsx";
import { Caption } from "@homesum/components/text/words.tsx";
import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { BillingPlan, BillingService } from "../platform/billing-service.ts";
import { describeFailure } from "../shell/failure-words.ts";
import { PlanOptions } from "./plan-options.tsx";
import { type CheckoutResult, useCheckout } from "./use-checkout.ts";

export function CheckoutPanel({ billing }: { billing: BillingService }): ReactNode {
  const { t } = useTranslation("plan");
  const plans = useQuery({
    queryKey: ["billing-plans"],
    queryFn: () => billing.getPlans(),
    meta: { offline: "never", outlivesWrites: true },
  });
  const [pickedPlan, setPickedPlan] = useState<BillingPlan>();
  const plan = pickedPlan ?? plans.data?.[0];
  const checkout = useCheckout(billing);
  const isUnclaimed = checkout.result?.status === "unclaimed";

  // Subscribe scrolls with the content, so that a small screen never shows it before the price.
  return (
    <>
      {plans.isPending && <Bone height={96} />}
      {plans.data && plan && (
        <PlanOptions plans={plans.data} selectedId={plan.id} onSelect={setPickedPlan} />
      )}
      {!plans.isPending && !plan && (
        <Notice
          kind="failure"
          action={{ label: t("reloadPrices"), onPress: () => plans.refetch() }}
        >
          {t("noPrices")}
        </Notice>
      )}
      <Caption>{t("terms")}</Caption>
      {checkout.result && <CheckoutMessage result={checkout.result} />}
      {isUnclaimed && (
        <ActionButton
          label={t("activate")}
          busy={checkout.isPending}
          onPress={checkout.retryClaim}
        />
      )}
      {plan && !isUnclaimed && (
        <ActionButton
          label={t("subscribe")}
          busy={checkout.isPending}
          onPress={() => checkout.purchasePlan(plan.id)}
        />
      )}
      <ActionButton
        compact
        look="link"
        label={t("restore")}
        disabled={checkout.isPending}
        onPress={checkout.restorePurchase}
      />
    </>
  );
}

function CheckoutMessage({ result }: { result: CheckoutResult }): ReactNode {
  const { t } = useTranslation("plan", { keyPrefix: "results" });
  switch (result.status) {
    case "upgraded":
      return null;
    case "cancelled":
    case "nothingToRestore":
    case "expired":
      return (
        <StatusText role="status" tone="secondary" align="center">
          {t(result.status)}
        </StatusText>
      );
    case "storeFailed":
    case "unclaimed":
      return <Notice kind="failure">{t(result.status)}</Notice>;
    case "refused":
      return <Notice kind="failure">{describeFailure(result.error)}</Notice>;
  }
}
