import { presentSubscriptions } from "@homesum/domain/subscriptions/cost.ts";
import { subscriptionEndpoints } from "@homesum/domain/subscriptions/schemas.ts";
import { presentCandidates, trackedSchedule } from "@homesum/domain/subscriptions/tracking.ts";
import { defineUserRoute } from "../route.ts";
import { getRuleContext } from "../scope.ts";
import { saveSchedule } from "./schedules.ts";

function trackCandidate(scope, { id }) {
  const { candidates } = scope.tables;
  const candidate = candidates.requireRow(id);
  const schedule = trackedSchedule(candidate, getRuleContext(scope));
  candidates.saveRow({ ...candidate, state: "tracked" });
  return saveSchedule(scope, schedule);
}

function dismissCandidate({ tables: { candidates } }, { id }) {
  candidates.saveRow({ ...candidates.requireRow(id), state: "dismissed" });
}

export const subscriptionRoutes = [
  defineUserRoute(subscriptionEndpoints.list, (scope) =>
    presentSubscriptions(getRuleContext(scope)),
  ),
  defineUserRoute(subscriptionEndpoints.candidates, (scope) => ({
    items: presentCandidates(getRuleContext(scope)),
  })),
  defineUserRoute(subscriptionEndpoints.track, trackCandidate),
  defineUserRoute(subscriptionEndpoints.dismiss, dismissCandidate),
];
