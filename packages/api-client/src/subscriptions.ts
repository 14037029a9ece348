import { catchUpEndpoint } from "@homesum/domain/catch-up/schemas.ts";
import { countPostable } from "@homesum/domain/schedules/presentation.ts";
import { scheduleEndpoints } from "@homesum/domain/schedules/schemas.ts";
import {
  type SubscriptionCandidate,
  type Subscriptions,
  subscriptionEndpoints,
} from "@homesum/domain/subscriptions/schemas.ts";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useApi } from "./client.ts";
import { itemsOf, keyOf, type Reading, useRead } from "./reading.ts";
import { useWrite, type Writing } from "./writing.ts";

export function useSubscriptions(): Reading<Subscriptions> {
  return useRead(subscriptionEndpoints.list, {});
}

export function useSubscriptionCandidates(): Reading<SubscriptionCandidate[]> {
  return useRead(subscriptionEndpoints.candidates, {}, { select: itemsOf });
}

/**
 * Runs a catch-up, so that the candidates include charges entered since launch. It is skipped while
 * a payment is due, because the user can still pause that payment or choose Post now.
 */
export function useSubscriptionDetection({ enabled }: { enabled: boolean }): void {
  const call = useApi();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: ["subscription-detection"],
    enabled,
    async queryFn() {
      const { items } = await call(scheduleEndpoints.list, {});
      if (countPostable(items) === 0) {
        await call(catchUpEndpoint, {});
        await queryClient.invalidateQueries({
          queryKey: keyOf(subscriptionEndpoints.candidates, {}),
        });
      }
      return null;
    },
    meta: { offline: "never" },
  });
}

export function useTrackCandidate(): Writing<typeof subscriptionEndpoints.track> {
  return useWrite(subscriptionEndpoints.track);
}

export function useDismissCandidate(): Writing<typeof subscriptionEndpoints.dismiss> {
  return useWrite(subscriptionEndpoints.dismiss);
}
