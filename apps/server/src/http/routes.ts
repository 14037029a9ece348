import { accountRoutes } from "../features/accounts/routes.ts";
import { alertRoutes } from "../features/alerts/routes.ts";
import { billingRoutes } from "../features/billing/routes.ts";
import { catchUpRoutes } from "../features/catch-up/routes.ts";
import { categoryRoutes } from "../features/categories/routes.ts";
import { chartRoutes } from "../features/charts/routes.ts";
import { exportRoutes } from "../features/export/routes.ts";
import { goalRoutes } from "../features/goals/routes.ts";
import { netWorthRoutes } from "../features/net-worth/routes.ts";
import { profileRoutes } from "../features/profile/routes.ts";
import { rankingRoutes } from "../features/ranking/routes.ts";
import { rateRoutes } from "../features/rates/routes.ts";
import { reportRoutes } from "../features/reports/routes.ts";
import { scheduleRoutes } from "../features/schedules/routes.ts";
import { signInRoutes } from "../features/sign-in/routes.ts";
import { subscriptionRoutes } from "../features/subscriptions/routes.ts";
import { suggestionRoutes } from "../features/suggestions/routes.ts";
import { transactionRoutes } from "../features/transactions/routes.ts";
import { healthRoute } from "./health.ts";
import type { Route } from "./route.ts";

export const routes: readonly Route[] = [
  healthRoute,
  ...signInRoutes,
  ...profileRoutes,
  ...billingRoutes,
  ...exportRoutes,
  ...suggestionRoutes,
  ...accountRoutes,
  ...transactionRoutes,
  ...categoryRoutes,
  ...reportRoutes,
  ...chartRoutes,
  ...goalRoutes,
  ...rankingRoutes,
  ...scheduleRoutes,
  ...subscriptionRoutes,
  ...catchUpRoutes,
  ...alertRoutes,
  ...rateRoutes,
  ...netWorthRoutes,
];
