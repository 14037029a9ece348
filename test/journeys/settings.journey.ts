import { readFile } from "node:fs/promises";
import { TODAY } from "../support/test-server.ts";
import { pickCurrency } from "./pages/account-editor.ts";
import { home } from "./pages/home.ts";
import { getPaywall } from "./pages/paywall.ts";
import { signOut } from "./pages/sign-out.ts";
import { expect, test } from "./support/fixtures.ts";
import { expectSound } from "./support/soundness.ts";

let user;
test.beforeEach(async ({ server, phone }) => {
  user = await server.newUser({ email: "freelancer@example.com", isPro: false });
  await server.setRates(TODAY, { EUR: "0.90" });
  const account = await user.addAccount("USD", "110");
  await user.add("expense", account, "10", TODAY, { note: "Lunch" });
  await phone.open(user);
  await expect(home(phone).total).toHaveText("90.00 EUR");
  await phone.goTo("Settings");
});

test("Settings shows the plan and the disclaimer on every screen size", async ({ phone }) => {
  await expect(phone.testId("plan-status")).toContainText("Free plan");
  await expect(phone.text("Homesum holds no funds and connects to no bank.")).toBeVisible();
  await expectSound(phone, "settings");
});

test("Go Pro opens the Paywall", async ({ phone }) => {
  await phone.tap("Go Pro");

  await expect(getPaywall(phone)).toContainText("with no limits");
});

test("a new primary currency re-prices the total and never relabels the old one", async ({
  phone,
}) => {
  const heldRoute = new Promise((resolve) =>
    phone.page.route("**/api/net-worth", resolve, { times: 1 }),
  );
  await phone.tap(/^Primary currency/);
  await pickCurrency(phone, "USD");
  await expect(phone.button(/^Primary currency/)).toContainText("USD");
  await phone.goTo("Home");
  await expect(home(phone).total).toHaveText("90.00 EUR");

  await (await heldRoute).continue();
  await expect(home(phone).total).toHaveText("100.00 USD");
});

for (const screenTitle of ["Categories", "Archived accounts"]) {
  test(`the ${screenTitle} row opens its screen`, async ({ phone }) => {
    await phone.tap(screenTitle);

    await expect(phone.role("heading", screenTitle)).toBeVisible();
  });
}

test("the dark appearance persists across a restart", async ({ phone }) => {
  await phone.choose("Dark");
  await phone.restart();

  await expect(phone.role("navigation", "Main")).toHaveCSS("background-color", "rgb(23, 34, 30)");
});

test("Export everything delivers the accounts as JSON", async ({ phone }) => {
  const file = await downloadExport(phone, /^Export everything/);

  expect(file.name).toBe("homesum-2027-01-07.json");
  expect(JSON.parse(file.content).accounts).toMatchObject([{ openingBalance: "110" }]);
});

test("Export transactions delivers CSV", async ({ phone }) => {
  const file = await downloadExport(phone, /^Export transactions/);

  expect(file.name).toBe("homesum-2027-01-07.csv");
  expect(file.content).toMatch(/2027-01-07,.*Lunch/);
});

test("a failed export is reported", async ({ phone }) => {
  await phone.setOffline(true);
  await phone.tap(/^Export everything/);

  await expect(phone.text("The export did not download")).toBeVisible();
});

test("a suggestion reaches the inbox", async ({ phone, server }) => {
  await phone.tap("Suggest a feature");
  await phone.fill("What would you like Homesum to do?", "A home screen widget");
  await phone.tap("Send suggestion");

  await expect(phone.text("Your suggestion is sent")).toBeVisible();
  expect([...(await server.sql`select text from suggestions`)]).toEqual([
    { text: "A home screen widget" },
  ]);
});

test("signing out offline clears the device, and revokes the session on reconnect", async ({
  phone,
}) => {
  await phone.setOffline(true);
  await signOut(phone);
  expect(await phone.stored()).toEqual({});

  await phone.setOffline(false);
  await expect.poll(async () => (await user.send("GET", "/profile")).status).toBe(401);
});

test("deleting the account leaves nothing on the server or the device", async ({
  phone,
  server,
}) => {
  await phone.choose("Dark");
  await phone.tap("Delete account");
  await expect(phone.role("alertdialog")).toContainText("All of your accounts, transactions");
  await phone.tap("Delete everything");

  await expect(phone.field("Email")).toBeVisible();
  expect(await phone.stored()).toEqual({});
  expect(await server.sql`select id from profiles`).toHaveLength(0);
});

test("a failed deletion is reported and keeps the user signed in", async ({ phone }) => {
  await phone.setOffline(true);
  await phone.tap("Delete account");
  await phone.tap("Delete everything");

  await expect(phone.text("You are offline. Connect, then try again.")).toBeVisible();
  await expect(phone.text("freelancer@example.com")).toBeVisible();
});

async function downloadExport(phone, rowName) {
  const [download] = await Promise.all([phone.page.waitForEvent("download"), phone.tap(rowName)]);
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path(), "utf8"),
  };
}
