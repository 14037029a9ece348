import { rankingEndpoints } from "@homesum/domain/ranking/schemas.ts";
import { userRoute } from "../../http/route.ts";
import { listUsageStats } from "./ranking.ts";

export const rankingRoutes = [
  userRoute(rankingEndpoints.list, async (scope) => ({ items: await listUsageStats(scope) })),
];
