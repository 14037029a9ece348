import { planEndpoints } from "@homesum/domain/plan/schemas.ts";
import { userRoute } from "../../http/route.ts";
import { claimEntitlement } from "./entitlements.ts";

export const billingRoutes = [
  userRoute(
    planEndpoints.claimEntitlement,
    ({ userId }, { body }, { runtime }) => claimEntitlement(runtime, userId, body.receipt),
    { locks: false },
  ),
];
