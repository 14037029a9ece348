import { TODAY, YESTERDAY } from "../support/test-server.ts";
import { listTransactions, saveForm } from "./pages/transaction-form.ts";
import { expect, test } from "./support/fixtures.ts";

let user;
test.beforeEach(async ({ server }) => {
  user = await server.newUser();
  await server.setRates(YESTERDAY, { EUR: "0.8" });
  await server.setRates(TODAY, { EUR: "0.9" });
});

async function openAmountField(phone, currency) {
  await user.addAccount(currency, "100");
  await phone.open(user, "/transactions/new");
  await expect(phone.field("You spend")).toBeFocused();
  return phone.field("You spend");
}

async function pasteText(phone, text) {
  await phone.page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await phone.page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await phone.page.keyboard.press("ControlOrMeta+V");
}

test("the converted value follows each digit and the date's rate", async ({ phone }) => {
  const field = await openAmountField(phone, "USD");
  await field.press("1");
  await expect(phone.testId("converted-value")).toHaveText("0.90 EUR");
  await field.pressSequentially("00");
  await expect(phone.testId("converted-value")).toHaveText("90.00 EUR");
  await phone.choose("Yesterday");
  await expect(phone.testId("converted-value")).toHaveText("80.00 EUR");
});

test("the caret keeps its position during an edit in the middle", async ({ phone }) => {
  const field = await openAmountField(phone, "USD");
  await field.pressSequentially("19.50");
  for (const key of ["ArrowLeft", "ArrowLeft", "ArrowLeft", "Backspace", "2", "3", "4"]) {
    await phone.page.keyboard.press(key);
  }
  await expect(field).toHaveValue("1234.50");
});

test("a crypto amount is saved with 18 decimals", async ({ phone }) => {
  const field = await openAmountField(phone, "ETH");
  await field.pressSequentially("1.123456789012345678");
  await saveForm(phone);
  expect(await listTransactions(user)).toMatchObject([{ amount: "1.123456789012345678" }]);
});

test("pasted text is parsed as a whole and echoed", async ({ phone }) => {
  await openAmountField(phone, "EUR");
  await pasteText(phone, "1.234,56\u00a0€\n");
  await expect(phone.text("Read as 1234.56 EUR")).toBeVisible();
  await saveForm(phone);
  expect(await listTransactions(user)).toMatchObject([{ amount: "1234.56" }]);
});

test("a pasted amount in another currency is refused with the cause", async ({ phone }) => {
  const field = await openAmountField(phone, "VND");
  await pasteText(phone, "50 USD");
  await phone.tap("Save expense");
  await expect(field).toBeFocused();
  await expect(phone.role("alert")).toHaveText("This is in USD. Enter it in VND.");
});

test("an ambiguous decimal mark is echoed", async ({ phone }) => {
  const field = await openAmountField(phone, "VND");
  await field.pressSequentially("25.000");
  await expect(phone.text("Read as 25 VND")).toBeVisible();
});
