import { useProfile } from "@homesum/api-client/profile.ts";
import { isFeatureAllowed, type PaidFeature } from "@homesum/domain/plan/limits.ts";
import { presentPaywall } from "./paywall.tsx";

/**
 * Returns `ensurePlanAllows`. It resolves true if the plan permits one more use of `feature` beyond
 * `usedCount`. Otherwise it presents the Paywall and resolves to whether the user upgraded.
 */
export function usePlanGate(): (feature: PaidFeature, usedCount?: number) => Promise<boolean> {
  const isPro = useProfile().data?.isPro ?? false;
  return async function ensurePlanAllows(feature, usedCount = 0) {
    return isFeatureAllowed(feature, usedCount, isPro) || presentPaywall(feature);
  };
}
