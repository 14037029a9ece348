import { connectApi } from "@homesum/api-client/client.ts";
import { accountEndpoints } from "@homesum/domain/accounts/schemas.ts";
import { transactionEndpoints } from "@homesum/domain/transactions/schemas.ts";
import { beforeEach, expect, test, vi } from "vitest";
import { ROUTES } from "../memory-api/dispatch.ts";
import { createCandidate } from "../support/subscription-calls.ts";
import { TODAY } from "../support/test-server.ts";
import { buildErrorReply, describeContract } from "./backends.ts";
import { COLLECTIONS, createRow } from "./drafts.ts";

const READ_ENDPOINTS = ROUTES.map(({ endpoint }) => endpoint).filter(
  ({ method, reply }) => method === "get" && reply,
);

describeContract((api) => {
  let user, account;

  beforeEach(async () => {
    await api.setRates("2026-01-01", { EUR: "0.9" });
    user = await api.newUser();
    account = await user.addAccount("USD", "100");
  });

  function connectAppClient() {
    return connectApi(api, { token: user.token, onUnauthorized: vi.fn() });
  }

  test.each(READ_ENDPOINTS)(
    "GET $path returns exactly the fields of its schema",
    async ({ path, reply }) => {
      const rows = {};
      for (const collection of Object.keys(COLLECTIONS)) {
        rows[collection] = await createRow(user, collection, account);
      }
      await createCandidate(user, account);

      const body = await user.get(path.replace(":id", rows[path.split("/")[1]]?.id));
      expect(body).toEqual(reply.parse(body));
    },
  );

  test("an invalid body returns 422 with a message per field", async () => {
    const { status, body } = await user.send("PATCH", `/accounts/${account.id}`, { name: " " });
    expect({ status, body }).toEqual({
      status: 422,
      body: {
        error: {
          code: "invalid",
          message: "name: Enter a name.",
          fields: { name: "Enter a name." },
        },
      },
    });
  });

  test("an invalid query parameter returns 422", async () => {
    const reply = await user.send("GET", "/snapshots?group=week");
    expect(reply).toMatchObject(
      buildErrorReply(422, "invalid", { group: "Use day, month or year." }),
    );
  });

  test.each(["/unknown", "/accounts/not-a-uuid"])("GET %s returns 404", async (path) => {
    expect(await user.send("GET", path)).toMatchObject(buildErrorReply(404, "not_found"));
  });

  test("the app's client encodes query parameters", async () => {
    await user.add("expense", account, "5", TODAY, { note: "Phở" });
    await user.add("expense", account, "5", TODAY, { note: "Phở & tea?" });
    const page = await connectAppClient()(transactionEndpoints.list, {
      query: { q: "phở & tea?" },
    });
    expect(page.items).toMatchObject([{ note: "Phở & tea?" }]);
  });

  test("the app's client rejects with the fields of a refusal", async () => {
    const request = { id: account.id, body: { name: "" } };
    await expect(connectAppClient()(accountEndpoints.update, request)).rejects.toMatchObject({
      kind: "refused",
      status: 422,
      fields: { name: "Enter a name." },
    });
  });
});
