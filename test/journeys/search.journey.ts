import { TODAY } from "../support/test-server.ts";
import {
  addNumberedExpenses,
  addTransfer,
  recordListRequests,
  scrollUntilVisible,
} from "./pages/transaction-list.ts";
import { expect, test } from "./support/fixtures.ts";
import { expectSound } from "./support/soundness.ts";

let user;
let account;
let rows;
test.beforeEach(async ({ server, phone }) => {
  user = await server.newUser();
  account = await user.addAccount("EUR", "100", { name: "Lisbon" });
  rows = phone.testId("transaction");
});

async function openSearch(phone) {
  await phone.open(user);
  await phone.tap("Search transactions");
}

test("a note, amount, account or category matches, whatever the case, accents or decimal mark", async ({
  phone,
}) => {
  const wallet = await user.addAccount("EUR", "0", { name: "Hà Nội" });
  const category = await user.addCategory("Crèche");
  await user.add("expense", account, "3", TODAY, { note: "Café São Bento" });
  await user.add("expense", account, "14.99", TODAY, { note: "Music" });
  await user.add("expense", account, "1499", TODAY, { note: "Laptop" });
  await user.add("expense", wallet, "4", TODAY, { note: "Noodles" });
  await user.add("expense", account, "5", TODAY, { note: "January", categoryId: category.id });
  await openSearch(phone);
  await expect(phone.role("searchbox")).toBeFocused();

  for (const [searchText, expected] of [
    ["CAFE sao", /Café São Bento/],
    ["14,99", /Music.*Lisbon−14\.99 EUR/s],
    ["ha noi", /Noodles/],
    ["14.99", /Music/],
    ["creche", /January/],
  ]) {
    await phone.search(searchText);
    await expect(rows).toHaveText([expected]);
  }
});

test("a burst of keystrokes is debounced", async ({ phone }) => {
  const searchText = "coworking space";
  await openSearch(phone);
  const requests = recordListRequests(phone);
  await phone.role("searchbox").pressSequentially(searchText);
  await expect(phone.text(`matches “${searchText}”`)).toBeVisible();
  expect(requests.filter(({ q }) => q).length).toBeLessThan(searchText.length / 2);
});

test("results are paged", async ({ phone }) => {
  await addNumberedExpenses(user, account, 120);
  await user.add("expense", account, "1", TODAY, { note: "Tea" });
  await openSearch(phone);
  await phone.text("Tea").waitFor();
  await phone.search("coffee");
  await expect(phone.text("Tea")).toBeHidden();
  await scrollUntilVisible(phone, phone.text("Coffee 120"));
});

test("no match and no transactions each have their own empty state", async ({ phone }) => {
  await openSearch(phone);
  await phone.search("rent");
  await expect(phone.role("heading", "Nothing matches")).toBeVisible();
  await phone.tap("Show all transactions");
  await expect(phone.role("heading", "Nothing to search yet")).toBeVisible();
});

test("offline, a search fails with the reason and shows no earlier results", async ({ phone }) => {
  await user.add("expense", account, "1", TODAY, { note: "Tea" });
  await openSearch(phone);
  await rows.waitFor();
  await phone.setOffline(true);
  await phone.search("rent");
  await expect(phone.text("You are offline")).toBeVisible();
  await expect(rows).toHaveCount(0);
});

test("the layout holds 40-character names, 15 whole digits and 18 decimals", async ({ phone }) => {
  const rial = await user.addAccount("IRR", "0", { name: "W".repeat(40) });
  const ether = await user.addAccount("ETH", "1", { name: "M".repeat(40) });
  await addTransfer(user, ether, rial, "0.000000000000000001", { toAmount: "999999999999999" });
  await user.add("expense", rial, "999999999999999", TODAY, { note: "Long note. ".repeat(45) });
  await openSearch(phone);
  await expect(rows).toHaveCount(2);
  await expectSound(phone, "search");
});
