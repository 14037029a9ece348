import { test as base, expect } from "@playwright/test";
import { startTestServer } from "../../support/test-server.ts";
import { phoneOf } from "./phone.ts";
import { serveWebApp } from "./web-build.ts";

export { expect };

/** Each journey gets the real server on a database of its own, and a phone that talks to it. */
export const test = base.extend({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await startTestServer(serverOptions);
    await use(server);
    await server.stop();
  },

  phone: async ({ page, server }, use, testInfo) => {
    const crashes = [];
    page.on("pageerror", (error) => crashes.push(error.stack));
    const app = await serveWebApp(server.runtime);
    await use(phoneOf(page, server, app.url));
    if (testInfo.errors.length > 0)
      await page.screenshot({ path: testInfo.outputPath("failure.png") });
    // The server stops only once the browser has let go of its connections.
    await page.unrouteAll({ behavior: "ignoreErrors" });
    await page.context().close();
    await app.stop();
    expect(crashes).toEqual([]);
  },
});
