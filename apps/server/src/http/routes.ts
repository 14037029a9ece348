import { accountRoutes } from "../features/accounts/routes.ts";
import { netWorthRoutes } from "../features/net-worth/routes.ts";
import { profileRoutes } from "../features/profile/routes.ts";
import { rankingRoutes } from "../features/ranking/routes.ts";
import { rateRoutes } from "../features/rates/routes.ts";
import { signInRoutes } from "../features/sign-in/routes.ts";
import { suggestionRoutes } from "../features/suggestions/routes.ts";
import { transactionRoutes } from "../features/transactions/routes.ts";
import { healthRoute } from "./health.ts";
import type { Route } from "./route.ts";

export const routes: readonly Route[] = [
  healthRoute,
  ...signInRoutes,
  ...profileRoutes,
  ...suggestionRoutes,
  ...accountRoutes,
  ...transactionRoutes,
  ...rankingRoutes,
  ...rateRoutes,
  ...netWorthRoutes,
];
