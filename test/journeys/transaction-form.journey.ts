import { TODAY, YESTERDAY } from "../support/test-server.ts";
import { saveAccount } from "./pages/account-editor.ts";
import { home } from "./pages/home.ts";
import { listTransactions, pickAccount, saveForm } from "./pages/transaction-form.ts";
import { expect, test } from "./support/fixtures.ts";

let user;
let wallet;
let hanoi;
test.beforeEach(async ({ server }) => {
  user = await server.newUser();
  await server.setRates(YESTERDAY, { EUR: "0.9", VND: "25400" });
  wallet = await user.addAccount("USD", "100", { name: "Wallet" });
  hanoi = await user.addAccount("VND", "0", { name: "Hanoi" });
});

test("an expense takes +, the digits and Save, on the most used account", async ({ phone }) => {
  await user.add("expense", wallet, "10", YESTERDAY);
  await user.post("/catch-up");
  await phone.open(user);
  await expect(home(phone).total).toHaveText("81.00 EUR");
  await phone.tap("Add transaction");
  await expect(phone.field("You spend")).toBeFocused();
  await phone.page.keyboard.type("14,99");
  await saveForm(phone);

  await expect(home(phone).account("Wallet")).toContainText("75.01 USD");
  expect((await listTransactions(user))[0]).toMatchObject({ amount: "14.99", date: TODAY });
});

test("income is saved with its subcategory, date and note", async ({ phone }) => {
  const parent = await user.addCategory("Consulting", undefined, { kind: "income" });
  const category = await user.addCategory("Retainers", parent, { kind: "income" });
  await phone.open(user, `/transactions/new?accountId=${wallet.id}&type=income`);
  await phone.fill("You earn", "3200");
  await phone.tap(/^Category:/);
  await phone.search("retain");
  await phone.choose(/Retainers/);
  await expect(phone.button("Category: Consulting › Retainers")).toBeVisible();
  await phone.choose("Other date");
  await phone.choose("4 January 2027");
  await phone.fill("Note", "Invoice 114");
  await saveForm(phone);

  expect(await listTransactions(user)).toMatchObject([
    {
      type: "income",
      accountId: wallet.id,
      categoryId: category.id,
      date: "2027-01-04",
      note: "Invoice 114",
    },
  ]);
});

test("adding a category from the form keeps the typed amount", async ({ phone }) => {
  await phone.open(user, "/transactions/new");
  await phone.fill("You spend", "45");
  await phone.tap(/^Category:/);
  await phone.search("Pottery");
  await phone.tap(/Pottery/);
  await phone.tap("Save category");
  await expect(phone.button("Category: Pottery")).toBeVisible();
  await expect(phone.field("You spend")).toHaveValue("45");
});

test("the account picker ranks by usage and omits archived accounts", async ({ phone }) => {
  const archived = await user.addAccount("EUR", "0", { name: "Closed" });
  await user.patch(`/accounts/${archived.id}`, { archived: true });
  await user.add("expense", wallet, "10", YESTERDAY);
  await phone.open(user, "/transactions/new");
  await phone.tap(/^From account:/);
  await expect(phone.role("radio")).toHaveText([/Wallet/, /Hanoi/]);
});

test("the note field grows to show a long note", async ({ phone }) => {
  await phone.open(user, "/transactions/new");
  await phone.fill("Note", "Dinner with the client in Hanoi. ".repeat(8));
  const overflow = await phone.field("Note").evaluate((input) => ({
    x: input.scrollWidth - input.clientWidth,
    y: input.scrollHeight - input.clientHeight,
  }));
  expect(overflow).toEqual({ x: 0, y: 0 });
});

test("a double tap on Save creates one transaction", async ({ phone }) => {
  await phone.open(user, "/transactions/new");
  await phone.fill("You spend", "5");
  await phone.button("Save expense").evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(home(phone).total).toBeVisible();
  expect(await listTransactions(user)).toHaveLength(1);
});

test("a corrected retry after a lost response updates the same transaction", async ({ phone }) => {
  await phone.open(user, "/transactions/new");
  const dropResponse = (route) => route.fetch().then(() => route.abort("timedout"));
  await phone.page.route("**/api/transactions", dropResponse, { times: 1 });
  await phone.fill("You spend", "5");
  await phone.tap("Save expense");
  await expect(phone.role("alert")).toContainText(/try again/i);

  await phone.fill("You spend", "6");
  await saveForm(phone);
  expect(await listTransactions(user)).toMatchObject([{ amount: "6" }]);
});

