import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps,packages,dev,bench,test}/**/*.test.ts"],
    globalSetup: "test/support/template-database.ts",
    setupFiles: "test/support/seed-properties.ts",
    // A zone with daylight saving shows up any date that slips through local time.
    env: { TZ: "America/Los_Angeles" },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
