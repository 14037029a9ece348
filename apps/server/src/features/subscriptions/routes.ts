import { presentSubscriptions } from "@homesum/domain/subscriptions/cost.ts";
import { subscriptionEndpoints } from "@homesum/domain/subscriptions/schemas.ts";
import { presentCandidates } from "@homesum/domain/subscriptions/tracking.ts";
import { userRoute } from "../../http/route.ts";
import { loadScheduleContext } from "../schedules/rows.ts";
import { dismissCandidate, loadCandidateContext, trackCandidate } from "./candidates.ts";

export const subscriptionRoutes = [
  userRoute(subscriptionEndpoints.list, async (scope) =>
    presentSubscriptions(await loadScheduleContext(scope)),
  ),
  userRoute(subscriptionEndpoints.candidates, async (scope) => ({
    items: presentCandidates(await loadCandidateContext(scope)),
  })),
  userRoute(subscriptionEndpoints.track, (scope, { id }) => trackCandidate(scope, id)),
  userRoute(subscriptionEndpoints.dismiss, (scope, { id }) => dismissCandidate(scope, id)),
];
