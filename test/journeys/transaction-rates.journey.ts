import { TODAY, YESTERDAY } from "../support/test-server.ts";
import { home } from "./pages/home.ts";
import { getPaywall } from "./pages/paywall.ts";
import { listTransactions, saveForm } from "./pages/transaction-form.ts";
import { expect, test } from "./support/fixtures.ts";
import { expectSound } from "./support/soundness.ts";

let user;
let wallet;
test.beforeEach(async ({ server }) => {
  user = await server.newUser();
  await server.setRates(TODAY, { EUR: "0.92", VND: "25400" });
  wallet = await user.addAccount("USD", "100", { name: "Wallet" });
  await user.addAccount("VND", "0", { name: "Hanoi" });
});

function openForm(phone, type, account = wallet) {
  return phone.open(user, `/transactions/new?accountId=${account.id}&type=${type}`);
}

test("Check 4, cross-currency transfer: 50 USD for 1,250,000 VND leaves net worth unchanged", async ({
  phone,
  server,
}) => {
  await server.setRates(TODAY, { VND: "25000" });
  await openForm(phone, "expense");
  await phone.choose("Transfer");
  await phone.fill("You send", "50");
  await expect(phone.field("Received")).toHaveValue("1,250,000");
  await saveForm(phone);

  await expect(home(phone).account("Wallet")).toContainText("50.00 USD");
  await expect(home(phone).account("Hanoi")).toContainText("1,250,000 VND");
  await expect(home(phone).total).toHaveText("92.00 EUR");
});

test("a transfer shows the user's rate, the market rate and the cost", async ({ phone }) => {
  await openForm(phone, "transfer");
  await phone.fill("Received", "12600000");
  await phone.fill("You send", "500");
  await expect(phone.testId("user-rate")).toHaveText("1 USD = 25,200 VND");
  await expect(phone.testId("market-rate")).toHaveText("1 USD = 25,400 VND");
  await expect(phone.testId("exchange-cost")).toHaveText("This exchange costs you3.62 EUR");
});

test("a past date's rate changes the received amount only on request", async ({
  phone,
  server,
}) => {
  await server.setRates(YESTERDAY, { EUR: "0.92", VND: "25000" });
  await openForm(phone, "transfer");
  await phone.fill("You send", "50");
  await phone.choose("Yesterday");
  await expect(phone.testId("market-rate")).toHaveText("1 USD = 25,000 VND");
  await expect(phone.field("Received")).toHaveValue("1,270,000");

  await phone.tap("Use the market rate of that date");
  await expect(phone.field("Received")).toHaveValue("1,250,000");
});

test("Check 11, custom rate: a transaction with a rate of 25,000 converts at 25,000", async ({
  phone,
}) => {
  await user.patch("/profile", { primaryCurrency: "USD" });
  await phone.open(user, "/transactions/new");
  await phone.fill("You spend", "2500000");
  await expect(phone.testId("converted-value")).toHaveText("98.43 USD");
  await phone.tap("Use my own rate");
  await phone.fill("Your rate for 1 USD", "25,000");
  await expect(phone.testId("converted-value")).toHaveText("100.00 USD");
  await saveForm(phone);

  expect(await listTransactions(user)).toMatchObject([
    { customRate: "25000", customRateBase: "USD", customRateQuote: "VND", converted: "100.00" },
  ]);
});

test("a custom rate opens the Paywall on the free tier", async ({ phone }) => {
  await user.setPro(false);
  await openForm(phone, "income");
  await phone.tap("Use my own rate");
  await expect(getPaywall(phone)).toBeVisible();
});

test("an edit after the plan lapses keeps the stored custom rate", async ({ phone }) => {
  const customRate = { customRate: "1.25", customRateBase: "EUR", customRateQuote: "USD" };
  const expense = await user.add("expense", wallet, "10", TODAY, customRate);
  await user.setPro(false);
  await phone.open(user, `/transactions/${expense.id}`);
  await phone.fill("You spend", "50");
  await saveForm(phone);
  expect(await listTransactions(user)).toMatchObject([{ ...customRate, converted: "40.00" }]);
});

test("the form fits extreme amounts and 40-character names", async ({ phone, server }) => {
  await server.setRates(TODAY, { IRR: "1050000", ETH: "0.0003" });
  const rials = await user.addAccount("IRR", "999999999999999", { name: "W".repeat(40) });
  await user.addAccount("ETH", "0.000000000000000001", {
    name: "A hardware wallet in the desk at my home",
  });
  await openForm(phone, "transfer", rials);
  await phone.fill("You send", "999999999999999");
  await phone.fill("Received", "0.000000000000000001");
  await expectSound(phone, "transfer-form");

  await phone.choose("Expense");
  await phone.tap("Use my own rate");
  await phone.fill("Your rate for 1 EUR", "1200000");
  await expectSound(phone, "expense-form");
});
