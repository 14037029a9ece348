import { scheduleDraft } from "../support/schedule-calls.ts";
import { TODAY } from "../support/test-server.ts";
import { findWrappedNumbers } from "./pages/figures.ts";
import { addTransfer } from "./pages/transaction-list.ts";
import { expect, test } from "./support/fixtures.ts";
import { applyLargestTextSize } from "./support/soundness.ts";

const AMOUNT = "999999999999999";
const FORMATTED_AMOUNT = "999,999,999,999,999.00";

test.use({ viewport: { width: 320, height: 932 } });

let user;
let account;
test.beforeEach(async ({ server }) => {
  user = await server.newUser({ primaryCurrency: "IRR" });
  account = await user.addAccount("IRR");
  await user.add("income", account, AMOUNT, TODAY);
});

async function expectUnbrokenAmounts(phone, locator) {
  await expect(locator).toContainText(FORMATTED_AMOUNT);
  await applyLargestTextSize(phone);
  expect(await findWrappedNumbers(locator)).toEqual([]);
}

test.describe("at the largest text size, a 15-digit amount stays on one line", () => {
  test("in an account row", async ({ phone }) => {
    await phone.open(user);
    await expectUnbrokenAmounts(phone, phone.testId("account"));
  });

  test("in the selected row of the account picker", async ({ phone }) => {
    await phone.open(user, "/transactions/new");
    await phone.tap(/^From account:/);
    await expectUnbrokenAmounts(phone, phone.role("radio", /^IRR account/));
  });

  test("in the subtitle of a transfer", async ({ phone }) => {
    const source = await user.addAccount("USD");
    await addTransfer(user, source, account, "1", { toAmount: AMOUNT });
    await phone.open(user, `/accounts/${source.id}`);
    await expectUnbrokenAmounts(phone, phone.testId("transaction"));
  });

  test("in a category row of the report", async ({ phone }) => {
    await phone.open(user, "/charts/income-expense");
    await expectUnbrokenAmounts(phone, phone.testId("category-share"));
  });

  test("in a schedule row", async ({ phone }) => {
    const template = { amount: AMOUNT };
    await user.post("/schedules", scheduleDraft(account, "2027-02-01", { template }));
    await phone.open(user, "/planning");
    await expectUnbrokenAmounts(phone, phone.testId("schedule"));
  });

  test("in a goal card", async ({ phone }) => {
    await user.post("/goals", { accountId: account.id, target: AMOUNT });
    await phone.open(user, "/planning/goals");
    await expectUnbrokenAmounts(phone, phone.testId("goal"));
  });
});
