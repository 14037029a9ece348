import { YESTERDAY } from "../support/test-server.ts";
import { getAccountDetail } from "./pages/account-detail.ts";
import { getPaywall } from "./pages/paywall.ts";
import { expect, test } from "./support/fixtures.ts";
import { expectSound } from "./support/soundness.ts";

let user;
let account;
let goalProgress;
test.beforeEach(async ({ server, phone }) => {
  user = await server.newUser();
  account = await user.addAccount("EUR", "600", { name: "Savings" });
  goalProgress = phone.testId("goal");
});

const addGoal = ({ id }, target, deadline) =>
  user.post("/goals", { accountId: id, target, deadline });
const openGoals = (phone) => phone.open(user, "/planning/goals");

test("Check 8, goal: 600 of 1200 with 6 months left is 50% and 100 per month", async ({
  phone,
}) => {
  await openGoals(phone);
  await phone.tap("Set your first goal");
  await phone.fill("Target", "1200");
  await phone.tap("Deadline: None");
  for (let monthCount = 0; monthCount < 6; monthCount++) await phone.tap("Next month");
  await phone.choose("7 July 2027");
  await phone.tap("Save goal");

  await expect(phone.button(/^Savings/)).toContainText("50%100.00 EUR per month until 7 Jul 2027");
  await expect(phone.role("progressbar", "Goal progress")).toHaveAttribute("aria-valuenow", "50");
});

test("the editor shows the monthly need as the target is typed", async ({ phone }) => {
  await addGoal(account, "900", "2027-04-07");
  await openGoals(phone);
  await goalProgress.click();
  await phone.fill("Target", "1600");
  await expect(goalProgress).toContainText("37%333.34 EUR per month");
});

test("a passed deadline and a reached goal each have their own state", async ({ phone }) => {
  await addGoal(account, "1000", YESTERDAY);
  await addGoal(await user.addAccount("EUR", "80"), "50", YESTERDAY);
  await openGoals(phone);
  await expect(goalProgress).toContainText([
    "60%Deadline passed400.00 EUR to go",
    "100%Goal reached",
  ]);
});

test("a goal set from an account's menu shows on Account Detail", async ({ phone }) => {
  await user.addAccount("USD", "0", { name: "Alphabetically first" });
  const detail = getAccountDetail(phone);
  await detail.open(user, account);
  await detail.selectMenuItem("Set a goal");
  await phone.fill("Target", "800");
  await phone.tap("Save goal");
  await expect(goalProgress).toHaveText("Goal · 800.00 EUR75%200.00 EUR to go");
});

test("moving a goal to another currency asks for the target again", async ({ phone }) => {
  await user.addAccount("VND");
  await addGoal(account, "5000");
  await openGoals(phone);
  await goalProgress.click();
  await phone.tap("Account: Savings");
  await phone.choose(/^VND account/);
  await expect(phone.field("Target")).toHaveValue("");
  await expect(phone.text("Enter the target again, in VND.")).toBeVisible();
});

test("a deleted goal leaves the list", async ({ phone }) => {
  await addGoal(account, "1000");
  await openGoals(phone);
  await goalProgress.click();
  await phone.tap("Delete goal");
  await phone.tap("Delete");
  await expect(phone.button("Set your first goal")).toBeVisible();
});

test("a second goal on the free tier opens the Paywall before the form", async ({ phone }) => {
  await user.setPro(false);
  await user.addAccount("USD");
  await addGoal(account, "1000");
  await openGoals(phone);
  await phone.tap("Add goal");
  await expect(getPaywall(phone)).toContainText("1 savings goal");
  await expect(phone.page.getByText("New goal")).toHaveCount(0);
});

test("the layout holds a 40-character name, 15 whole digits and 18 decimals", async ({ phone }) => {
  await addGoal(
    await user.addAccount("IRR", "1", { name: "W".repeat(40) }),
    "999999999999999",
    YESTERDAY,
  );
  await addGoal(await user.addAccount("ETH"), "0.000000000000000001", "2027-07-07");
  await openGoals(phone);
  await expect(goalProgress).toHaveCount(2);
  await expectSound(phone, "goals");
  await goalProgress.first().click();
  await expectSound(phone, "goal-editor");
});
