import { fileURLToPath } from "node:url";
import { DEMO_EMAIL, ensureDemoProfile } from "@homesum/dev/server/demo-profile.ts";
import { keepSampleRates } from "@homesum/dev/server/sample-rates.ts";
import { test } from "../journeys/support/fixtures.ts";

const OUTPUT_DIRECTORY = fileURLToPath(new URL("../../docs/screenshots", import.meta.url));
const LAYOUT_DELAY_MS = 1000;

test("capture the README's screenshots from the demo profile", async ({ phone, server }) => {
  async function captureScreenshot(name, expectedElement) {
    await expectedElement.first().waitFor();
    await phone.page.mouse.move(0, 0);
    await phone.page.waitForTimeout(LAYOUT_DELAY_MS);
    await phone.page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  }

  await keepSampleRates(server.runtime);
  await ensureDemoProfile(server.runtime);
  await phone.open(await server.newUser({ email: DEMO_EMAIL }));
  await captureScreenshot("home", phone.testId("account"));

  await phone.tap(/^Exchange rates/);
  await captureScreenshot("since-yesterday", phone.sheet("Since yesterday"));
  await phone.tap("Close");

  await phone.goTo("Charts");
  await phone.choose("1Y");
  await captureScreenshot("chart", phone.role("slider"));

  await phone.page.emulateMedia({ colorScheme: "dark" });
  await phone.goTo("Home");
  await phone.testId("account").first().click();
  await captureScreenshot("account", phone.testId("transaction"));
});
