import { TODAY } from "../support/test-server.ts";
import { getPaywall } from "./pages/paywall.ts";
import { expect, test } from "./support/fixtures.ts";
import { expectSound } from "./support/soundness.ts";

const CHARTS_PATH = "/charts/custom";

let user;
let wallet;
test.beforeEach(async ({ server }) => {
  user = await server.newUser();
  wallet = await user.addAccount("EUR", "0", { name: "Wallet" });
});

function addChart(fields) {
  const defaults = { name: "Spending", type: "bar", range: "1y", grouping: "month" };
  return user.post("/charts", { ...defaults, ...fields });
}

test("Check 12, Charts: a third chart on the free tier opens the Paywall", async ({ phone }) => {
  await user.setPro(false);
  await phone.open(user, CHARTS_PATH);
  for (const [buttonName, chartName] of [
    ["Create your first chart", "First"],
    ["New chart", "Second"],
  ]) {
    await phone.tap(buttonName);
    await phone.fill("Name", chartName);
    await phone.tap("Save chart");
    await expect(phone.role("group", chartName)).toBeVisible();
  }
  await phone.tap("New chart");

  await expect(getPaywall(phone)).toContainText("The free plan holds 2 custom charts.");
});

test("a new chart plots only its selected accounts and categories", async ({ phone }) => {
  const food = await user.addCategory("Food");
  const { id: categoryId } = await user.addCategory("Ramen", food);
  await user.add("expense", wallet, "12.50", TODAY, { categoryId });
  await user.add("expense", wallet, "100", TODAY);
  await user.add("expense", await user.addAccount("EUR"), "1000", TODAY, { categoryId });
  await phone.open(user, CHARTS_PATH);
  await phone.tap("Create your first chart");
  await phone.fill("Name", "Cash meals");
  await phone.tap("Accounts: All accounts");
  await phone.role("checkbox", /^Wallet/).click();
  await phone.tap("Done");
  await phone.tap("Categories: All categories");
  await phone.role("checkbox", /^Food/).click();
  await phone.tap("Done");
  await phone.choose("Line");
  await phone.choose("7D");
  await phone.tap("Save chart");

  await expect(phone.text("Last 7 days · Wallet · Food")).toBeVisible();
  await expect(phone.testId("chart-line")).toBeVisible();
  await expect(phone.testId("period-totals")).toContainText("Expense12.50 EUR");
});

test("a pie shows its five largest slices and Other", async ({ phone }) => {
  for (const amount of ["40", "25", "15", "10", "5", "3", "2"]) {
    const { id: categoryId } = await user.addCategory(`Category ${amount}`);
    await user.add("expense", wallet, amount, TODAY, { categoryId });
  }
  await addChart({ type: "pie" });
  await phone.open(user, CHARTS_PATH);

  await expect(phone.testId("pie-legend-row")).toHaveCount(6);
  await phone.role("slider").press("End");
  await expect(phone.role("slider")).toHaveAttribute("aria-valuetext", "Other, 5.00 EUR, 5.0%");
});

test("a preset range moves with today", async ({ phone }) => {
  await user.add("expense", wallet, "10", "2027-01-01");
  await user.add("expense", wallet, "5", TODAY);
  await addChart({ range: "7d", grouping: "day" });
  await phone.open(user, CHARTS_PATH);
  await expect(phone.testId("period-totals")).toHaveText("1 Jan 2027 – 7 Jan 2027Expense15.00 EUR");

  await phone.returnAt("2027-01-08T08:00:00Z");
  await expect(phone.testId("period-totals")).toHaveText("2 Jan 2027 – 8 Jan 2027Expense5.00 EUR");
});

test("a chart of only unpriced transactions does not claim that nothing matches", async ({
  phone,
}) => {
  await user.add("expense", await user.addAccount("TON"), "5", TODAY);
  await addChart();
  await phone.open(user, CHARTS_PATH);
  await expect(phone.text("Left out: transactions in TON")).toBeVisible();
  await expect(phone.text("No income or expense matches")).toBeHidden();
});

test("a deleted chart leaves the list", async ({ phone }) => {
  await addChart({ name: "Trips" });
  await phone.open(user, CHARTS_PATH);
  await phone.tap("Edit Trips");
  await phone.tap("Delete chart");
  await phone.tap("Delete");
  await expect(phone.button("Create your first chart")).toBeVisible();
});

test("hidden amounts appear in no chart's text, axis or accessibility label", async ({ phone }) => {
  await user.add("expense", wallet, "7654.32", TODAY);
  await addChart({ type: "bar" });
  await addChart({ type: "pie" });
  await phone.open(user);
  await phone.tap("Hide amounts");
  await phone.goTo("Charts");
  await phone.goTo("My charts");

  await expect(phone.testId("chart-pie")).toBeVisible();
  await expect(phone.testId("chart-bars")).toBeVisible();
  await expect(phone.testId("value-tick")).toHaveCount(0);
  expect(await phone.page.content()).not.toMatch(/7,?654\.32/);
});

test("the layout holds long names and extreme amounts", async ({ phone }) => {
  const longName = "W".repeat(40);
  const { id: categoryId } = await user.addCategory(longName);
  await user.add("expense", wallet, "999999999999999", TODAY, { categoryId });
  await addChart({ name: longName, type: "pie", categoryIds: [categoryId] });
  await phone.open(user, CHARTS_PATH);
  await expect(phone.testId("chart-pie")).toBeVisible();
  await expectSound(phone, "custom-charts");
  await phone.tap(`Edit ${longName}`);
  await expectSound(phone, "chart-editor");
});
