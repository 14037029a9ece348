import { saveAccount } from "./pages/account-editor.ts";
import { home } from "./pages/home.ts";
import { getPaywall, WITH_PURCHASES } from "./pages/paywall.ts";
import { setStandInValue } from "./pages/stand-ins.ts";
import { expect, test } from "./support/fixtures.ts";
import { expectSound } from "./support/soundness.ts";

test.use(WITH_PURCHASES);

let user;
test.beforeEach(async ({ server }) => {
  user = await server.newUser({ isPro: false });
  await user.addAccount("EUR", "100");
});

test.describe("at the account limit", () => {
  test.beforeEach(async ({ phone }) => {
    await user.addAccount("EUR", "50");
    await phone.open(user);
    await phone.tap("Add account");
    await phone.button("Subscribe").waitFor();
  });

  test("Check 3, account limit: adding a third account opens the Paywall", async ({ phone }) => {
    await expect(getPaywall(phone)).toContainText("The free plan holds 2 accounts.");
    await expect(phone.role("radio")).toHaveText([/Monthly\$3\.99/, /Yearly\$29\.99/]);
    await expectSound(phone, "paywall");
  });

  test("a purchase activates the selected plan and opens the form", async ({ phone }) => {
    await phone.choose(/^Yearly/);
    await phone.tap("Subscribe");

    await expect(phone.sheet("New account")).toBeVisible();
    expect((await user.get("/profile")).proUntil).toMatch(/^2028-01-07/);
  });

  for (const [mode, expectedMessage] of [
    ["cancel", "Purchase cancelled. You were not charged."],
    ["fail", "The store could not complete this. Try again."],
  ]) {
    test(`a purchase set to ${mode} is reported and keeps the free plan`, async ({ phone }) => {
      await setStandInValue(phone, "billing.mode", mode);
      await phone.tap("Subscribe");

      await expect(getPaywall(phone)).toContainText(expectedMessage);
      expect((await user.get("/profile")).isPro).toBe(false);
    });
  }

  test("Restore activates a purchase from another device", async ({ phone }) => {
    const receipt = { localPurchaseId: "1", planId: "yearly", expiresAt: "2027-06-01T00:00:00Z" };
    await setStandInValue(phone, "billing.account-receipt", JSON.stringify(receipt));
    await phone.tap("Restore purchase");

    await expect(phone.sheet("New account")).toBeVisible();
  });

  test("Restore reports that there is nothing to restore", async ({ phone }) => {
    await phone.tap("Restore purchase");

    await expect(getPaywall(phone)).toContainText("no purchase to restore");
  });

  test("an undelivered receipt can be sent again from the Paywall", async ({ phone }) => {
    await purchaseWithoutServer(phone);
    await phone.tap("Activate Pro");

    await expect(phone.sheet("New account")).toBeVisible();
  });

  test("an undelivered receipt is sent at the next launch", async ({ phone }) => {
    await purchaseWithoutServer(phone);
    await phone.restart();
    await phone.goTo("Settings");

    await expect(phone.testId("plan-status")).toContainText("paid until 7 Feb 2027");
  });

  test("after a lapse, three accounts stay and a fourth is blocked", async ({ phone }) => {
    await phone.tap("Subscribe");
    await saveAccount(phone, { name: "Cash", currency: "EUR", balance: "20" });
    await expect(home(phone).total).toHaveText("170.00 EUR");

    await phone.returnAt("2027-02-08T12:00:00Z");
    await phone.goTo("Settings");
    await expect(phone.testId("plan-status")).toContainText("Free plan");
    await phone.goTo("Home");
    await expect(home(phone).accounts).toHaveCount(3);
    await phone.tap("Add account");
    await expect(getPaywall(phone)).toBeVisible();
  });
});

test.describe("when a save returns 402", () => {
  test.beforeEach(async ({ phone }) => {
    await phone.open(user);
    await phone.tap("Add account");
    await user.addAccount("EUR", "50");
    await saveAccount(phone, { name: "Cash", currency: "EUR", balance: "20" });
    await expect(getPaywall(phone)).toContainText("The free plan holds 2 accounts.");
  });

  test("a purchase completes the save", async ({ phone }) => {
    await phone.tap("Subscribe");

    await expect(home(phone).total).toHaveText("170.00 EUR");
  });

  test("closing the Paywall keeps the form's values", async ({ phone }) => {
    await phone.tap("Close");

    await expect(phone.role("alert")).toHaveText("The free plan holds 2 accounts.");
    await expect(phone.field("Name")).toHaveValue("Cash");
  });
});

test("prices that failed to load can be requested again", async ({ phone }) => {
  await phone.open(user, "/settings");
  await setStandInValue(phone, "billing.mode", "no-plans");
  await phone.tap("Go Pro");
  await expect(phone.role("alert")).toContainText("The store did not send its prices.");

  await setStandInValue(phone, "billing.mode", "");
  await phone.tap("Try again");
  await expect(phone.button("Subscribe")).toBeVisible();
});

async function purchaseWithoutServer(phone) {
  await phone.page.route("**/api/billing/entitlement", (route) => route.abort(), { times: 1 });
  await phone.tap("Subscribe");
  await expect(phone.role("alert")).toContainText("Your purchase is safe");
}
