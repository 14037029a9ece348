import type { Endpoint } from "@homesum/domain/api/endpoint.ts";
import { parseRequest } from "@homesum/domain/api/parse-request.ts";
import { invalid } from "@homesum/domain/api/refusal.ts";
import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context, Handler } from "hono";
import { accepts } from "hono/accepts";
import { readSessionProfile } from "../features/sign-in/sessions.ts";
import type { Runtime } from "../runtime.ts";
import { scopeOf, writeAs } from "../scope.ts";
import { requestCounter } from "./rate-limit.ts";
import type { Caller, Route } from "./route.ts";

const REQUEST_LIMIT = { requests: 2000, seconds: 10 };

/** Turns routes into Hono handlers: the session first, then the input, then the feature's work. */
export function dispatcher(runtime: Runtime): (route: Route) => Handler {
  const countRequest = requestCounter(REQUEST_LIMIT);

  function answerer(route: Route): (context: Context, caller: Caller) => Promise<unknown> {
    if (route.access === "open") {
      return async (context, caller) => {
        // The one open GET is the health check, which must answer however often it is asked.
        if (route.endpoint.method !== "get") await countRequest(context, caller.clientAddress);
        return route.handle(caller, await readRequest(route.endpoint, context));
      };
    }
    const countOnRoute = route.limit && requestCounter(route.limit);
    return async (context, caller) => {
      const profile = await readSessionProfile(runtime, caller.token);
      await countRequest(context, profile.id);
      const request = await readRequest(route.endpoint, context);
      await countOnRoute?.(context, profile.id);
      if (!route.locks) return route.handle(scopeOf(runtime, profile), request, caller);
      return writeAs(runtime, profile.id, (scope) => route.handle(scope, request, caller));
    };
  }

  return (route) => {
    const answer = answerer(route);
    return async (context) => {
      const reply = await answer(context, getCaller(runtime, context));
      if (reply instanceof Response) return reply;
      if (!route.endpoint.reply) return context.body(null, 204);
      return context.json(reply, route.endpoint.creates ? 201 : 200);
    };
  };
}

async function readRequest(endpoint: Endpoint, { req }: Context): Promise<never> {
  const body =
    endpoint.body &&
    (await req.json().catch(() => {
      throw invalid({ body: "This is not valid JSON." });
    }));
  return parseRequest(endpoint, { id: req.param("id"), query: req.query(), body }) as never;
}

function getCaller(runtime: Runtime, context: Context): Caller {
  const token = /^Bearer +(\S+)$/i.exec(context.req.header("Authorization") ?? "")?.[1] ?? "";
  // Each trusted proxy appends its peer's address. Earlier entries are client-supplied.
  const hops = context.req.header("X-Forwarded-For")?.split(",") ?? [];
  hops.push(getConnInfo(context).remote.address ?? "");
  const clientAddress = hops.at(-1 - runtime.settings.TRUSTED_PROXIES) ?? hops[0] ?? "";
  const encoding = accepts(context, {
    header: "Accept-Encoding",
    supports: ["gzip"],
    default: "identity",
  });
  return { runtime, token, clientAddress: clientAddress.trim(), acceptsGzip: encoding === "gzip" };
}
