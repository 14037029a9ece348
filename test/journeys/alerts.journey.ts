import { dailyJob } from "@homesum/server/features/catch-up/daily-job.ts";
import { signOut } from "./pages/sign-out.ts";
import { setStandInValue } from "./pages/stand-ins.ts";
import { saveForm } from "./pages/transaction-form.ts";
import { expect, test } from "./support/fixtures.ts";

test.beforeEach(async ({ server, phone }) => {
  const user = await server.newUser();
  await user.addAccount("EUR", "1000");
  await phone.open(user, "/planning");
  await phone.tap("Add a schedule");
  await phone.fill("You spend", "100");
});

test("permission is requested only once a schedule is saved", async ({ phone }) => {
  const getPermission = async () => (await phone.stored())["stand-in.push.permission"];
  expect(await getPermission()).toBeUndefined();

  await saveForm(phone);

  await expect.poll(getPermission).toBe("granted");
});

test("an alert from the daily job shows a toast that opens Planning", async ({ phone, server }) => {
  await saveForm(phone);
  await expect.poll(() => countPushTokens(server)).toBe(1);
  await phone.goTo("Home");

  server.runtime.pushSender = {
    send: (_token, alert) => deliverAlert(phone, alert),
  };
  server.setNow("2027-02-06T09:00:00Z");
  await dailyJob.run(server.runtime, {}, {});
  await expect(phone.text("A scheduled payment is due tomorrow.")).toBeVisible();
  await phone.tap("Open Planning");

  await expect(phone.testId("schedule")).toBeVisible();
});

test("opening an alert from an unsaved form asks before discarding it", async ({ phone }) => {
  await deliverAlert(phone, {
    title: "Due tomorrow",
    body: "A scheduled payment is due tomorrow.",
  });
  await phone.tap("Open Planning");
  await phone.tap("Discard");

  await expect(phone.role("tab", "Planning")).toHaveAttribute("aria-selected", "true");
});

test("with permission denied, the schedule is saved and no token is sent", async ({
  phone,
  server,
}) => {
  await setStandInValue(phone, "push.permission", "denied");
  await saveForm(phone);

  await expect(phone.testId("schedule")).toBeVisible();
  expect(await countPushTokens(server)).toBe(0);
});

test("signing out deletes the push token", async ({ phone, server }) => {
  await saveForm(phone);
  await expect.poll(() => countPushTokens(server)).toBe(1);

  await phone.goTo("Settings");
  await signOut(phone);

  await expect.poll(() => countPushTokens(server)).toBe(0);
});

async function countPushTokens(server) {
  return (await server.sql`select token from push_devices`).length;
}

function deliverAlert(phone, alert) {
  return phone.page.evaluate((message) => deliverPushMessage(message), alert);
}
