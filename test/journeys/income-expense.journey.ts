import { TODAY } from "../support/test-server.ts";
import { expect, test } from "./support/fixtures.ts";
import { expectSound } from "./support/soundness.ts";

const REPORT_PATH = "/charts/income-expense";

let user;
let euroAccount;
test.beforeEach(async ({ server }) => {
  user = await server.newUser();
  euroAccount = await user.addAccount("EUR");
});

test("the totals convert each transaction at its own date's rate, and name unpriced currencies", async ({
  phone,
  server,
}) => {
  await server.setRates("2026-03-01", { EUR: "0.80" });
  await server.setRates(TODAY, { EUR: "0.95" });
  await user.add("expense", await user.addAccount("USD"), "100", "2026-03-15");
  await user.add("expense", await user.addAccount("VND"), "5000000", TODAY);
  await user.add("income", euroAccount, "30", TODAY);
  await phone.open(user, REPORT_PATH);

  await expect(phone.testId("hero-figure")).toHaveText("−50.00 EUR");
  await expect(phone.testId("period-totals")).toContainText(
    "Income30.00 EURExpense80.00 EURNet loss−50.00 EUR",
  );
  await expect(phone.text("Left out: transactions in VND")).toBeVisible();
});

test("a tap or an arrow key selects a period and shows its exact amounts", async ({ phone }) => {
  await user.add("income", euroAccount, "1200.50", "2025-06-01");
  await user.add("expense", euroAccount, "200.25", "2025-07-01");
  await user.add("expense", euroAccount, "40", "2026-02-01");
  await phone.open(user, REPORT_PATH);
  await phone.choose("All");
  await phone.choose("Year");
  await expect(phone.testId("date-tick")).toHaveText(["2025", "2026", "2027"]);

  await phone.role("slider").tap({ position: { x: 40, y: 100 } });
  await expect(phone.testId("period-totals")).toHaveText(
    "1 Jun 2025 – 31 Dec 2025Income1,200.50 EURExpense200.25 EURNet profit+1,000.25 EUR",
  );
  await phone.role("slider").press("ArrowRight");
  await expect(phone.role("slider")).toHaveAttribute(
    "aria-valuetext",
    "2026, Income 0.00 EUR, Expense 40.00 EUR",
  );
});

test("a month that the range cuts is named by its dates", async ({ phone }) => {
  await user.add("expense", euroAccount, "900", "2026-01-01");
  await user.add("expense", euroAccount, "40", "2026-01-20");
  await phone.open(user, REPORT_PATH);
  await phone.role("slider").press("Home");
  await expect(phone.testId("chart-tooltip")).toHaveText(
    "8 Jan 2026 – 31 Jan 20260.00 EUR40.00 EUR",
  );
});

test("a preset range moves with today", async ({ phone }) => {
  await user.add("income", euroAccount, "30", "2026-01-08");
  await user.add("income", euroAccount, "5", "2027-01-08");
  await phone.open(user, REPORT_PATH);
  await expect(phone.testId("hero-figure")).toHaveText("+30.00 EUR");
  await phone.returnAt("2027-01-08T09:00:00Z");
  await expect(phone.testId("hero-figure")).toHaveText("+5.00 EUR");
});

test("offline, a visited report shows as stale after a restart on a later day", async ({
  phone,
}) => {
  await user.add("income", euroAccount, "30", TODAY);
  await phone.open(user, REPORT_PATH);
  await phone.role("slider").waitFor();
  await phone.setOffline(true);
  await phone.returnAt("2027-01-09T09:00:00Z");
  await phone.restart({ whenCached: "/reports/income-expense" });
  await phone.goTo("Charts");
  await phone.goTo("Income vs expense");

  await expect(phone.testId("hero-figure")).toHaveText("+30.00 EUR");
  await expect(phone.text("Stale · offline")).toBeVisible();
});

test("the grouping can be changed back after a grouping fails to load", async ({ phone }) => {
  await user.add("income", euroAccount, "30", TODAY);
  await phone.open(user, REPORT_PATH);
  await phone.role("slider").waitFor();
  await phone.setOffline(true);
  await phone.choose("Year");
  await expect(phone.text("No total to show")).toBeVisible();

  await phone.choose("Month");
  await expect(phone.testId("hero-figure")).toHaveText("+30.00 EUR");
});

