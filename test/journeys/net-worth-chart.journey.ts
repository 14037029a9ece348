import { TODAY } from "../support/test-server.ts";
import {
  createUserWithHistory,
  dragFinger,
  getPlotPosition,
  openChart,
  selectCustomRange,
} from "./pages/net-worth-chart.ts";
import { expect, test } from "./support/fixtures.ts";

let user;
let account;
let chart;
test.beforeEach(async ({ server, phone }) => {
  ({ user, account } = await createUserWithHistory(server));
  chart = await openChart(phone, user);
});

test("scrubbing a custom range by month reads the month's closing total", async ({ phone }) => {
  await selectCustomRange(phone, "2025-02-01", "2025-05-31");
  await phone.choose("Month");
  await expect(chart.plot).toHaveAttribute("aria-valuemax", "4");

  await dragFinger(phone, await getPlotPosition(phone, 0.1), await getPlotPosition(phone, 0.5));

  await expect(chart.tooltip).toHaveText("31 Mar 20251,490.00 EUR");
  await expect(chart.date).toHaveText("31 Mar 2025");
  await expect(chart.change).toHaveText("+690.00since 31 Jan 2025");
});

test("What moved it adds up to the change, including the range's first day", async ({ phone }) => {
  await selectCustomRange(phone, "2025-03-01", "2025-03-31");
  await expect(chart.movement).toHaveText(["+690.00 EUR", "+80.00", "+110.00", "+500.00"]);
});

test("a custom range can be selected from its last day to its first", async ({ phone }) => {
  await selectCustomRange(phone, "2026-01-20", "2026-01-10");
  await expect(phone.button("10 Jan 2026 – 20 Jan 2026")).toBeVisible();
});

test("a range selects a grouping that fits its length", async ({ phone }) => {
  await phone.choose("All");
  await expect(phone.role("radio", "Month")).toBeChecked();
  await phone.choose("7D");
  await expect(phone.role("radio", "Day")).toBeChecked();
});

test("the range and grouping persist across a restart", async ({ phone }) => {
  await phone.choose("All");
  await phone.choose("Year");
  await phone.page.reload();
  await expect(phone.role("radio", "All")).toBeChecked();
  await expect(phone.role("radio", "Year")).toBeChecked();
});

test("the section tabs navigate away from the chart and back", async ({ phone }) => {
  await phone.goTo("Income vs expense");
  await expect(chart.total).toBeHidden();
  await phone.goTo("Net worth");
  await expect(chart.total).toHaveText("1,545.00 EUR");
});

test("the switch adds a line without the range's exchange-rate moves", async ({ phone }) => {
  await phone.role("switch", "Without exchange-rate moves").click();
  await expect(chart.lines).toHaveCount(2);
  await chart.plot.press("End");
  await expect(chart.tooltip).toHaveText("7 Jan 20271,545.00 EUR1,490.00 EUR");
});

test("a back-dated entry shows on the next read", async ({ phone }) => {
  await user.add("expense", account, "200", "2026-06-01");
  await phone.returnAt(`${TODAY}T12:05:00Z`);
  await expect(chart.movement).toHaveText(["−135.00 EUR", "−180.00", "+45.00", "0.00"]);
});

test("a cached total keeps its currency code until the new primary's total loads", async ({
  phone,
}) => {
  await phone.page.route("**/api/snapshots*", (route) => route.fulfill({ status: 502 }));
  // A request that was already in flight would return the total in the new currency.
  await phone.page.waitForLoadState("networkidle");
  await user.patch("/profile", { primaryCurrency: "USD" });
  await phone.returnAt(`${TODAY}T12:05:00Z`);
  await phone.restart({ whenCached: '"primaryCurrency":"USD"' });
  await phone.goTo("Charts");
  await expect(chart.total).toHaveText("1,545.00 EUR");
  await expect(phone.button("Try again")).toBeVisible();

  await phone.page.unroute("**/api/snapshots*");
  await phone.returnAt(`${TODAY}T12:10:00Z`);
  await expect(chart.total).toHaveText("1,626.32 USD");
});

test("offline, visited ranges still show after a restart on a later day", async ({ phone }) => {
  await phone.choose("All");
  await expect(chart.change).toHaveText("+745.00since 9 Jan 2024");
  await phone.setOffline(true);
  await phone.returnAt("2027-01-09T09:00:00Z");
  await phone.restart({ whenCached: "2024-01-09" });
  await phone.goTo("Charts");

  await expect(chart.change).toHaveText("+745.00since 9 Jan 2024");
  await phone.choose("1Y");
  await expect(chart.change).toHaveText("+55.00since 7 Jan 2026");
  await expect(chart.date).toHaveText("7 Jan 2027");
  await expect(phone.text("Stale · offline")).toBeVisible();
});

test("offline, an uncached range shows an error instead of another range's figures", async ({
  phone,
}) => {
  await phone.setOffline(true);
  await selectCustomRange(phone, "2026-01-10", "2026-01-20");
  await expect(phone.text("You are offline. Connect, then try again.")).toBeVisible();
  await expect(chart.total).toBeHidden();
});

test("hidden amounts appear in no text or accessibility label", async ({ phone }) => {
  await phone.goTo("Home");
  await phone.tap("Hide amounts");
  await phone.goTo("Charts");
  await chart.plot.press("End");

  await expect(chart.tooltip).toHaveText("7 Jan 2027•••• EUR");
  await expect(chart.valueTicks).toHaveCount(0);
  await expect(chart.plot).toHaveAttribute("aria-valuetext", "7 Jan 2027, Net worth •••• EUR");
  expect(await phone.page.locator("body").ariaSnapshot()).not.toMatch(/\d\.\d\d/);
});
