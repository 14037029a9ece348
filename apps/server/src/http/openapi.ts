import { idField } from "@homesum/domain/api/fields.ts";
import { errorReplySchema } from "@homesum/domain/api/refusal.ts";
import { OpenAPIHono, type RouteConfig } from "@hono/zod-openapi";
import { z } from "zod";
import type { Route } from "./route.ts";

/** The OpenAPI document, from the same schemas that validate requests. */
export function describeRoutes(routes: readonly Route[]): object {
  const documented = new OpenAPIHono();
  const registry = documented.openAPIRegistry;
  registry.registerComponent("securitySchemes", "session", { type: "http", scheme: "bearer" });
  for (const route of routes) registry.registerPath(describeRoute(route));
  return documented.getOpenAPI31Document({
    openapi: "3.1.0",
    info: { title: "Homesum API", version: "1" },
  });
}

function describeRoute({ endpoint, access }: Route): RouteConfig {
  const { method, path, summary, query, body, reply, creates } = endpoint;
  const json = (schema: z.ZodType) => ({ content: { "application/json": { schema } } });
  const success: RouteConfig["responses"] = reply
    ? { [creates ? 201 : 200]: { description: "Done", ...json(reply) } }
    : { 204: { description: "Done" } };
  return {
    method,
    path: path.replace(":id", "{id}"),
    summary,
    security: access === "user" ? [{ session: [] }] : [],
    request: {
      params: path.includes(":id") ? z.object({ id: idField }) : undefined,
      query,
      body: body && { required: true, ...json(body) },
    },
    responses: { ...success, default: { description: "Refused", ...json(errorReplySchema) } },
  };
}
