import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./journeys/support/chromium.ts";

export default defineConfig({
  testDir: "journeys",
  testMatch: "*.journey.ts",
  globalSetup: ["./support/template-database.ts", "./journeys/support/web-build.ts"],
  fullyParallel: true,
  // The default is half of the cores, which is one worker on a two-core CI machine.
  workers: process.env.CI ? "100%" : undefined,
  retries: process.env.CI ? 2 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "Europe/Lisbon",
    contextOptions: { reducedMotion: "reduce" },
  },
});
