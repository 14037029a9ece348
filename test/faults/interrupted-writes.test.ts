import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { apiUser, httpSender } from "../support/api-user.ts";
import { startTestServer } from "../support/test-server.ts";
import { terminateConnections } from "./database-faults.ts";
import { startServerProcess } from "./server-process.ts";

const TRANSFER_COUNT = 120;
const WRITER_COUNT = 6;
const ACKNOWLEDGED_BEFORE_FAULT = 30;

let testServer;
let user;
let transfers;
beforeEach(async ({ onTestFinished }) => {
  testServer = await startTestServer();
  onTestFinished(testServer.stop);
  testServer.setNow(Date.now());
  user = await testServer.newUser();
  const source = await user.addAccount("EUR", String(TRANSFER_COUNT));
  const destination = await user.addAccount("EUR", "0");
  transfers = Array.from({ length: TRANSFER_COUNT }, () => ({
    id: randomUUID(),
    type: "transfer",
    accountId: source.id,
    toAccountId: destination.id,
    amount: "1",
    toAmount: "1",
    date: source.openingDate,
  }));
});

const connectClient = (serverProcess) => apiUser(httpSender(serverProcess.url, user.token));

/** Posts `transfers` concurrently and calls `injectFault` midway. Returns the acknowledged ids. */
async function postTransfersWithFault(client, injectFault) {
  const queue = [...transfers];
  const acknowledgedIds = [];
  async function runWriter() {
    while (queue.length > 0) {
      const transfer = queue.pop();
      const response = await client.send("POST", "/transactions", transfer).catch(() => null);
      if (response?.status !== 201) continue;
      acknowledgedIds.push(transfer.id);
      if (acknowledgedIds.length === ACKNOWLEDGED_BEFORE_FAULT) await injectFault();
    }
  }
  await Promise.all(Array.from({ length: WRITER_COUNT }, runWriter));
  return acknowledgedIds;
}

async function getBalances(client) {
  return (await client.get("/accounts")).items.map((account) => Number(account.balance));
}

async function expectExactlyOnce(client, acknowledgedIds) {
  const storedIds = (await client.get("/transactions?limit=500")).items.map(({ id }) => id);
  expect(acknowledgedIds.length).toBeGreaterThanOrEqual(ACKNOWLEDGED_BEFORE_FAULT);
  expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
  expect(await getBalances(client)).toEqual([TRANSFER_COUNT - storedIds.length, storedIds.length]);

  await client.post("/transactions/batch", { items: transfers });
  expect(await getBalances(client)).toEqual([0, TRANSFER_COUNT]);
}

test("each transfer is stored exactly once when the server is killed during writes", async () => {
  const serverProcess = await startServerProcess(testServer);
  const acknowledgedIds = await postTransfersWithFault(
    connectClient(serverProcess),
    serverProcess.kill,
  );

  const restartedProcess = await startServerProcess(testServer);
  await expectExactlyOnce(connectClient(restartedProcess), acknowledgedIds);
});

test("each transfer is stored exactly once when connections drop during writes", async () => {
  const client = connectClient(await startServerProcess(testServer));
  const acknowledgedIds = await postTransfersWithFault(client, () =>
    terminateConnections(testServer),
  );

  await expectExactlyOnce(client, acknowledgedIds);
});
