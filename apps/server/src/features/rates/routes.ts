import { rateEndpoints } from "@homesum/domain/rates/schemas.ts";
import { userRoute } from "../../http/route.ts";
import { listRates } from "./rate-listing.ts";

export const rateRoutes = [
  userRoute(rateEndpoints.latest, (scope, { query }) => listRates(scope, query.on)),
];