test("a year by day pages back from the latest periods", async ({ phone }) => {
  await user.add("expense", euroAccount, "75", "2026-11-15");
  await phone.open(user, REPORT_PATH);
  await phone.choose("Day");
  await phone.tap("Earlier periods");
  await expect(phone.role("slider", /Highest 75\.00 EUR on 15 Nov 2026/)).toBeVisible();
});

test("a category opens into its subcategories, then the transactions in each amount", async ({
  phone,
}) => {
  const work = await user.addCategory("Work");
  const software = await user.addCategory("Software", work);
  const addExpense = (note, amount, date, category) =>
    user.add("expense", euroAccount, amount, date, { note, categoryId: category.id });
  await addExpense("Desk rent", "180", "2026-12-01", work);
  await addExpense("Design tools", "24", TODAY, software);
  await addExpense("Before the range", "1", "2026-01-07", software);
  await addExpense("After today", "2", "2027-01-08", software);
  await phone.open(user, REPORT_PATH);

  await phone.tap(/^Work/);
  await expect(phone.testId("hero-figure")).toHaveText("204.00 EUR");
  await expect(phone.testId("category-share")).toContainText([
    "Software11.8%24.00",
    "Not in a subcategory88.2%180.00",
  ]);
  await expect(phone.testId("transaction")).toHaveText([/Design tools/, /Desk rent/]);

  await phone.tap(/^Software/);
  await expect(phone.testId("hero-figure")).toHaveText("24.00 EUR");
  await expect(phone.testId("transaction")).toHaveText([/Design tools/]);
});

test("uncategorized expenses exclude income, transfers and adjustments", async ({ phone }) => {
  const { id: toAccountId } = await user.addAccount("EUR");
  await user.add("expense", euroAccount, "12", TODAY, { note: "Market stall" });
  await user.add("income", euroAccount, "500", TODAY);
  await user.add("transfer", euroAccount, "90", TODAY, { toAccountId, toAmount: "90" });
  await user.post(`/accounts/${euroAccount.id}/balance`, { balance: "1" });
  await phone.open(user, REPORT_PATH);
  await phone.tap(/^Uncategorized.*12\.00/);
  await expect(phone.testId("transaction")).toHaveText([/Market stall/]);
});

test("an empty range offers to show all time", async ({ phone }) => {
  await user.add("income", euroAccount, "30", "2024-05-01");
  await phone.open(user, REPORT_PATH);
  await phone.tap("Show all time");
  await expect(phone.testId("hero-figure")).toHaveText("+30.00 EUR");
});

test("hidden amounts appear in no text or accessibility label", async ({ phone }) => {
  await user.add("expense", euroAccount, "12.34", TODAY);
  await phone.open(user);
  await phone.tap("Hide amounts");
  await phone.goTo("Charts");
  await phone.goTo("Income vs expense");
  await expect(phone.testId("period-totals")).toContainText("Net profit or loss•••• EUR");
  expect(await phone.page.locator("body").ariaSnapshot()).not.toContain("12.34");
});

test("a starter category's name fits on one line of a 320-point screen", async ({ phone }) => {
  const { items: categories } = await user.get("/categories");
  const { id: categoryId } = categories.find(({ name }) => name === "Subscriptions");
  await user.add("expense", euroAccount, "596.16", TODAY, { categoryId });
  await phone.page.setViewportSize({ width: 320, height: 844 });
  await phone.open(user, REPORT_PATH);

  const lineCount = await phone.text("Subscriptions").evaluate((element) => {
    const range = new Range();
    range.selectNodeContents(element);
    return range.getClientRects().length;
  });
  expect(lineCount).toBe(1);
});

test("the layout holds a long category name and extreme amounts", async ({ phone }) => {
  const { id: categoryId } = await user.addCategory("W".repeat(40));
  await user.add("expense", euroAccount, "999999999999999", TODAY, { categoryId });
  await user.add("income", euroAccount, "0.01", "2026-06-01");
  await phone.open(user, REPORT_PATH);
  await expect(phone.testId("chart-bars")).toBeVisible();
  await expectSound(phone, "income-expense");
});
