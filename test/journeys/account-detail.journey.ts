import { scheduleDraft } from "../support/schedule-calls.ts";
import { TODAY, YESTERDAY } from "../support/test-server.ts";
import { getAccountDetail } from "./pages/account-detail.ts";
import { findWrappedNumbers } from "./pages/figures.ts";
import { home } from "./pages/home.ts";
import { addTransfer } from "./pages/transaction-list.ts";
import { expect, test } from "./support/fixtures.ts";
import { expectSound } from "./support/soundness.ts";

let user;
let account;
let detail;
test.beforeEach(async ({ server, phone }) => {
  user = await server.newUser();
  await server.setRates("2026-03-01", { EUR: "0.80" });
  await server.setRates(TODAY, { EUR: "0.92", VND: "25400" });
  account = await user.addAccount("USD", "1000", { name: "Client income" });
  detail = getAccountDetail(phone);
});

test("the header shows the balance, its value and the rate used", async ({ phone }) => {
  await phone.open(user);
  await home(phone).account("Client income").click();
  await expect(detail.balance).toHaveText("1,000.00 USD");
  await expect(detail.convertedValue).toHaveText("920.00 EURat 1 USD = 0.9200 EUR");
});

test("a currency with no rate gets no value, in the header or in a row", async ({ phone }) => {
  const unpriced = await user.addAccount("THB", "500");
  await user.add("expense", unpriced, "40", TODAY);
  await detail.open(user, unpriced);
  await expect(phone.text("No rate from THB to EUR, so this is not in your total.")).toBeVisible();
  await expect(detail.rows).toHaveText(["Expense−40.00No rate"]);
});

test("a crypto balance shows all 18 decimals", async () => {
  const wallet = await user.addAccount("ETH", "1.123456789012345678");
  await user.add("expense", wallet, "0.000000000000000001", TODAY);
  await detail.open(user, wallet);
  await expect(detail.balance).toHaveText("1.123456789012345677 ETH");
});

test("rows are grouped by day, newest first, with upcoming ones apart", async ({ phone }) => {
  for (const date of ["2026-03-02", "2027-01-02", YESTERDAY, TODAY, "2027-02-01"])
    await user.add("expense", account, "10", date);
  await detail.open(user, account);
  await expect(phone.role("heading")).toHaveText([
    "Client income",
    "Upcoming",
    "Today",
    "Yesterday",
    "Sat 2 Jan",
    "Mon 2 Mar 2026",
  ]);
  await expect(detail.balance).toHaveText("960.00 USD");
});

test("a past row keeps the value of its own date", async () => {
  const category = await user.addCategory("Tools", await user.addCategory("Studio"));
  await user.add("expense", account, "100", "2026-03-02", {
    note: "Fonts",
    categoryId: category.id,
  });
  await detail.open(user, account);
  await expect(detail.rows).toContainText(["FontsStudio › Tools−100.0080.00 EUR"]);
});

test("a transfer shows each account its own side", async () => {
  const wallet = await user.addAccount("VND", "0", { name: "Hanoi wallet" });
  await addTransfer(user, account, wallet, "500", { toAmount: "12600000" });
  await detail.open(user, account);
  await expect(detail.rows).toHaveText(["To Hanoi wallet12,600,000 VND received−500.00460.00 EUR"]);
  await detail.open(user, wallet);
  await expect(detail.rows).toHaveText(["From Client income500.00 USD sent+12,600,000"]);
});

test("a row names its schedule origin and its custom rate", async () => {
  const template = {
    note: "Rent",
    customRate: "0.5",
    customRateBase: "USD",
    customRateQuote: "EUR",
  };
  await user.post("/schedules", scheduleDraft(account, TODAY, { template }));
  await detail.open(user, account);
  await expect(detail.getRow("Rent")).toContainText(
    "Scheduled Your rate: 1 USD = 0.5000 EUR−10.005.00 EUR",
  );
});

test("Add saves a transaction on this account", async ({ phone }) => {
  await user.addAccount("EUR", "0", { name: "Alphabetically first" });
  await detail.open(user, account);
  await phone.tap("Add a transaction");
  await phone.fill("You spend", "25");
  await phone.tap("Save expense");
  await expect(detail.rows).toHaveText(["Expense−25.0023.00 EUR"]);
  await expect(detail.balance).toHaveText("975.00 USD");
});

