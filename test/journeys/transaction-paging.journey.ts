import { getAccountDetail } from "./pages/account-detail.ts";
import { home } from "./pages/home.ts";
import {
  addNumberedExpenses,
  recordListRequests,
  scrollUntilVisible,
} from "./pages/transaction-list.ts";
import { expect, test } from "./support/fixtures.ts";

let user;
let account;
let detail;
test.beforeEach(async ({ server, phone }) => {
  user = await server.newUser();
  account = await user.addAccount("EUR", "1000");
  await addNumberedExpenses(user, account, 700);
  detail = getAccountDetail(phone);
});

async function scrollThroughAllPages(phone) {
  await detail.open(user, account);
  await scrollUntilVisible(phone, detail.getRow("Coffee 700"));
}

test("scrolling reaches the oldest row, and mounts only the rows near the viewport", async ({
  phone,
}) => {
  await scrollThroughAllPages(phone);
  expect(await detail.rows.count()).toBeLessThan(60);
});

test("back at the top of a long list, a write refetches two pages", async ({ phone }) => {
  await scrollThroughAllPages(phone);
  await phone.tap("Set balance");
  await phone.fill("New balance", "5");
  const requests = recordListRequests(phone);
  await phone.tap("Save balance");
  await expect(detail.getRow("Balance adjustment")).toBeVisible();
  expect(requests.map(({ limit }) => limit)).toEqual(["50", "100"]);
});

test("after an offline restart, the list holds its first page only", async ({ phone }) => {
  await scrollThroughAllPages(phone);
  await phone.setOffline(true);
  await phone.restart({ whenCached: "Coffee 50" });
  await home(phone).accounts.click();
  await scrollUntilVisible(phone, phone.text("You are offline"));
  await expect(phone.text(/^Coffee 50$/)).toBeInViewport();
});

test("a failed page can be retried", async ({ phone }) => {
  await phone.page.route(/cursor=/, (route) => route.abort());
  await detail.open(user, account);
  await scrollUntilVisible(phone, phone.button("Try again"));
  await phone.page.unrouteAll();
  await phone.tap("Try again");
  await expect(phone.text(/^Coffee 51$/)).toBeVisible();
});

test("more than a page of upcoming rows stays collapsed above today's rows", async ({ phone }) => {
  const rent = {
    type: "expense",
    accountId: account.id,
    amount: "1",
    date: "2027-06-01",
    note: "Rent",
  };
  await user.post("/transactions/batch", { items: Array(60).fill(rent) });
  await detail.open(user, account);
  await expect(phone.text(/^Coffee 1$/)).toBeInViewport();
  await phone.tap("Show all 60");
  await expect(phone.text(/^Coffee 1$/)).not.toBeInViewport();
});
