import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { Notice } from "@homesum/components/feedback/notice.tsx";
import { Bone } from "@homesum/components/feedback/skeleton.tsx";
import { Sheet } from "@homesum/components/overlays/sheet.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { BillingPlan, BillingService } from "../platform/billing-service.ts";
import { describeFailure } from "../shell/failure-words.ts";
import { PlanOptions } from "./plan-options.tsx";
import { type CheckoutResult, useCheckout } from "./use-checkout.ts";

type PurchaseSheetProps = { billing: BillingService; children: ReactNode };

export function PurchaseSheet({ billing, children }: PurchaseSheetProps): ReactNode {
  const { t } = useTranslation("plan");
  const plans = useQuery({
    queryKey: ["billing-plans"],
    queryFn: () => billing.getPlans(),
    meta: { offline: "never", outlivesWrites: true },
  });
  const [pickedPlan, setPickedPlan] = useState<BillingPlan>();
  const plan = pickedPlan ?? plans.data?.[0];
  const checkout = useCheckout(billing);

  const footer = (
    <>
      {checkout.result && <CheckoutMessage result={checkout.result} />}
      {checkout.result?.status === "unclaimed" ? (
        <ActionButton
          label={t("activate")}
          busy={checkout.isPending}
          onPress={checkout.retryClaim}
        />
      ) : (
        plan && (
          <ActionButton
            label={t("subscribe")}
            busy={checkout.isPending}
            onPress={() => checkout.purchasePlan(plan.id)}
          />
        )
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
  return (
    <Sheet title={t("name")} footer={footer}>
      {children}
      {plans.isPending && <Bone height={96} />}
      {plans.data && plan && (
        <PlanOptions plans={plans.data} selectedId={plan.id} onSelect={setPickedPlan} />
      )}
      {!plans.isPending && !plan && (
        <Notice kind="failure" action={{ label: t("reloadPrices"), onPress: plans.refetch }}>
          {t("noPrices")}
        </Notice>
      )}
      <Caption>{t("terms")}</Caption>
    </Sheet>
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
        <Words role="status" tone="secondary" align="center">
          {t(result.status)}
        </Words>
      );
    case "storeFailed":
    case "unclaimed":
      return <Notice kind="failure">{t(result.status)}</Notice>;
    case "refused":
      return <Notice kind="failure">{describeFailure(result.error)}</Notice>;
  }
}
