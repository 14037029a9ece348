import { getAccountDetail } from "./pages/account-detail.ts";
import { expect, test } from "./support/fixtures.ts";

let user;
let detail;
test.beforeEach(async ({ server, phone }) => {
  user = await server.newUser();
  detail = getAccountDetail(phone);
});

async function openSetBalance(phone, openingBalance, fields) {
  await detail.open(user, await user.addAccount("EUR", openingBalance, fields));
  await phone.tap("Set balance");
}

/** The server stores the request, and the app sees a network failure. */
async function saveWithDroppedResponse(phone, balance) {
  await phone.page.route(
    "**/api/accounts/*/balance",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await phone.fill("New balance", balance);
  await phone.tap("Save balance");
  await phone.role("alert").waitFor();
}

test("the typed balance shows its difference and is saved as an adjustment", async ({ phone }) => {
  await openSetBalance(phone, "100");
  await expect(phone.field("New balance")).toBeFocused();
  await phone.page.keyboard.type("114,99");
  await expect(phone.testId("balance-difference")).toHaveText("+14.99 EUR");
  await phone.tap("Save balance");
  await expect(detail.balance).toHaveText("114.99 EUR");
  await expect(detail.rows).toHaveText(["Balance adjustment+14.99"]);
});

test("a card takes the amount owed", async ({ phone }) => {
  await openSetBalance(phone, "-100", { kind: "card" });
  await phone.fill("Amount owed", "250");
  await phone.tap("Save balance");
  await expect(detail.balance).toHaveText("−250.00 EUR");
});

test("an overdraft can be entered without a minus key", async ({ phone }) => {
  await openSetBalance(phone, "100");
  await phone.fill("New balance", "20");
  await phone.tap("Change sign");
  await phone.tap("Save balance");
  await expect(detail.balance).toHaveText("−20.00 EUR");
});

test("an empty field is an error, and never a balance of zero", async ({ phone }) => {
  await openSetBalance(phone, "100");
  await phone.tap("Save balance");
  await expect(phone.role("alert")).toHaveText("Enter a number, such as 14.99.");
});

test("12.345 is refused in EUR and kept in LYD", async ({ phone }) => {
  await openSetBalance(phone, "0");
  await phone.fill("New balance", "12.345");
  await phone.tap("Save balance");
  await expect(phone.role("alert")).toHaveText("EUR takes at most 2 decimals.");

  await openSetBalance(phone, "0", { currency: "LYD" });
  await phone.fill("New balance", "12.345");
  await phone.tap("Save balance");
  await expect(detail.balance).toHaveText("12.345 LYD");
});

test("18 decimals fit the field at 320 px", async ({ phone }) => {
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await openSetBalance(phone, "1", { currency: "ETH" });
  const field = phone.field("New balance");
  await field.fill("0.000000000000000001");
  expect(await field.evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
});

test("a spinner shows while the old balance waits for a slow refetch", async ({ phone }) => {
  await openSetBalance(phone, "100");
  await phone.fill("New balance", "150");
  await phone.page.route("**/api/net-worth", () => {});
  await phone.tap("Save balance");
  await detail.rows.waitFor();
  await expect(phone.role("progressbar", "Loading")).toBeVisible();
});

test("a retry after a dropped response leaves one adjustment", async ({ phone }) => {
  await openSetBalance(phone, "100");
  await saveWithDroppedResponse(phone, "150");
  await phone.tap("Save balance");
  await expect(detail.balance).toHaveText("150.00 EUR");
  expect((await user.get("/transactions")).items).toMatchObject([{ amount: "50" }]);
});

test("a corrected balance after a dropped response leaves one adjustment", async ({ phone }) => {
  await openSetBalance(phone, "100");
  await saveWithDroppedResponse(phone, "150");
  await phone.fill("New balance", "160");
  await phone.tap("Save balance");
  await expect(detail.balance).toHaveText("160.00 EUR");
  expect((await user.get("/transactions")).items).toMatchObject([{ amount: "60" }]);
});
