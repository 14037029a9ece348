import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { runExpo } from "@homesum/dev/server/expo-cli.ts";
import { buildApi } from "@homesum/server/http/api.ts";
import { listen } from "@homesum/server/http/listen.ts";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

const BUILD = fileURLToPath(new URL("../../../dev/dist", import.meta.url));

/** A global setup. `REUSE_BUILD=1` skips it while only journeys change. */
export default async function buildWebApp() {
  if (process.env.REUSE_BUILD) return;
  const expo = runExpo(["export", "--platform", "web", "--output-dir", BUILD], {
    stdio: ["ignore", "ignore", "inherit"],
  });
  const [status] = await once(expo, "exit");
  if (status !== 0) throw new Error("The app did not build.");
}

/** Serves the built app, with the API under `/api`. */
export function serveWebApp(runtime) {
  const files = [serveStatic({ root: BUILD }), serveStatic({ root: BUILD, path: "index.html" })];
  return listen(runtime, new Hono().mount("/api", buildApi(runtime).fetch).use(...files));
}
