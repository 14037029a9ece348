import { afterAll, beforeAll, beforeEach } from "vitest";
import { startTestServer } from "./test-server.ts";

/** One server for a test file, reset before each test. Use it only inside tests and hooks. */
export function serverForFile(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  beforeEach(() => server.reset());
  afterAll(() => server.stop());
  return server;
}