test("Transfer opens a transfer from this account", async ({ phone }) => {
  await user.addAccount("EUR", "0", { name: "Alphabetically first" });
  await detail.open(user, account);
  await phone.tap("Transfer");
  await expect(phone.button(/^From account: Client income/)).toBeVisible();
});

test("a row opens its transaction, and shows the edit on return", async ({ phone }) => {
  await user.add("expense", account, "10", TODAY);
  await detail.open(user, account);
  await detail.rows.click();
  await phone.fill("Note", "Espresso");
  await phone.tap("Save expense");
  await expect(detail.getRow("Espresso")).toBeInViewport();
});

test("editing the name updates the header", async ({ phone }) => {
  await detail.open(user, account);
  await phone.tap("Edit account");
  await phone.fill("Name", "Invoices");
  await phone.tap("Save account");
  await expect(phone.role("heading", "Invoices")).toBeVisible();
});

test("a rename keeps an opening balance that another device changed", async ({ phone }) => {
  await detail.open(user, account);
  await phone.tap("Edit account");
  await user.patch(`/accounts/${account.id}`, { openingBalance: "1500" });
  await phone.fill("Name", "Invoices");
  await phone.tap("Save account");
  await expect(detail.balance).toHaveText("1,500.00 USD");
});

test("offline, a balance in the primary currency is marked as stale", async ({ phone }) => {
  await detail.open(user, await user.addAccount("EUR", "100"));
  await phone.testId("opening-balance").waitFor();
  await phone.setOffline(true);
  await expect(phone.text("Stale · offline")).toBeVisible();
});

test("a 26-digit amount stays on one line at 320 px", async ({ phone }) => {
  const wallet = await user.addAccount("ETH");
  await user.add("income", wallet, "50000000.123456789012345678", TODAY);
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await detail.open(user, wallet);
  expect(await findWrappedNumbers(detail.rows)).toEqual([]);
});

test("an account with a transaction refuses a currency change, with the reason", async ({
  phone,
}) => {
  await user.add("expense", account, "10", TODAY);
  await detail.open(user, account);
  await phone.tap("Edit account");
  await phone.tap(/^Currency \(fixed\)/);
  await expect(phone.role("status")).toContainText("since this account has a transaction");
});

test("hidden amounts stay hidden in Account Detail, Search and Goals, and in their labels", async ({
  phone,
}) => {
  const wallet = await user.addAccount("VND", "0", { name: "Hanoi wallet" });
  await addTransfer(user, account, wallet, "500", { toAmount: "12600000" });
  await user.post("/goals", { accountId: account.id, target: "2000", deadline: "2027-07-07" });
  async function expectNoAmounts() {
    const snapshot = await phone.page.locator("body").ariaSnapshot();
    expect(snapshot).toContain("••••");
    expect(snapshot).not.toMatch(/\d\.\d\d\b|\d,\d{3}/);
  }

  await phone.open(user);
  await phone.tap("Hide amounts");
  await home(phone).account("Client income").click();
  await detail.rows.waitFor();
  await phone.testId("goal").waitFor();
  await expectNoAmounts();
  await phone.tap("Set balance");
  await phone.fill("New balance", "7");
  await expectNoAmounts();
  await phone.open(user, "/search");
  await detail.rows.waitFor();
  await expectNoAmounts();
  await phone.open(user, "/planning/goals");
  await phone.testId("goal").waitFor();
  await expectNoAmounts();
});

test("the layout holds a 40-character name, 15 whole digits and 18 decimals", async ({ phone }) => {
  const rial = await user.addAccount("IRR", "0", { name: "W".repeat(40) });
  const ether = await user.addAccount("ETH", "1", { name: "M".repeat(40) });
  await addTransfer(user, ether, rial, "0.000000000000000001", { toAmount: "999999999999999" });
  await user.post("/goals", { accountId: rial.id, target: "1999999999999999", deadline: TODAY });
  await detail.open(user, rial);
  await expect(detail.balance).toHaveText("999,999,999,999,999.00 IRR");
  await expectSound(phone, "account-detail");
  await detail.open(user, ether);
  await phone.tap("Set balance");
  await phone.fill("New balance", "0.000000000000000001");
  await expectSound(phone, "set-balance");
});
