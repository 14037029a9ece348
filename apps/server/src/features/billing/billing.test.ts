import { randomUUID } from "node:crypto";
import { localReceipts } from "@homesum/dev/server/local-receipts.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { NOON } from "@homesum/test/support/test-server.ts";
import { beforeEach, expect, test } from "vitest";
import { recheckPurchasesJob } from "./recheck.ts";

const server = serverForFile();
const FEBRUARY = "2027-02-07T12:00:00.000Z";
const MARCH = "2027-03-07T12:00:00.000Z";
const FREE = { isPro: false, proUntil: null };
let user;
let purchaseId;
beforeEach(async () => {
  server.runtime.receiptVerifier = localReceipts;
  await server.sql`delete from purchases`;
  user = await server.newUser({ isPro: false });
  purchaseId = randomUUID();
});

function claim(expiresAt, { by = user, localPurchaseId = purchaseId } = {}) {
  const receipt = JSON.stringify({ localPurchaseId, planId: "monthly", expiresAt });
  return by.send("POST", "/billing/entitlement", { receipt });
}
const outcome = ({ status, body }) => [status, body.error?.code];
const storeSaying = (expiry) => ({
  verify: async (receipt) => ({
    ...(await localReceipts.verify(receipt)),
    expiresAt: new Date(expiry),
  }),
});
const BROKEN_STORE = { verify: () => Promise.reject(new Error("down")) };

test("a purchase lifts the limits until it lapses, and a renewal lifts them again", async () => {
  expect((await claim(FEBRUARY)).body).toMatchObject({ isPro: true, proUntil: FEBRUARY });
  const [, , third] = await Promise.all(["EUR", "USD", "JPY"].map((code) => user.addAccount(code)));

  server.setNow(FEBRUARY);
  expect(await user.get("/profile")).toMatchObject(FREE);
  expect((await user.patch(`/accounts/${third.id}`, { name: "Yen" })).name).toBe("Yen");
  await expect(user.addAccount("VND")).rejects.toThrow("402");

  expect((await claim(MARCH)).body.proUntil).toBe(MARCH);
  expect((await user.addAccount("VND")).currency).toBe("VND");
});

test("a refund ends its own purchase, and neither another one nor a grant", async () => {
  await claim(MARCH);
  await claim(FEBRUARY, { localPurchaseId: "second" });
  expect((await claim(NOON)).body.proUntil).toBe(FEBRUARY);
  expect((await claim(NOON, { localPurchaseId: "second" })).body).toMatchObject(FREE);
  await user.setPro(true);
  expect((await claim(NOON)).body.isPro).toBe(true);
});

test("a purchase serves one profile, also in a race, until that one is deleted", async () => {
  const users = [user, await server.newUser({ isPro: false })];
  const replies = await Promise.all(users.map((by) => claim(MARCH, { by })));
  const [holder, other] = replies[0].status === 200 ? users : users.reverse();
  expect(outcome(await claim(NOON, { by: other }))).toEqual([409, "purchase_taken"]);
  expect(await other.get("/profile")).toMatchObject(FREE);
  expect((await holder.get("/profile")).proUntil).toBe(MARCH);
  await holder.delete("/profile");
  expect((await claim(MARCH, { by: other })).body.isPro).toBe(true);
});

test.each([
  [422, "purchases_unavailable", undefined],
  [422, "invalid_receipt", { verify: () => localReceipts.verify("made up") }],
  [503, "store_unreachable", BROKEN_STORE],
])("%i %s leaves the plan free", async (status, code, verifier) => {
  server.runtime.receiptVerifier = verifier;
  expect(outcome(await claim(MARCH))).toEqual([status, code]);
  expect(await user.get("/profile")).toMatchObject(FREE);
});

test("a change of the profile cannot set the plan", async () => {
  await user.patch("/profile", { isPro: true, granted: true, purchasedUntil: MARCH });
  expect(await user.get("/profile")).toMatchObject(FREE);
});

test("a slow store holds up no write, and its late answer undoes no refund", async () => {
  const waiting = [];
  server.runtime.receiptVerifier = {
    verify: (receipt) =>
      new Promise((resolve) => waiting.push(() => resolve(localReceipts.verify(receipt)))),
  };
  const slow = Array.from({ length: 8 }, () => claim(MARCH));
  await expect.poll(() => waiting.length, { timeout: 20_000 }).toBe(8);

  server.setNow("2027-01-07T12:00:05Z");
  server.runtime.receiptVerifier = localReceipts;
  expect((await claim(NOON)).body).toMatchObject(FREE);
  for (const answer of waiting) answer();
  for (const { body } of await Promise.all(slow)) expect(body).toMatchObject(FREE);
});

test.each([
  ["a renewal", storeSaying(MARCH), MARCH],
  ["a refund", storeSaying(NOON), null],
  ["nothing from a store that is down", BROKEN_STORE, FEBRUARY],
])("with the app closed, the server learns %s", async (_case, store, proUntil) => {
  for (const localPurchaseId of "abcdefghi") await claim(FEBRUARY, { localPurchaseId });
  server.setNow("2027-01-08T13:00:00Z");
  server.runtime.receiptVerifier = store;
  await recheckPurchasesJob.run(server.runtime);
  expect((await user.get("/profile")).proUntil).toBe(proUntil);
});
