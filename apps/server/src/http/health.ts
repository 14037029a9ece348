import { endpoint } from "@homesum/domain/api/endpoint.ts";
import { Refusal } from "@homesum/domain/api/refusal.ts";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { openRoute } from "./route.ts";

const health = endpoint({
  method: "get",
  path: "/health",
  summary: "200 when the database answers, else 503",
  reply: z.object({ ok: z.boolean() }),
});

export const healthRoute = openRoute(health, async ({ runtime }) => {
  await runtime.db.execute(sql`select 1`).catch(() => {
    throw new Refusal(503, "unavailable", "The database does not answer.");
  });
  return { ok: true };
});
