import { defineConfig } from "@playwright/test";
import journeysConfig from "../playwright.config.ts";

export default defineConfig(journeysConfig, {
  testDir: ".",
  testMatch: "capture.ts",
  globalSetup: journeysConfig.globalSetup.map((path) => `../${path}`),
  use: { deviceScaleFactor: 2 },
});
