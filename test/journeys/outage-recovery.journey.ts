import { scheduleDraft } from "../support/schedule-calls.ts";
import { home } from "./pages/home.ts";
import { saveForm } from "./pages/transaction-form.ts";
import { expect, test } from "./support/fixtures.ts";

const TOMORROW = "2027-01-08";
const RETRY_BANNER_TEXT = "The server is not answering well";

let user;
let account;
test.beforeEach(async ({ server }) => {
  user = await server.newUser();
  account = await user.addAccount("EUR", "200");
});

/** The outage spans midnight. The first save gets a 503, and the second one succeeds. */
async function saveExpenseAcrossOutage(phone, amount) {
  const { page } = phone;
  await Promise.all([
    page.waitForResponse("**/api/catch-up"),
    page.waitForResponse("**/api/rates/latest"),
    phone.open(user),
  ]);
  await expect(home(phone).total).toHaveText("200.00 EUR");

  let isOutage = true;
  await page.route("**/api/**", (route) =>
    isOutage ? route.fulfill({ status: 503 }) : route.continue(),
  );
  await phone.returnAt(`${TOMORROW}T08:00:00Z`);
  await expect(phone.text(RETRY_BANNER_TEXT)).toBeVisible();
  await phone.tap("Add transaction");
  await phone.fill("You spend", amount);
  await phone.tap("Save expense");
  await expect(phone.text("The server had a problem. Try again.")).toBeVisible();

  isOutage = false;
  await saveForm(phone);
}

test("the first save after an outage removes the retry banner", async ({ phone }) => {
  await saveExpenseAcrossOutage(phone, "5");
  await expect(home(phone).total).toHaveText("195.00 EUR");
  await expect(phone.text(RETRY_BANNER_TEXT)).toBeHidden();
});

test("the first save after an outage posts a payment that fell due in it", async ({ phone }) => {
  await user.post("/schedules", scheduleDraft(account, TOMORROW, { template: { amount: "30" } }));
  await saveExpenseAcrossOutage(phone, "5");
  await expect(home(phone).total).toHaveText("165.00 EUR");
});
