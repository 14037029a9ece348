import { TODAY, YESTERDAY } from "../support/test-server.ts";
import { home } from "./pages/home.ts";
import { expect, test } from "./support/fixtures.ts";
import { expectSound } from "./support/soundness.ts";

let user;
test.beforeEach(async ({ server }) => {
  user = await server.newUser();
  await server.setRates(YESTERDAY, { EUR: "0.90", VND: "25000" });
  await server.setRates(TODAY, { EUR: "0.92", VND: "25400" });
});

test("Check 5, FX split: a rate move alone is all exchange rates", async ({ phone }) => {
  await user.addAccount("USD", "100");
  await phone.open(user);

  await expect(home(phone).total).toHaveText("92.00 EUR");
  await expect(home(phone).delta).toHaveText("+2.00+2.22% since yesterday");
  await expect(home(phone).balancePart).toHaveText("0.00");
  await expect(home(phone).ratesPart).toHaveText("+2.00");
  await expect(phone.text("Rates as of 7 Jan 2027")).toBeVisible();
});

test("Since yesterday tells who moved the total, in rows that add up", async ({ phone }) => {
  const dollars = await user.addAccount("USD", "100", { name: "Client income" });
  const dong = await user.addAccount("VND", "5000000", { name: "Hanoi wallet" });
  await user.add("income", dollars, "50", TODAY);
  await user.add("expense", dong, "450000", TODAY);
  await phone.open(user);
  await home(phone).delta.click();

  await expect(phone.sheet("Since yesterday")).toContainText("+32.80 EUR");
  await expect(
    phone.text("Your balances rose, and rates lifted your total further."),
  ).toBeVisible();
  await expect(phone.role("group", "Balance changes")).toHaveText(
    /\+29\.70.*Client income\+50\.00 USD\+46\.00.*Hanoi wallet−450,000 VND−16\.30/,
  );
  await expect(phone.role("group", "Exchange rates")).toHaveText(
    /\+3\.10.*1 USD: 0\.9000 → 0\.9200 EUR\+2\.00.*1 EUR: 27,778 → 27,609 VND\+1\.10/,
  );
});

test("a shrinking debt is a gain of 25%", async ({ phone }) => {
  await user.add("income", await user.addAccount("EUR", "-400", { kind: "card" }), "100", TODAY);
  await phone.open(user);
  await expect(home(phone).delta).toHaveText("+100.00+25.00% since yesterday");
});

test("a balance with no rate is named and left out, and an old rate is stale", async ({
  phone,
  server,
}) => {
  await server.setRates("2027-01-04", { BTC: "0.00001" });
  await user.addAccount("BTC", "0.001");
  await user.addAccount("TON", "310");
  await phone.open(user);

  await expect(home(phone).total).toHaveText("92.00 EUR");
  await expect(phone.text("TON has no rate, so 310 TON is not in the total.")).toBeVisible();
  await expect(phone.text("Stale · BTC")).toBeVisible();

  await server.setRates(TODAY, { BTC: "0.00002" });
  await phone.tap(/Rates as of/);
  await expect(home(phone).total).toHaveText("46.00 EUR");
  await expect(phone.text("Stale")).toBeHidden();
});

test("the share bar opens holdings by currency, with debts apart", async ({ phone }) => {
  await user.addAccount("EUR", "200");
  await user.addAccount("EUR", "76");
  await user.addAccount("USD", "100");
  await user.addAccount("EUR", "-50", { kind: "card" });
  await phone.open(user);
  await expect(phone.testId("share")).toHaveCount(3);
  await phone.tap("Holdings by currency");

  await expect(phone.role("group", "Assets")).toHaveText(
    /368\.00Euro276\.00 EUR.*75\.0%US Dollar100\.00 USD92\.0025\.0%/,
  );
  await expect(phone.role("group", "Debts")).toContainText("Euro−50.00 EUR");
});

test("hidden amounts stay hidden on Home and its sheets, and in their labels", async ({
  phone,
}) => {
  await user.add("income", await user.addAccount("USD", "5000"), "3000", TODAY);
  await user.addAccount("TON", "4000");
  async function expectNoAmounts(locator) {
    const snapshot = await locator.ariaSnapshot();
    expect(snapshot).toContain("••••");
    // Rates have four decimals, and percentages end in `%`.
    expect(snapshot).not.toMatch(/\d,\d{3}|\d\.\d\d(?![\d%])/);
  }

  await phone.open(user);
  await phone.tap("Hide amounts");
  await expectNoAmounts(phone.page.locator("body"));
  await phone.tap(/^Exchange rates/);
  await expectNoAmounts(phone.sheet("Since yesterday"));
  await phone.tap("Close");
  await phone.tap("Holdings by currency");
  await expectNoAmounts(phone.sheet("Holdings"));
});

test("accounts can be put in another order", async ({ phone }) => {
  for (const name of ["First", "Second", "Third"]) await user.addAccount("EUR", "1", { name });
  await phone.open(user);
  await phone.tap("Reorder accounts");
  await phone.tap("Move Third up");
  await phone.tap("Move First down");
  await phone.tap("Save order");
  await expect(home(phone).accounts).toContainText(["Third", "First", "Second"]);
});

test("a long press moves an account to the top", async ({ phone }) => {
  for (const name of ["First", "Second", "Third"]) await user.addAccount("EUR", "1", { name });
  await phone.open(user);
  await phone.tap("Reorder accounts");
  await phone.button("Move Third up").hover();
  await phone.page.mouse.down();
  await expect(phone.button("Move Third up")).toBeDisabled();
  await phone.page.mouse.up();
  await phone.tap("Save order");
  await expect(home(phone).accounts).toContainText(["Third", "First", "Second"]);
});

test("left open overnight, Home comes back with the new day's rates and delta", async ({
  phone,
  server,
}) => {
  server.setNow(`${YESTERDAY}T20:00:00Z`);
  await user.addAccount("USD", "100");
  await phone.open(user);
  await expect(home(phone).total).toHaveText("90.00 EUR");

  await phone.returnAt(`${TODAY}T07:00:00Z`);
  await expect(home(phone).total).toHaveText("92.00 EUR");
  await expect(home(phone).ratesPart).toHaveText("+2.00");
  expect((await user.get("/profile")).timeZone).toBe("Europe/Lisbon");
  await expect
    .poll(async () => (await server.sql`select date from daily_snapshots`).length)
    .toBe(2);
});

test("Home and its sheets hold 30 accounts, a long name and extreme amounts", async ({
  phone,
  server,
}) => {
  await server.setRates(YESTERDAY, { IRR: "42000", ETH: "0.0003" });
  const rials = await user.addAccount("IRR", "0", { name: "W".repeat(40) });
  await user.add("income", rials, "999999999999999", TODAY);
  await user.addAccount("ETH", "0.000000000000000001", {
    name: "The hardware wallet in the kitchen drawer".slice(0, 40),
  });
  await user.addAccount("USD", "-999999999999", { kind: "card" });
  await user.addAccount("TON", "310");
  for (let count = 4; count < 30; count++) await user.addAccount("EUR", `${count}00`);
  await phone.open(user);

  await expect(home(phone).total).toHaveText("−898,095,195,194.32 EUR");
  await expect(home(phone).accounts.nth(1)).toContainText("0.000000000000000001 ETH");
  await expectSound(phone, "home");
  for (const [opener, name] of [
    [/^Exchange rates/, "delta"],
    ["Holdings by currency", "holdings"],
    ["Reorder accounts", "reorder"],
  ]) {
    await phone.tap(opener);
    await expectSound(phone, name);
    await phone.tap("Close");
  }
});
