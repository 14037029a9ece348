import { TODAY } from "../support/test-server.ts";
import { saveAccount } from "./pages/account-editor.ts";
import { home } from "./pages/home.ts";
import { expect, test } from "./support/fixtures.ts";

let user;
test.beforeEach(async ({ server, phone }) => {
  user = await server.newUser();
  await server.setRates(TODAY, { EUR: "0.90" });
  await user.addAccount("USD", "200");
  await phone.open(user);
  await expect(home(phone).total).toHaveText("180.00 EUR");
});

test("Check 10, offline: the cached total shows with the stale badge, also after restarts", async ({
  phone,
  server,
}) => {
  await phone.setOffline(true);
  await expect(phone.text("Stale · offline")).toBeVisible();
  for (const later of ["2027-01-08T09:00:00Z", "2027-05-01T09:00:00Z"]) {
    await phone.returnAt(later);
    await phone.restart({ whenCached: "180.00" });
    await expect(home(phone).total).toHaveText("180.00 EUR");
    await expect(phone.button(/^Stale · offline/)).toContainText("Rates as of 7 Jan 2027");
  }

  await server.setRates("2027-05-01", { EUR: "0.95" });
  await phone.setOffline(false);
  await expect(home(phone).total).toHaveText("190.00 EUR");
  await expect(phone.text("Stale")).toBeHidden();
});

test("offline, a write is refused and the form is kept", async ({ phone }) => {
  await phone.setOffline(true);
  await phone.tap("Add account");
  await saveAccount(phone, { name: "Cash", currency: "EUR", balance: "20" });
  await expect(phone.role("alert")).toHaveText("You are offline. Connect, then try again.");

  await phone.setOffline(false);
  await phone.tap("Save account");
  await expect(home(phone).total).toHaveText("200.00 EUR");
});

test("a failed refresh keeps the total, and a banner offers to try again", async ({ phone }) => {
  await phone.page.route("**/api/net-worth", (route) =>
    route.fulfill({ status: 502, body: "Bad gateway" }),
  );
  await phone.returnAt(`${TODAY}T13:01:00Z`);
  await expect(phone.text("Stale · refresh failed")).toBeVisible();
  await expect(home(phone).total).toHaveText("180.00 EUR");

  await phone.page.unroute("**/api/net-worth");
  await phone.tap("Try again");
  await expect(phone.role("alert")).toBeHidden();
  await expect(phone.text("Stale")).toBeHidden();
});

test("a cold start draws the cached Home while the server hangs, then spins, then gives up", async ({
  phone,
}) => {
  await phone.page.route("**/api/**", () => {});
  await phone.restart({ whenCached: "180.00" });
  await expect(home(phone).total).toHaveText("180.00 EUR");
  await expect(phone.role("progressbar", "Loading")).toBeVisible();
  await expect(phone.text("Stale · refresh failed")).toBeVisible({ timeout: 60_000 });
});

test("a screen that crashes shows a way back", async ({ phone }) => {
  await phone.page.route("**/api/net-worth", (route) => route.fulfill({ json: {} }));
  // Not a tap on the refresh button, which a start-up refetch could unmount first.
  await phone.returnAt(`${TODAY}T13:01:00Z`);
  await expect(phone.role("heading", "This screen broke")).toBeVisible();

  await phone.page.unroute("**/api/net-worth");
  await phone.tap("Back to Home");
  await expect(home(phone).total).toHaveText("180.00 EUR");
});
