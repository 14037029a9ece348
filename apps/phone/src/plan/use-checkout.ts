import { asFailure } from "@homesum/api-client/failure.ts";
import { useClaimEntitlement } from "@homesum/api-client/plan.ts";
import { useState } from "react";
import type { BillingService, Entitlement } from "../platform/billing-service.ts";

type NoEntitlementStatus = "cancelled" | "nothingToRestore";

export type CheckoutResult =
  | { status: "upgraded" | "expired" | "storeFailed" | NoEntitlementStatus }
  /** The store holds a purchase whose receipt has not reached the server. */
  | { status: "unclaimed" }
  | { status: "refused"; error: unknown };

type Checkout = {
  result: CheckoutResult | undefined;
  isPending: boolean;
  purchasePlan: (planId: string) => Promise<void>;
  restorePurchase: () => Promise<void>;
  retryClaim: () => Promise<void>;
};

/** Obtains an entitlement from `billing` and sends its receipt to the server. */
export function useCheckout(billing: BillingService): Checkout {
  const claim = useClaimEntitlement();
  const [result, setResult] = useState<CheckoutResult>();
  const [isPending, setPending] = useState(false);

  async function claimEntitlement({ receipt }: Entitlement): Promise<CheckoutResult> {
    try {
      const { isPro } = await claim.mutateAsync({ body: { receipt } });
      return { status: isPro ? "upgraded" : "expired" };
    } catch (error) {
      const isRefused = asFailure(error)?.kind === "refused";
      return isRefused ? { status: "refused", error } : { status: "unclaimed" };
    }
  }

  async function runCheckout(
    storeRequest: Promise<Entitlement | null>,
    noEntitlementStatus: NoEntitlementStatus,
  ): Promise<void> {
    setPending(true);
    try {
      const entitlement = await storeRequest;
      setResult(
        entitlement ? await claimEntitlement(entitlement) : { status: noEntitlementStatus },
      );
    } catch {
      setResult({ status: "storeFailed" });
    }
    setPending(false);
  }

  return {
    result,
    isPending,
    purchasePlan: (planId) => runCheckout(billing.purchase(planId), "cancelled"),
    restorePurchase: () => runCheckout(billing.restore(), "nothingToRestore"),
    retryClaim: () => runCheckout(billing.getEntitlement(), "nothingToRestore"),
  };
}
