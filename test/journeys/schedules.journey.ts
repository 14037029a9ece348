import { postedDates, scheduleDraft } from "../support/schedule-calls.ts";
import { TODAY, YESTERDAY } from "../support/test-server.ts";
import { home } from "./pages/home.ts";
import { getPaywall } from "./pages/paywall.ts";
import { listTransactions, saveForm } from "./pages/transaction-form.ts";
import { expect, test } from "./support/fixtures.ts";
import { expectSound } from "./support/soundness.ts";

let user;
let account;
test.beforeEach(async ({ server }) => {
  user = await server.newUser();
  await server.setRates(YESTERDAY, { EUR: "0.9" });
  account = await user.addAccount("EUR", "1000", { name: "Current" });
});

async function fillRentSchedule(phone, startDateLabel) {
  await phone.open(user, "/planning");
  await phone.tap("Add a schedule");
  await phone.fill("You spend", "100");
  await phone.fill("Note", "Rent");
  await phone.tap(/^Starts on:/);
  await phone.choose(startDateLabel);
}

async function reopenApp(phone) {
  await Promise.all([phone.page.waitForResponse("**/api/catch-up"), phone.restart()]);
}

test("Check 6, posting: a monthly schedule from yesterday posts once on reopening", async ({
  phone,
}) => {
  await fillRentSchedule(phone, "6 January 2027");
  await saveForm(phone);
  await expect(phone.testId("schedule")).toContainText("Monthly · Due 6 Jan 2027");

  await reopenApp(phone);
  await expect(home(phone).total).toHaveText("900.00 EUR");
  await phone.goTo("Planning");
  await expect(phone.testId("schedule")).toContainText("Monthly · Next 6 Feb 2027");
  expect(await postedDates(user)).toEqual([YESTERDAY]);
});

test("Check 7, pause: a due schedule that is paused posts nothing", async ({ phone }) => {
  await fillRentSchedule(phone, "6 January 2027");
  await saveForm(phone);
  await phone.role("switch", "Active: Rent").click();
  await expect(phone.testId("schedule")).toContainText("Monthly · Paused");

  await reopenApp(phone);
  expect(await postedDates(user)).toEqual([]);
});

test("a resumed schedule continues after today", async ({ phone }) => {
  await user.post("/schedules", scheduleDraft(account, "2026-10-31", { status: "paused" }));
  await phone.open(user, "/planning");
  await phone.role("switch").click();
  await expect(phone.testId("schedule")).toContainText("Next 31 Jan 2027");
});

test("Post now posts as many payments as the editor announced", async ({ phone }) => {
  await fillRentSchedule(phone, "5 January 2027");
  await phone.choose("Daily");
  await expect(phone.text("3 payments up to today will be posted")).toBeVisible();
  await saveForm(phone);
  await phone.tap("Post now");
  await expect(phone.testId("schedule")).toContainText("Daily · Next 8 Jan 2027");
  expect(await postedDates(user)).toEqual(["2027-01-05", YESTERDAY, TODAY]);
});

test("a transfer with no rate waits until its received amount is entered", async ({ phone }) => {
  const destination = await user.addAccount("VND", "0", { name: "Hanoi" });
  const template = { type: "transfer", toAccountId: destination.id };
  await user.post("/schedules", scheduleDraft(account, TODAY, { template }));
  await phone.open(user, "/planning");
  await expect(phone.testId("schedule")).toContainText("no rate for VND on 7 Jan 2027");

  await phone.tap(/^To Hanoi/);
  await phone.fill("Received", "280000");
  await saveForm(phone);
  await phone.tap("Post now");
  await expect(phone.text("1 payment posted")).toBeVisible();
  expect(await listTransactions(user)).toMatchObject([{ amount: "10", toAmount: "280000" }]);
});

test("a server error for template.amount appears beside the amount", async ({ phone }) => {
  await user.patch(`/accounts/${account.id}`, { currency: "KWD" });
  await phone.open(user, "/planning");
  await phone.tap("Add a schedule");
  await phone.fill("You spend", "0.125");
  await phone.page.route("**/api/accounts", (route) => route.abort());
  await user.patch(`/accounts/${account.id}`, { currency: "EUR" });
  await phone.tap("Save schedule");
  await expect(phone.role("alert")).toContainText("2 decimals");
  const errorBounds = await phone.role("alert").boundingBox();
  const nextFieldBounds = await phone.role("radio", "Expense").boundingBox();
  expect(errorBounds.y).toBeLessThan(nextFieldBounds.y);
});

test("a long list renders only the rows near the viewport", async ({ phone }) => {
  const draft = scheduleDraft(account, "2027-02-01");
  await Promise.all(Array.from({ length: 40 }, () => user.post("/schedules", draft)));
  await phone.open(user, "/planning");
  await expect(phone.testId("schedule").first()).toBeVisible();
  expect(await phone.testId("schedule").count()).toBeLessThan(40);
});

test("deleting a schedule keeps its postings", async ({ phone }) => {
  await user.post("/schedules", scheduleDraft(account, YESTERDAY));
  await phone.open(user, "/planning");
  await phone.tap(/Next 6 Feb 2027/);
  await phone.tap("Delete schedule");
  await phone.tap("Delete");
  await expect(phone.role("heading", "Enter it once")).toBeVisible();
  expect(await postedDates(user)).toEqual([YESTERDAY]);
});

test("a fourth active schedule opens the Paywall on the free tier", async ({ phone }) => {
  await user.setPro(false);
  for (const startDate of ["2027-02-01", "2027-02-02", "2027-02-03"]) {
    await user.post("/schedules", scheduleDraft(account, startDate));
  }
  await phone.open(user, "/planning");
  await expect(phone.testId("schedule")).toHaveCount(3);
  await phone.tap("Add a schedule");
  await expect(getPaywall(phone)).toBeVisible();
});

test("the list and the editor fit extreme amounts and 40-character names", async ({ phone }) => {
  const rials = await user.addAccount("IRR", "0", { name: "W".repeat(40) });
  const transfer = { type: "transfer", toAccountId: rials.id };
  await user.post("/schedules", scheduleDraft(account, TODAY, { template: transfer }));
  await user.post(
    "/schedules",
    scheduleDraft(rials, "2027-02-01", { template: { amount: "999999999999999" } }),
  );
  await phone.open(user, "/planning");
  await expect(phone.testId("schedule")).toHaveCount(2);
  await expectSound(phone, "scheduled");

  await phone.tap(/^Expense/);
  await expect(phone.button("Save schedule")).toBeVisible();
  await expectSound(phone, "schedule-editor");
});
