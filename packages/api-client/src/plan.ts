import { findPaidFeature, type PaidFeature } from "@homesum/domain/plan/limits.ts";
import { planEndpoints } from "@homesum/domain/plan/schemas.ts";
import type { CallApi } from "./client.ts";
import { asFailure } from "./failure.ts";
import { useProfileMutation } from "./profile.ts";
import type { Writing } from "./writing.ts";

export function useClaimEntitlement(): Writing<typeof planEndpoints.claimEntitlement> {
  return useProfileMutation(planEndpoints.claimEntitlement);
}

/** Wraps `call` so that a 402 invokes `requestUpgrade`, and is retried once if that resolves true. */
export function retryAfterUpgrade(
  call: CallApi,
  requestUpgrade: (feature: PaidFeature | undefined) => Promise<boolean>,
): CallApi {
  return async (endpoint, request) => {
    try {
      return await call(endpoint, request);
    } catch (error) {
      const failure = asFailure(error);
      if (failure?.status !== 402) throw error;
      const isUpgraded = await requestUpgrade(findPaidFeature(failure.fields));
      if (!isUpgraded) throw error;
      return call(endpoint, request);
    }
  };
}
