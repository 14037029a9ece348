import { shiftDays } from "@homesum/domain/dates/plain-date.ts";
import { expect } from "@playwright/test";
import { TODAY } from "../../support/test-server.ts";

/** Adds expenses of 1 with the notes "Coffee 1" (newest) to "Coffee `rowCount`", five per day. */
export function addNumberedExpenses(user, account, rowCount) {
  const items = Array.from({ length: rowCount }, (_, index) => ({
    type: "expense",
    accountId: account.id,
    amount: "1",
    date: shiftDays(TODAY, -Math.floor(index / 5)),
    note: `Coffee ${index + 1}`,
  }));
  return user.post("/transactions/batch", { items: items.reverse() });
}

export function addTransfer(user, source, destination, amount, fields) {
  return user.add("transfer", source, amount, TODAY, { toAccountId: destination.id, ...fields });
}

/** Scrolls to the end of the list repeatedly, until `locator` is in the viewport. */
export async function scrollUntilVisible({ page }, locator) {
  await page.mouse.move(195, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(locator).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 30_000 });
}

/** Returns an array that collects the query parameters of each later `GET /transactions`. */
export function recordListRequests({ page }) {
  const queries = [];
  page.on("request", (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (request.method() === "GET" && pathname === "/api/transactions")
      queries.push(Object.fromEntries(searchParams));
  });
  return queries;
}
