import { parseRequest } from "@homesum/domain/api/parse-request.ts";
import { notFound, Refusal } from "@homesum/domain/api/refusal.ts";
import { accountRoutes } from "./routes/accounts.ts";
import { alertRoutes } from "./routes/alerts.ts";
import { catchUpRoutes } from "./routes/catch-up.ts";
import { categoryRoutes } from "./routes/categories.ts";
import { chartRoutes } from "./routes/charts.ts";
import { exportRoutes } from "./routes/export.ts";
import { goalRoutes } from "./routes/goals.ts";
import { netWorthRoutes } from "./routes/net-worth.ts";
import { profileRoutes } from "./routes/profile.ts";
import { rateRoutes } from "./routes/rates.ts";
import { reportRoutes } from "./routes/reports.ts";
import { scheduleRoutes } from "./routes/schedules.ts";
import { signInRoutes } from "./routes/sign-in.ts";
import { subscriptionRoutes } from "./routes/subscriptions.ts";
import { suggestionRoutes } from "./routes/suggestions.ts";
import { transactionRoutes } from "./routes/transactions.ts";
import { createScope } from "./scope.ts";

export const ROUTES = [
  ...accountRoutes,
  ...alertRoutes,
  ...catchUpRoutes,
  ...categoryRoutes,
  ...chartRoutes,
  ...exportRoutes,
  ...goalRoutes,
  ...netWorthRoutes,
  ...profileRoutes,
  ...rateRoutes,
  ...reportRoutes,
  ...scheduleRoutes,
  ...signInRoutes,
  ...subscriptionRoutes,
  ...suggestionRoutes,
  ...transactionRoutes,
];

function matchRoute(method, pathname) {
  for (const route of ROUTES) {
    const pattern = new RegExp(`^${route.endpoint.path.replace(":id", "([^/]+)")}$`);
    const match = pattern.exec(pathname);
    if (match && route.endpoint.method === method.toLowerCase()) return { ...route, id: match[1] };
  }
  throw notFound("route");
}

async function runRoute(store, { method, url, token, bodyText }) {
  const [pathname, queryString] = url.split("?");
  const { endpoint, handle, isPublic, id } = matchRoute(method, pathname);
  const context = isPublic ? store : createScope(store, token);
  const query = Object.fromEntries(new URLSearchParams(queryString));
  const body = bodyText && JSON.parse(bodyText);
  const result = await handle(context, parseRequest(endpoint, { id, query, body }));

  if (endpoint.fileTypes) return { status: 200, bodyText: JSON.stringify(result) };
  if (!endpoint.reply) return { status: 204, bodyText: "" };
  // Parsing strips the internal fields of a row, such as `sequence`.
  const reply = endpoint.reply.parse(result);
  return { status: endpoint.creates ? 201 : 200, bodyText: JSON.stringify(reply) };
}

/** Bodies are JSON text, as over HTTP. An error other than a `Refusal` propagates to the caller. */
export async function dispatchRequest(store, request) {
  try {
    return await runRoute(store, request);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: error.status, bodyText: JSON.stringify(error.toReply()) };
  }
}
