import { scheduleDraft } from "../support/schedule-calls.ts";
import { saveForm } from "./pages/transaction-form.ts";
import { expect, test } from "./support/fixtures.ts";
import { expectSound } from "./support/soundness.ts";

const PATH = "/planning/subscriptions";

let user;
let account;
test.beforeEach(async ({ server }) => {
  user = await server.newUser();
  account = await user.addAccount("EUR", "1000");
});

async function addMonthlyCharges(overrides) {
  for (const date of ["2026-11-03", "2026-12-03", "2027-01-03"]) {
    await user.add("expense", account, "9.99", date, overrides);
  }
}

function addSubscription(fromAccount, template) {
  return user.post(
    "/schedules",
    scheduleDraft(fromAccount, "2027-02-01", { isSubscription: true, template }),
  );
}

test("Check 9, subscription detection: Track turns three monthly charges into a schedule", async ({
  phone,
}) => {
  await addMonthlyCharges({ note: "Music" });
  await phone.open(user, PATH);
  await expect(phone.testId("candidate")).toContainText("−9.99 EUR");
  await phone.tap("Track: Music");

  await expect(phone.testId("schedule")).toContainText("Monthly · Next 3 Feb 2027");
  await expect(phone.testId("candidate")).toBeHidden();
  expect((await user.get("/schedules")).items).toMatchObject([
    { isSubscription: true, template: { amount: "9.99", note: "Music" } },
  ]);
});

test("charges entered after launch are suggested without a restart", async ({ phone }) => {
  await Promise.all([phone.page.waitForResponse("**/api/catch-up"), phone.open(user, "/planning")]);
  await addMonthlyCharges({ note: "Music" });
  await phone.goTo("Subscriptions");
  await expect(phone.button("Track: Music")).toBeVisible();
});

test("Dismiss removes a candidate that was found by its category", async ({ phone }) => {
  const category = await user.addCategory("Climbing gym");
  await addMonthlyCharges({ categoryId: category.id });
  await phone.open(user, PATH);
  await phone.tap("Dismiss: Climbing gym");
  await expect(phone.testId("candidate")).toBeHidden();
  expect((await user.get("/subscription-candidates")).items).toEqual([]);
});

test("a yearly subscription adds a twelfth to the monthly cost", async ({ phone }) => {
  await addSubscription(account, { amount: "10" });
  await phone.open(user, PATH);
  await phone.tap("Add a subscription");
  await phone.fill("You spend", "60");
  await phone.choose("Yearly");
  await saveForm(phone);
  await expect(phone.testId("monthly-cost")).toHaveText("15.00 EUR");
});

test("the screen fits an unpriced extreme amount and a 40-character note", async ({ phone }) => {
  await addMonthlyCharges({ note: "W".repeat(40) });
  await addSubscription(await user.addAccount("ETH"), { amount: "0.000000000000000001" });
  await phone.open(user, PATH);
  await expect(phone.text("Charges in ETH have no rate to EUR")).toBeVisible();
  await expect(phone.testId("candidate")).toBeVisible();
  await expectSound(phone, "subscriptions");
});
