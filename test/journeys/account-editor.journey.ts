import { TODAY } from "../support/test-server.ts";
import { pickCurrency, saveAccount } from "./pages/account-editor.ts";
import { home } from "./pages/home.ts";
import { expect, test } from "./support/fixtures.ts";
import { expectSound } from "./support/soundness.ts";

let user;
test.beforeEach(async ({ server, phone }) => {
  user = await server.newUser();
  await server.setRates(TODAY, { EUR: "0.9", ETH: "0.0003", VND: "25400" });
  await phone.open(user);
  await phone.tap("Add your first account");
});

async function savedAccount(phone) {
  await phone.tap("Save account");
  await home(phone).accounts.first().waitFor();
  return (await user.get("/accounts")).items.at(-1);
}

test("Check 2, conversion: 100 USD at 0.9 makes a total of 90.00 EUR", async ({ phone }) => {
  await saveAccount(phone, { name: "Wallet", currency: "USD", balance: "100" });
  await expect(home(phone).total).toHaveText("90.00 EUR");
  await expect(home(phone).account("Wallet")).toContainText("100.00 USD90.00 EUR");
  await expect(home(phone).balancePart).toHaveText("0.00");
});

test("a card asks what is owed, suggests its emoji, and previews its row", async ({ phone }) => {
  await phone.fill("Name", "Travel card");
  await phone.choose("Card");
  await phone.fill("Amount owed", "684,20");
  await expect(phone.text("Read as 684.20 EUR")).toBeVisible();
  await expect(phone.testId("account-preview")).toHaveText("💳Travel cardCard−684.20 EUR");
  await phone.tap("Held since: today");
  await expect(phone.role("radio", "8 January 2027")).toBeDisabled();
  await phone.tap("Previous year");
  await phone.choose("15 January 2026");

  expect(await savedAccount(phone)).toMatchObject({
    openingBalance: "-684.2",
    openingDate: "2026-01-15",
    color: "#2e9e6f",
  });
  await phone.tap("Add account");
  await expect(phone.role("radio", "Teal")).toBeChecked();
});

test("a card in credit can be entered without a minus key", async ({ phone }) => {
  await phone.fill("Name", "Travel card");
  await phone.choose("Card");
  await phone.fill("Amount owed", "20");
  await phone.tap("Change sign");
  expect((await savedAccount(phone)).openingBalance).toBe("20");
});

test("a failed save scrolls to the first invalid field", async ({ phone }) => {
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.fill("Opening balance", "1.5k");
  await phone.choose("Slate");
  await phone.tap("Save account");
  await expect(phone.field("Name")).toBeFocused();
  await expect(phone.text("Enter a name.")).toBeInViewport();
});

test("the emoji list mounts only the rows near the viewport", async ({ phone }) => {
  await phone.tap("Search all emoji");
  await phone.role("radio", "grinning face").waitFor();
  expect(await phone.sheet("Emoji").locator("[role=radio]").count()).toBeLessThan(400);
});

test("the emoji search keeps flags, skin tones and joined emoji whole", async ({ phone }) => {
  await phone.fill("Name", "Work");
  for (const [words, name, emoji] of [
    ["vietnam", /Vietnam/, "🇻🇳"],
    ["🐦‍🔥", "🐦‍🔥", "🐦‍🔥"],
    ["woman tech", "woman technologist", "👩🏽‍💻"],
  ]) {
    await phone.tap("Search all emoji");
    await phone.choose("Medium");
    await phone.search(words);
    await phone.choose(name);
    await expect(phone.testId("account-preview")).toContainText(emoji);
  }
  await phone.choose("Cash");
  expect((await savedAccount(phone)).emoji).toBe("👩🏽‍💻");
});

test("the editor names both currencies when the rate between them is missing", async ({
  phone,
}) => {
  await phone.tap(/^Currency/);
  await pickCurrency(phone, "ISK");

  await expect(phone.text("ISK has no rate to EUR yet")).toBeVisible();
});

test("any color can be mixed or typed", async ({ phone }) => {
  await phone.fill("Name", "Own color");
  await phone.choose("Your own color");
  await phone.fill("Hex code", "F00");
  await phone.role("slider", "Hue").click();
  await expect(phone.field("Hex code")).toHaveValue("#00ffff");
  await phone.role("slider", "Lightness").press("Home");
  await expect(phone.field("Hex code")).toHaveValue("#000000");
  await phone.fill("Hex code", "#AB12cd");
  await phone.tap("Use this color");
  expect((await savedAccount(phone)).color).toBe("#ab12cd");
});

test("the currency picker finds by country, marks what has no rate, and takes a new ticker", async ({
  phone,
}) => {
  await phone.tap(/^Currency/);
  await phone.search("viet");
  await expect(phone.role("radio").first()).toHaveText("VNDVietnamese Dong");
  await phone.search("bitcoin");
  await expect(phone.role("radio").first()).toHaveText("BTCBitcoinNo rate");
  await phone.tap("Close");
  await saveAccount(phone, {
    name: "Airdrop",
    currency: "MYCOIN",
    balance: "1.123456789012345678",
  });

  await phone.tap("Add account");
  await phone.tap(/^Currency/);
  await expect(phone.role("radio").nth(1)).toContainText("MYCOIN");
});

test("mistakes are told beside their fields, and leaving asks first", async ({ phone }) => {
  await phone.fill("Opening balance", "1.5k");
  await phone.tap("Save account");
  await expect(phone.role("alert")).toHaveText(["Enter a name.", "Enter a number, such as 14.99."]);
  await phone.fill("Name", "Wallet");
  await phone.fill("Opening balance", "12.345");
  await expect(phone.role("alert")).toHaveText(["EUR takes at most 2 decimals."]);

  await phone.page.keyboard.press("Escape");
  await phone.tap("Keep editing");
  await expect(phone.field("Name")).toHaveValue("Wallet");
  await phone.tap("Close");
  await phone.tap("Discard");
  await expect(phone.button("Add your first account")).toBeVisible();
});

test.describe("in Germany", () => {
  test.use({ locale: "de-DE" });

  test("25.000 is twenty-five thousand", async ({ phone }) => {
    await saveAccount(phone, { name: "Giro", currency: "EUR", balance: "25.000" });
    await expect(home(phone).total).toHaveText("25.000,00 EUR");
  });
});

test("the editor and its pickers hold long values", async ({ phone }) => {
  await phone.fill("Name", "W".repeat(40));
  await phone.tap(/^Currency/);
  await expectSound(phone, "currencies");
  await pickCurrency(phone, "ETH");
  await phone.fill("Opening balance", "0.000000000000000001");
  await expectSound(phone, "account-editor");
  const openers = {
    emoji: phone.button("Search all emoji"),
    color: phone.role("radio", "Your own color"),
    date: phone.button(/^Held since/),
  };
  for (const [name, opener] of Object.entries(openers)) {
    await opener.click();
    await expectSound(phone, name);
    await phone.tap("Close");
  }
});
