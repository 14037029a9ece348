import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import type { Hono } from "hono";
import type { Runtime } from "../runtime.ts";
import { SettingsError } from "../settings.ts";
import { buildApi } from "./api.ts";

export type Listener = { url: string; stop: () => Promise<void> };

const SILENCE_LIMIT_MS = 60_000;
const STOP_GRACE_MS = 20_000;

export async function listen(runtime: Runtime, app: Hono = buildApi(runtime)): Promise<Listener> {
  const { HOST, PORT } = runtime.settings;
  const server = createServer(getRequestListener(app.fetch)).listen(PORT, HOST);
  server.setTimeout(SILENCE_LIMIT_MS);
  await once(server, "listening").catch((error: Error) => {
    throw new SettingsError(`HOST, PORT: ${error.message}`);
  });
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${HOST.includes(":") ? `[${HOST}]` : HOST}:${port}`,
    async stop() {
      // A connection that is kept alive falls idle only once its last request is answered.
      const sweep = setInterval(() => server.closeIdleConnections(), 20);
      const deadline = setTimeout(() => server.closeAllConnections(), STOP_GRACE_MS);
      await once(server.close(), "close");
      clearTimeout(deadline);
      clearInterval(sweep);
    },
  };
}
