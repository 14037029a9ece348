import { beforeEach, expect, test } from "vitest";
import { postedDates, scheduleDraft } from "../support/schedule-calls.ts";
import { createCandidate } from "../support/subscription-calls.ts";
import { TODAY, YESTERDAY } from "../support/test-server.ts";
import { describeContract } from "./backends.ts";

describeContract((api) => {
  let user, account;

  beforeEach(async () => {
    user = await api.newUser();
    account = await user.addAccount("EUR", "100");
  });

  test("each due occurrence posts once", async () => {
    await user.post("/schedules", scheduleDraft(account, "2026-12-06"));
    expect(await user.post("/catch-up")).toEqual({ posted: 2, more: false });
    expect(await user.post("/catch-up")).toEqual({ posted: 0, more: false });
    expect(await postedDates(user)).toEqual(["2026-12-06", YESTERDAY]);
  });

  test("a paused schedule posts nothing", async () => {
    const schedule = await user.post("/schedules", scheduleDraft(account, YESTERDAY));
    await user.patch(`/schedules/${schedule.id}`, { status: "paused" });
    expect((await user.post("/catch-up")).posted).toBe(0);
  });

  test("deleting a schedule keeps its posted transactions", async () => {
    const schedule = await user.post("/schedules", scheduleDraft(account, YESTERDAY));
    await user.post("/catch-up");
    await user.delete(`/schedules/${schedule.id}`);
    expect((await user.get("/transactions")).items).toMatchObject([
      { date: YESTERDAY, scheduleId: null },
    ]);
  });

  test("the ranking scores manual transactions only", async () => {
    await user.add("expense", account, "5", TODAY);
    await user.add("expense", account, "5", "2026-12-01");
    await user.post("/schedules", scheduleDraft(account, YESTERDAY));
    await user.post("/catch-up");
    expect((await user.get("/usage-stats")).items).toMatchObject([
      { entityType: "account", entityId: account.id, score: "3" },
      { entityType: "currency", entityId: "EUR", score: "3" },
    ]);
  });

  test("three monthly charges produce a subscription candidate", async () => {
    expect(await createCandidate(user, account)).toMatchObject({
      note: "Music",
      amount: "9.99",
      frequency: "monthly",
      nextDate: "2027-02-03",
    });
  });

  test("tracking a candidate creates a subscription", async () => {
    const candidate = await createCandidate(user, account);
    await user.post(`/subscription-candidates/${candidate.id}/track`);
    expect(await user.get("/subscriptions")).toMatchObject({
      monthlyCost: "9.99",
      items: [{ isSubscription: true, nextDate: "2027-02-03", template: { note: "Music" } }],
    });
  });

  test("a dismissed candidate is not suggested again", async () => {
    const candidate = await createCandidate(user, account);
    await user.post(`/subscription-candidates/${candidate.id}/dismiss`);
    await user.add("expense", account, "1", TODAY);
    await user.post("/catch-up");
    expect((await user.get("/subscription-candidates")).items).toEqual([]);
  });
});
