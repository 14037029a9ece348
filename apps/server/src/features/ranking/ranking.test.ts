import { shiftDays } from "@homesum/domain/dates/plain-date.ts";
import { serverForFile } from "@homesum/test/support/server-for-file.ts";
import { TODAY } from "@homesum/test/support/test-server.ts";
import { beforeEach, expect, test } from "vitest";
import { writeAs } from "../../scope.ts";
import { rankUsage } from "./ranking.ts";

const server = serverForFile();
let user;
let euros;
beforeEach(async () => {
  user = await server.newUser();
  euros = await user.addAccount("EUR");
});

async function rank() {
  await writeAs(server.runtime, user.id, rankUsage);
  const { items } = await user.get("/usage-stats");
  return Object.fromEntries(items.map(({ entityId, score }) => [entityId, score]));
}

test.each([
  [-1, undefined],
  [0, "2"],
  [6, "2"],
  [7, "1"],
  [89, "1"],
  [90, undefined],
])("an entry of %i days ago scores %s", async (days, score) => {
  await user.add("expense", euros, "1", shiftDays(TODAY, -days));
  expect(await rank()).toEqual({ [euros.id]: score, EUR: score });
});

test("a transfer counts for both accounts, and once for each currency", async () => {
  const [savings, dollars] = [await user.addAccount("EUR"), await user.addAccount("USD")];
  await user.add("transfer", euros, "1", TODAY, { toAccountId: savings.id });
  await user.add("transfer", euros, "1", TODAY, { toAccountId: dollars.id, toAmount: "1" });
  expect(await rank()).toEqual({
    [euros.id]: "4",
    [savings.id]: "2",
    [dollars.id]: "2",
    EUR: "4",
    USD: "2",
  });
});

test("what a schedule posted, and what another user made, scores nothing", async () => {
  const { id } = await user.add("expense", euros, "1", TODAY);
  await server.sql`update transactions set occurrence = date where id = ${id}`;
  const other = await server.newUser();
  await other.add("expense", await other.addAccount("EUR"), "1", TODAY);
  await writeAs(server.runtime, other.id, rankUsage);
  expect(await rank()).toEqual({});
});

test("the ranking holds until the user's own midnight, however callers race", async () => {
  await user.patch("/profile", { timeZone: "Asia/Ho_Chi_Minh" });
  await user.add("expense", euros, "1", TODAY);
  await Promise.all([rank(), rank(), rank()]);
  await user.add("expense", euros, "1", TODAY);
  server.setNow(`${TODAY}T16:59:00Z`);
  expect((await rank()).EUR).toBe("2");
  server.setNow(`${TODAY}T17:00:00Z`);
  expect((await rank()).EUR).toBe("4");
});
