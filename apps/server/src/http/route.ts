import type { Endpoint, ParsedRequestOf, ReplyOf } from "@homesum/domain/api/endpoint.ts";
import type { Runtime } from "../runtime.ts";
import type { Scope } from "../scope.ts";
import type { RateLimit } from "./rate-limit.ts";

export type Caller = {
  runtime: Runtime;
  clientAddress: string;
  token: string;
  acceptsGzip: boolean;
};

/** A handler may answer with a `Response` of its own, to stream a file. */
type Answer<E extends Endpoint> = Promise<ReplyOf<E> | Response>;

type UserRouteOptions = {
  /** False for a write that waits on an outside service first, and then calls `writeAs` itself. */
  locks?: boolean;
  /** For each user, on top of the limit that all routes share. */
  limit?: RateLimit;
};

export type Route =
  | {
      endpoint: Endpoint;
      access: "open";
      handle: (caller: Caller, request: never) => Promise<unknown>;
    }
  | (UserRouteOptions & {
      endpoint: Endpoint;
      access: "user";
      handle: (scope: Scope, request: never, caller: Caller) => Promise<unknown>;
    });

/** A route for a signed-in user. Any but a GET runs inside `writeAs`. */
export function userRoute<E extends Endpoint>(
  endpoint: E,
  handle: (scope: Scope, request: ParsedRequestOf<E>, caller: Caller) => Answer<E>,
  options: UserRouteOptions = {},
): Route {
  return { endpoint, access: "user", handle, locks: endpoint.method !== "get", ...options };
}

/** A route that needs no session. */
export function openRoute<E extends Endpoint>(
  endpoint: E,
  handle: (caller: Caller, request: ParsedRequestOf<E>) => Answer<E>,
): Route {
  return { endpoint, access: "open", handle };
}
