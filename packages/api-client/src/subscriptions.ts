import {
  type SubscriptionCandidate,
  type Subscriptions,
  subscriptionEndpoints,
} from "@homesum/domain/subscriptions/schemas.ts";
import { itemsOf, type Reading, useRead } from "./reading.ts";
import { useWrite, type Writing } from "./writing.ts";

export function useSubscriptions(): Reading<Subscriptions> {
  return useRead(subscriptionEndpoints.list, {});
}

export function useSubscriptionCandidates(): Reading<SubscriptionCandidate[]> {
  return useRead(subscriptionEndpoints.candidates, {}, { select: itemsOf });
}

export function useTrackCandidate(): Writing<typeof subscriptionEndpoints.track> {
  return useWrite(subscriptionEndpoints.track);
}

export function useDismissCandidate(): Writing<typeof subscriptionEndpoints.dismiss> {
  return useWrite(subscriptionEndpoints.dismiss);
}
