import { notFound, Refusal } from "@homesum/domain/api/refusal.ts";
import { Hono, type MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { cors } from "hono/cors";
import { routePath } from "hono/route";
import { secureHeaders } from "hono/secure-headers";
import type { Runtime } from "../runtime.ts";
import { dispatcher } from "./dispatch.ts";
import { describeRoutes } from "./openapi.ts";
import { routes } from "./routes.ts";

const BODY_LIMIT_BYTES = 1024 * 1024;

export function buildApi(runtime: Runtime): Hono {
  const api = new Hono();
  api.use(
    logRequests(runtime),
    secureHeaders({
      contentSecurityPolicy: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    }),
    neverCache,
  );
  // Only where configured, because `cors` copies every response through a web stream.
  const { ALLOWED_ORIGINS } = runtime.settings;
  if (ALLOWED_ORIGINS.length > 0) api.use(cors({ origin: ALLOWED_ORIGINS, maxAge: 7200 }));
  // Not on GET: no handler reads its body, and `bodyLimit` constructs a costly web `Request`.
  api.on(
    ["POST", "PATCH", "DELETE"],
    "*",
    bodyLimit({
      maxSize: BODY_LIMIT_BYTES,
      onError: (context) => {
        // The rest of the body stays unread, so the connection can carry no further request.
        context.header("Connection", "close");
        throw new Refusal(413, "too_large", "A request's body can be at most 1 MB.");
      },
    }),
  );

  const createHandler = dispatcher(runtime);
  for (const route of routes)
    api.on(route.endpoint.method, route.endpoint.path, createHandler(route));
  const document = describeRoutes(routes);
  api.get("/openapi.json", (context) => context.json(document));

  api.notFound((context) => context.json(notFound("route").toReply(), 404));
  api.onError((err, context) => {
    if (err instanceof Refusal) return context.json(err.toReply(), err.status);
    runtime.log.error({ err, route: routePath(context) }, "request failed");
    const message = "Something went wrong on the server. Try again.";
    return context.json({ error: { code: "internal", message } }, 500);
  });
  return api;
}

const neverCache: MiddlewareHandler = async (context, next) => {
  await next();
  context.res.headers.set("Cache-Control", "no-store");
};

/** Logs the route's pattern and not the address, whose query can hold a user's search. */
function logRequests({ log }: Runtime): MiddlewareHandler {
  return async (context, next) => {
    const began = performance.now();
    await next();
    const ms = Math.round(performance.now() - began);
    const { method } = context.req;
    log.info({ method, route: routePath(context), status: context.res.status, ms }, "request");
  };
}