test("leaving a changed form asks for confirmation", async ({ phone }) => {
  await phone.open(user);
  await phone.tap("Add transaction");
  await phone.fill("You spend", "5");
  await phone.tap("Close");
  await phone.tap("Keep editing");
  await expect(phone.field("You spend")).toHaveValue("5");

  await phone.tap("Close");
  await phone.tap("Discard");
  await expect(home(phone).total).toHaveText("90.00 EUR");
});

test("a 50 USD expense moved to a VND account needs its amount again", async ({ phone }) => {
  const expense = await user.add("expense", wallet, "50", TODAY);
  await phone.open(user, `/transactions/${expense.id}`);
  await pickAccount(phone, "From account", "Hanoi");
  await expect(phone.text("It was 50.00 USD. Enter the amount again, in VND.")).toBeVisible();
  await phone.tap("Save expense");
  await expect(phone.role("alert")).toHaveText("Enter an amount above zero.");
  await expect(phone.field("You spend")).toBeFocused();

  await phone.page.keyboard.type("1270000");
  await saveForm(phone);
  expect(await listTransactions(user)).toMatchObject([{ accountId: hanoi.id, amount: "1270000" }]);
});

test("Undo restores a deleted transaction", async ({ phone }) => {
  const adjustment = await user.add("adjustment", wallet, "-20", TODAY);
  await phone.open(user, `/transactions/${adjustment.id}`);
  await phone.tap("Delete transaction");
  await expect(home(phone).total).toHaveText("90.00 EUR");
  await phone.tap("Undo");
  await expect(home(phone).total).toHaveText("72.00 EUR");
});

test("a retried delete that had already arrived closes the form", async ({ phone }) => {
  const expense = await user.add("expense", wallet, "20", TODAY);
  await phone.open(user, `/transactions/${expense.id}`);
  await expect(phone.field("You spend")).toHaveValue("20.00");
  await user.delete(`/transactions/${expense.id}`);
  await phone.tap("Delete transaction");
  await expect(home(phone).total).toHaveText("90.00 EUR");
});

test("offline, a listed transaction opens from the cache", async ({ phone }) => {
  await user.add("expense", wallet, "20", TODAY);
  await phone.open(user, `/accounts/${wallet.id}`);
  await phone.testId("transaction").waitFor();
  await phone.setOffline(true);
  await phone.testId("transaction").click();
  await expect(phone.field("You spend")).toHaveValue("20.00");
});

test("with amounts hidden, a stored amount is masked until its field is focused", async ({
  phone,
}) => {
  await user.add("expense", wallet, "20", TODAY);
  await phone.open(user);
  await phone.tap("Hide amounts");
  await home(phone).account("Wallet").click();
  await phone.testId("transaction").click();
  await expect(phone.field("You spend")).toHaveValue("");
  await phone.field("You spend").click();
  await expect(phone.field("You spend")).toHaveValue("20.00");
});

test("an edited adjustment keeps its sign", async ({ phone }) => {
  const adjustment = await user.add("adjustment", wallet, "-20", TODAY);
  await phone.open(user, `/transactions/${adjustment.id}`);
  await expect(phone.role("radio", "Decrease")).toBeChecked();
  await phone.fill("Balance adjusted by", "25");
  await saveForm(phone);
  expect(await listTransactions(user)).toMatchObject([{ type: "adjustment", amount: "-25" }]);
});

test("a transaction of an archived account is read-only", async ({ phone }) => {
  const expense = await user.add("expense", wallet, "100", YESTERDAY, { note: "Last bill" });
  await user.patch(`/accounts/${wallet.id}`, { archived: true });
  await phone.open(user, `/transactions/${expense.id}`);
  await expect(phone.text("Wallet is archived.")).toBeVisible();
  await expect(phone.text("Last bill")).toBeVisible();
  await expect(phone.button(/^(Save|Delete)/)).toHaveCount(0);
});

test("with no account, the form offers to add one and then continues", async ({
  phone,
  server,
}) => {
  await phone.open(await server.newUser(), "/transactions/new");
  await phone.tap("Add an account");
  await saveAccount(phone, { name: "Cash", currency: "EUR", balance: "20" });
  await expect(phone.button("From account: Cash, 20.00 EUR")).toBeVisible();
});

test.describe("in Los Angeles", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("an entry made at 23:30 takes the local date", async ({ phone, server }) => {
    server.setNow("2027-03-02T07:30:00Z");
    await phone.open(user, "/transactions/new");
    await phone.fill("You spend", "5");
    await saveForm(phone);
    expect(await listTransactions(user)).toMatchObject([{ date: "2027-03-01" }]);
  });
});
