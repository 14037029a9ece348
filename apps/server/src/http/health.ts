import { setTimeout } from "node:timers/promises";
import { endpoint } from "@homesum/domain/api/endpoint.ts";
import { Refusal } from "@homesum/domain/api/refusal.ts";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { openRoute } from "./route.ts";

const PATIENCE_MS = 3000;

const health = endpoint({
  method: "get",
  path: "/health",
  summary: "200 when the database answers, else 503",
  reply: z.object({ ok: z.boolean() }),
});

export const healthRoute = openRoute(health, async ({ runtime }) => {
  const ok = await Promise.race([
    runtime.db.execute(sql`select 1`).then(
      () => true,
      () => false,
    ),
    setTimeout(PATIENCE_MS, false, { ref: false }),
  ]);
  if (!ok) throw new Refusal(503, "unavailable", "The database does not answer.");
  return { ok };
});
