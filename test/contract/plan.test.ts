import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { createCandidate } from "../support/subscription-calls.ts";
import { buildErrorReply, describeContract } from "./backends.ts";
import { COLLECTIONS, createRow } from "./drafts.ts";

function buildLimitReply(feature) {
  return buildErrorReply(402, "plan_limit", { [feature]: expect.any(String) });
}

describeContract((api) => {
  let user, account;

  beforeEach(async () => {
    user = await api.newUser({ isPro: false });
    account = await user.addAccount("USD");
  });

  async function createRows(collection, rowCount) {
    for (let index = 0; index < rowCount; index++) await createRow(user, collection, account);
  }

  test.each([
    ["accounts", 1],
    ["charts", 2],
    ["schedules", 3],
  ])("POST /%s returns 402 past the free limit", async (collection, remainingCount) => {
    await createRows(collection, remainingCount);
    const draft = COLLECTIONS[collection].buildDraft(account);
    expect(await user.send("POST", `/${collection}`, draft)).toMatchObject(
      buildLimitReply(collection),
    );
  });

  test("a second goal returns 402", async () => {
    await createRow(user, "goals", account);
    const draft = COLLECTIONS.goals.buildDraft(await user.addAccount("EUR"));
    expect(await user.send("POST", "/goals", draft)).toMatchObject(buildLimitReply("goals"));
  });

  test("a repeated create at the limit returns the stored row", async () => {
    const stored = await createRow(user, "accounts");
    expect(await createRow(user, "accounts", undefined, { id: stored.id })).toEqual(stored);
  });

  test("restoring an account past the limit returns 402", async () => {
    await user.patch(`/accounts/${account.id}`, { archived: true });
    await createRows("accounts", 2);
    const reply = await user.send("PATCH", `/accounts/${account.id}`, { archived: false });
    expect(reply).toMatchObject(buildLimitReply("accounts"));
  });

  test("resuming a schedule past the limit returns 402", async () => {
    const paused = await createRow(user, "schedules", account, { status: "paused" });
    await createRows("schedules", 3);
    const reply = await user.send("PATCH", `/schedules/${paused.id}`, { status: "active" });
    expect(reply).toMatchObject(buildLimitReply("schedules"));
  });

  test("tracking past the limit returns 402 and keeps the candidate", async () => {
    const candidate = await createCandidate(user, account);
    await createRows("schedules", 3);
    const reply = await user.send("POST", `/subscription-candidates/${candidate.id}/track`);
    expect(reply).toMatchObject(buildLimitReply("schedules"));
    expect((await user.get("/subscription-candidates")).items).toEqual([candidate]);
  });

  test("a custom rate returns 402", async () => {
    const reply = await user.send("POST", "/transactions", {
      ...COLLECTIONS.transactions.buildDraft(account),
      customRate: "0.8",
      customRateBase: "USD",
      customRateQuote: "EUR",
    });
    expect(reply).toMatchObject(buildLimitReply("customRate"));
  });

  test("a verified receipt grants the paid plan until its expiry", async () => {
    const expiresAt = "2027-02-07T12:00:00.000Z";
    const receipt = JSON.stringify({ localPurchaseId: randomUUID(), planId: "monthly", expiresAt });
    await user.post("/billing/entitlement", { receipt });
    expect(await user.get("/profile")).toMatchObject({ isPro: true, proUntil: expiresAt });
  });

  test("an unknown receipt returns 422", async () => {
    const reply = await user.send("POST", "/billing/entitlement", { receipt: "unknown" });
    expect(reply).toMatchObject(buildErrorReply(422, "invalid_receipt"));
  });

  test("PATCH /profile ignores isPro", async () => {
    expect(await user.patch("/profile", { isPro: true })).toMatchObject({ isPro: false });
  });
});
