import type { Endpoint } from "@homesum/domain/api/endpoint.ts";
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
  const { method, path, summary, query, body } = endpoint;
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
    responses: {
      ...describeSuccess(endpoint),
      default: { description: "Refused", ...json(errorReplySchema) },
    },
  };
}

function describeSuccess({ reply, creates, fileTypes }: Endpoint): RouteConfig["responses"] {
  if (reply) return { [creates ? 201 : 200]: { description: "Done", ...json(reply) } };
  if (!fileTypes) return { 204: { description: "Done" } };
  const content = Object.fromEntries(fileTypes.map((type) => [type, { schema: {} }]));
  return { 200: { description: "A file", content } };
}

function json(schema: z.ZodType): { content: { "application/json": { schema: z.ZodType } } } {
  return { content: { "application/json": { schema } } };
}
