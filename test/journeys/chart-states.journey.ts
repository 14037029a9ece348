import { saveAccount } from "./pages/account-editor.ts";
import { locateChart, openChart, selectCustomRange } from "./pages/net-worth-chart.ts";
import { expect, test } from "./support/fixtures.ts";
import { expectSound } from "./support/soundness.ts";

let user;
test.beforeEach(async ({ server }) => {
  user = await server.newUser();
});

test("the first account, added from the empty chart, starts a flat line", async ({ phone }) => {
  await phone.open(user, "/charts");
  await phone.tap("Add your first account");
  await saveAccount(phone, { name: "Cash", currency: "EUR", balance: "5000" });

  await expect(locateChart(phone).change).toHaveText("0.00since 6 Jan 2027");
  await expect(phone.text("Your history starts on 6 Jan 2027")).toBeVisible();
});

test("a range before the first account says so and offers all time", async ({ phone }) => {
  await user.addAccount("EUR", "100", { openingDate: "2026-06-01" });
  const chart = await openChart(phone, user);
  await selectCustomRange(phone, "2026-01-10", "2026-01-20");
  await expect(phone.role("heading", "Before your first account")).toBeVisible();

  await phone.tap("Show all time");
  await expect(chart.total).toHaveText("100.00 EUR");
});

test("a history of one point is drawn as a dot", async ({ phone }) => {
  await user.addAccount("EUR", "100", { openingDate: "2026-01-21" });
  const chart = await openChart(phone, user);
  await selectCustomRange(phone, "2026-01-10", "2026-01-20");
  await expect(chart.dateTicks).toHaveText(["20 Jan"]);
  await expect(chart.lines.locator("circle")).toBeVisible();
});

for (const grouping of ["Day", "Month"]) {
  test(`by ${grouping}, days without a rate are shaded and name the currency`, async ({
    phone,
    server,
  }) => {
    await server.setRates("2026-10-20", { EUR: "0.90", VND: "25000" });
    await user.addAccount("EUR", "100", { openingDate: "2026-10-11" });
    await user.addAccount("VND", "5000000", { openingDate: "2026-10-11" });
    const chart = await openChart(phone, user);
    await phone.choose(grouping);
    await expect(chart.plot).toHaveAttribute("aria-valuemax", grouping === "Day" ? "89" : "4");
    await chart.plot.press("Home");

    await expect(phone.testId("caution-band")).toHaveCount(1);
    await expect(phone.text("VND had no rate to EUR on the shaded days")).toBeVisible();
    await expect(chart.tooltip).toHaveText("10 Oct 2026100.00 EURLeaves out VND");
  });
}

test("by month, days without a rate between two points are shaded", async ({ phone }) => {
  await user.addAccount("EUR", "100", { openingDate: "2026-10-11" });
  const account = await user.addAccount("TON", "0", { openingDate: "2026-10-11" });
  await user.add("income", account, "5", "2026-11-10");
  await user.add("expense", account, "5", "2026-11-20");
  const chart = await openChart(phone, user);
  await phone.choose("Month");
  await expect(chart.plot).toHaveAttribute("aria-valuemax", "4");

  await expect(phone.testId("caution-band")).toHaveCount(1);
  await expect(phone.text("TON had no rate to EUR on the shaded days")).toBeVisible();
});

test("the notice names a primary currency that has no rate", async ({ phone }) => {
  await user.addAccount("USD", "100", { openingDate: "2026-10-11" });
  await user.patch("/profile", { primaryCurrency: "ISK" });
  await openChart(phone, user);

  await expect(phone.text("USD had no rate to ISK on the shaded days")).toBeVisible();
});

test("a total in BTC keeps its decimals on the axis", async ({ phone }) => {
  await user.patch("/profile", { primaryCurrency: "BTC" });
  const account = await user.addAccount("BTC", "0.1284", { openingDate: "2026-10-11" });
  await user.add("income", account, "0.00012345", "2026-12-01");
  const chart = await openChart(phone, user);
  await expect(chart.valueTicks).toHaveText(["0.12840", "0.12845", "0.12850", "0.12855"]);
});

test("the layout holds extreme VND totals on both sides of zero", async ({ phone, server }) => {
  await user.patch("/profile", { primaryCurrency: "VND" });
  await server.setRates("2026-03-01", { VND: "25000" });
  await server.setRates("2026-09-01", { VND: "29400" });
  const card = await user.addAccount("USD", "-99999999999", {
    kind: "card",
    openingDate: "2026-02-01",
  });
  await user.add("income", card, "345678901234.56", "2026-07-01");
  const chart = await openChart(phone, user);
  await phone.role("switch", "Without exchange-rate moves").click();

  await expect(chart.total).toHaveText("7,222,959,696,325,464 VND");
  await expectSound(phone, "net-worth-chart");
});

test("the custom range sheet's layout holds", async ({ phone }) => {
  await user.addAccount("EUR", "100");
  await openChart(phone, user);
  await phone.choose("Custom");
  await expectSound(phone, "custom-range");
});
