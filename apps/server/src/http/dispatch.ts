import type { Endpoint } from "@homesum/domain/api/endpoint.ts";
import { parseRequest } from "@homesum/domain/api/parse-request.ts";
import { invalid, Refusal } from "@homesum/domain/api/refusal.ts";
import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context, Handler } from "hono";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { profileOfSession } from "../features/sign-in/sessions.ts";
import type { Runtime } from "../runtime.ts";
import { scopeOf, writeAs } from "../scope.ts";
import type { Caller, Route } from "./route.ts";

/** For each user, on each server process. */
const REQUEST_LIMIT = { points: 2000, duration: 10 };

/** Turns routes into Hono handlers: the session first, then the input, then the feature's work. */
export function dispatcher(runtime: Runtime): (route: Route) => Handler {
  const limiter = new RateLimiterMemory(REQUEST_LIMIT);

  async function answer(route: Route, context: Context): Promise<unknown> {
    const caller = callerOf(runtime, context);
    if (route.access === "open")
      return route.handle(caller, await readRequest(route.endpoint, context));

    const profile = await profileOfSession(runtime, caller.token);
    await limiter.consume(profile.id).catch(() => {
      context.header("Retry-After", String(REQUEST_LIMIT.duration));
      throw new Refusal(429, "rate_limited", "Too many requests. Try again in a few seconds.");
    });
    const request = await readRequest(route.endpoint, context);
    if (route.endpoint.method === "get")
      return route.handle(scopeOf(runtime, profile), request, caller);
    return writeAs(runtime, profile.id, (scope) => route.handle(scope, request, caller));
  }

  return (route) => async (context) => {
    const reply = await answer(route, context);
    if (reply instanceof Response) return reply;
    if (!route.endpoint.reply) return context.body(null, 204);
    return context.json(reply, route.endpoint.creates ? 201 : 200);
  };
}

async function readRequest(endpoint: Endpoint, { req }: Context): Promise<never> {
  const body =
    endpoint.body &&
    (await req.json().catch((error: Error) => {
      throw error instanceof SyntaxError ? invalid({ body: "This is not valid JSON." }) : error;
    }));
  return parseRequest(endpoint, { id: req.param("id"), query: req.query(), body }) as never;
}

function callerOf(runtime: Runtime, context: Context): Caller {
  const token = /^Bearer +(\S+)$/i.exec(context.req.header("Authorization") ?? "")?.[1] ?? "";
  // Each proxy appends the address that it saw, and whatever stands before those is the client's word.
  const hops = context.req.header("X-Forwarded-For")?.split(",") ?? [];
  hops.push(getConnInfo(context).remote.address ?? "");
  const clientAddress = hops.at(-1 - runtime.settings.TRUSTED_PROXIES) ?? hops[0] ?? "";
  return { runtime, token, clientAddress: clientAddress.trim() };
}
