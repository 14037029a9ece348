import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { ROUTES } from "../memory-api/dispatch.ts";
import { createCandidate } from "../support/subscription-calls.ts";
import { buildErrorReply, describeContract } from "./backends.ts";
import { COLLECTIONS, createRow } from "./drafts.ts";

const USER_ENDPOINTS = ROUTES.filter(({ isPublic }) => !isPublic).map(({ endpoint }) => [
  endpoint.method.toUpperCase(),
  endpoint.path,
]);
const ID_ENDPOINTS = USER_ENDPOINTS.filter(([, path]) => path.includes(":id"));

async function createRowForPath(user, path) {
  const account = await user.addAccount("EUR", "100");
  const collection = path.split("/")[1];
  return collection === "subscription-candidates"
    ? createCandidate(user, account)
    : createRow(user, collection, account);
}

describeContract((api) => {
  test.each(USER_ENDPOINTS)("%s %s returns 401 without a session", async (method, path) => {
    const reply = await api.anonymous.send(method, path.replace(":id", randomUUID()));
    expect(reply).toMatchObject(buildErrorReply(401, "unauthorized"));
  });

  test.each(ID_ENDPOINTS)("%s %s returns 404 for another user's id", async (method, path) => {
    const row = await createRowForPath(await api.newUser(), path);
    const otherUser = await api.newUser();
    // `balance` is the only required body field among these endpoints.
    const body = method === "GET" ? undefined : { balance: "1" };
    const reply = await otherUser.send(method, path.replace(":id", row.id), body);
    expect(reply).toMatchObject(buildErrorReply(404, "not_found"));
  });

  test.each(["transactions", "schedules", "goals"])(
    "POST /%s returns 404 for another user's accountId",
    async (collection) => {
      const owner = await api.newUser();
      const draft = COLLECTIONS[collection].buildDraft(await owner.addAccount("EUR"));
      const otherUser = await api.newUser();
      const reply = await otherUser.send("POST", `/${collection}`, draft);
      expect(reply).toMatchObject(buildErrorReply(404, "not_found"));
    },
  );
});
