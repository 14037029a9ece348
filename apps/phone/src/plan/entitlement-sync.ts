import { useClaimEntitlement } from "@homesum/api-client/plan.ts";
import { useProfile } from "@homesum/api-client/profile.ts";
import { useQuery } from "@tanstack/react-query";
import { useServices } from "../platform/services.ts";

/**
 * On the free plan, sends the server any purchase or renewal that only the store knows of.
 * As a query it runs on launch, on foreground and on reconnect.
 */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const claim = useClaimEntitlement();
  useQuery({
    queryKey: ["entitlement-sync"],
    enabled: useProfile().data?.isPro === false,
    async queryFn() {
      const entitlement = await billing?.getEntitlement();
      return entitlement ? claim.mutateAsync({ body: { receipt: entitlement.receipt } }) : null;
    },
    staleTime: 0,
    meta: { offline: "never", outlivesWrites: true },
  });
}
