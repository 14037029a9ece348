import { beforeEach, expect, test } from "vitest";
import { startTestServer } from "../support/test-server.ts";
import { startDatabaseProxy } from "./database-faults.ts";
import { POLL_OPTIONS, startServerProcess } from "./server-process.ts";

let proxy;
let serverProcess;
beforeEach(async ({ onTestFinished }) => {
  const testServer = await startTestServer();
  onTestFinished(testServer.stop);
  proxy = await startDatabaseProxy(testServer);
  serverProcess = await startServerProcess(testServer, proxy.url);
});

async function getHealthStatus() {
  const response = await fetch(`${serverProcess.url}/health`);
  return response.status;
}

test("/health returns 503 during an outage", async () => {
  proxy.startOutage();

  expect(await getHealthStatus()).toBe(503);
});

test("/health returns 200 again after an outage", async () => {
  proxy.startOutage();
  await getHealthStatus();
  proxy.endOutage();

  await expect.poll(getHealthStatus, POLL_OPTIONS).toBe(200);
});
