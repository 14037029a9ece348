import { pickCurrency } from "./pages/account-editor.ts";
import { home } from "./pages/home.ts";
import { askForCode, signIn } from "./pages/sign-in.ts";
import { expect, test } from "./support/fixtures.ts";
import { expectSound } from "./support/soundness.ts";

test("Check 1, first run: choosing EUR leads to a total of 0.00 EUR and a prompt", async ({
  phone,
  server,
}) => {
  await phone.open();
  await signIn(phone, server, "New.User@Example.com ");
  await pickCurrency(phone, "EUR");

  await expect(home(phone).total).toHaveText("0.00 EUR");
  await expect(phone.button("Add your first account")).toBeVisible();
  await phone.restart();
  await expect(home(phone).total).toHaveText("0.00 EUR");
});

test("a bad address and a wrong code are told beside their fields", async ({ phone, server }) => {
  await phone.open();
  await phone.fill("Email", "nobody");
  await phone.tap("Email me a code");
  await expect(phone.role("alert")).toContainText("Enter an email address");
  await expectSound(phone, "sign-in");

  const code = await askForCode(phone, server, "someone@example.com");
  await phone.fill("Code", code === "000000" ? "111111" : "000000");
  await phone.tap("Sign in");
  await expect(phone.role("alert")).toContainText("wrong or has expired");
  await phone.fill("Code", code);
  await phone.tap("Sign in");
  await expect(phone.role("heading", "Your primary currency")).toBeVisible();
  await expectSound(phone, "first-currency");
});

test("a revoked session signs out and leaves nothing on the device", async ({ phone, server }) => {
  const user = await server.newUser();
  await user.addAccount("EUR", "1234.56");
  await phone.open(user);
  await phone.tap("Hide amounts");

  await user.post("/auth/sign-out");
  await phone.returnAt("2027-01-07T14:00:00Z");
  await expect(phone.field("Email")).toBeVisible();
  await askForCode(phone, server, "next@example.com");
  expect(await phone.stored()).toEqual({});
});
