import { netWorthEndpoints } from "@homesum/domain/net-worth/schemas.ts";
import { userRoute } from "../../http/route.ts";
import { readHistory, readNetWorth } from "./net-worth.ts";

export const netWorthRoutes = [
  userRoute(netWorthEndpoints.today, readNetWorth),
  userRoute(netWorthEndpoints.history, (scope, { query }) => readHistory(scope, query)),
];
