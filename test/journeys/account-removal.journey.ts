import { scheduleDraft } from "../support/schedule-calls.ts";
import { TODAY } from "../support/test-server.ts";
import { getAccountDetail } from "./pages/account-detail.ts";
import { home } from "./pages/home.ts";
import { getPaywall } from "./pages/paywall.ts";
import { addTransfer } from "./pages/transaction-list.ts";
import { expect, test } from "./support/fixtures.ts";
import { expectSound } from "./support/soundness.ts";

let user;
let account;
let detail;
test.beforeEach(async ({ server, phone }) => {
  user = await server.newUser();
  account = await user.addAccount("EUR", "0", { name: "Old bank" });
  detail = getAccountDetail(phone);
});

test("the delete confirmation gives the counts of what goes and what stays", async ({ phone }) => {
  await user.add("income", account, "300", TODAY);
  await user.add("expense", account, "10", TODAY);
  await addTransfer(user, account, await user.addAccount("EUR"), "200");
  await user.post("/schedules", scheduleDraft(account, "2027-02-01"));
  await user.post("/goals", { accountId: account.id, target: "500" });
  await detail.open(user, account);
  await detail.selectMenuItem("Delete account");
  await expect(phone.role("alertdialog", "Delete Old bank?")).toContainText(
    "2 transactions will be deleted. 1 scheduled payment will be deleted. " +
      "Its goal will be deleted. 1 transfer stays on the other account",
  );
});

test("deleting an account leaves what it transferred on the other account", async ({ phone }) => {
  await addTransfer(user, account, await user.addAccount("EUR", "0", { name: "New bank" }), "200");
  await phone.open(user);
  await home(phone).account("Old bank").click();
  await detail.selectMenuItem("Delete account");
  await phone.tap("Delete");
  await expect(home(phone).accounts).toHaveText([/New bank.*200\.00 EUR/]);
});

test("the delete confirmation can archive instead", async ({ phone }) => {
  await detail.open(user, account);
  await detail.selectMenuItem("Delete account");
  await phone.tap("Archive instead");
  await phone.tap("Archive");
  await expect(phone.button("Restore Old bank")).toBeVisible();
  await expect(phone.button("Set balance")).toBeHidden();
});

test("a balance and an upcoming transaction are named as reasons not to archive", async ({
  phone,
}) => {
  await user.add("income", account, "30", TODAY);
  await user.add("expense", account, "30", "2027-02-01");
  await detail.open(user, account);
  await detail.selectMenuItem("Archive account");
  await expect(phone.role("alertdialog", "Not ready to archive")).toContainText(
    /Its balance is 30\.00 EUR.*its upcoming transaction/,
  );
});

test("a restored account moves from the archived list to Home", async ({ phone }) => {
  await user.patch(`/accounts/${account.id}`, { archived: true });
  await phone.open(user, "/accounts/archived");
  await phone.tap("Restore Old bank");
  await expect(phone.role("heading", "Nothing is archived")).toBeVisible();
  await phone.tap("See your accounts");
  await expect(home(phone).account("Old bank")).toBeVisible();
});

test("restoring past the free limit opens the Paywall", async ({ phone }) => {
  await user.patch(`/accounts/${account.id}`, { archived: true });
  await user.setPro(false);
  await user.addAccount("EUR");
  await user.addAccount("USD");
  await phone.open(user, "/accounts/archived");
  await phone.tap("Restore Old bank");
  await expect(getPaywall(phone)).toContainText("2 accounts");
  expect(await user.get(`/accounts/${account.id}`)).toMatchObject({ archived: true });
});

test("an account deleted on another device says so", async ({ phone }) => {
  await detail.open(user, account);
  await phone.role("heading", "No transactions yet").waitFor();
  await user.delete(`/accounts/${account.id}`);
  await phone.returnAt(`${TODAY}T13:00:00Z`);
  await expect(phone.role("heading", "This account is gone")).toBeVisible();
  await phone.tap("Back to Home");
  await expect(home(phone).total).toHaveText("0.00 EUR");
});

test("the archived list holds a 40-character name", async ({ phone }) => {
  await user.patch(`/accounts/${account.id}`, { archived: true, name: "W".repeat(40) });
  await phone.open(user, "/accounts/archived");
  await phone.testId("archived-account").waitFor();
  await expectSound(phone, "archived-accounts");
});
