import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

/** A test file can hold about 13 connections, and PostgreSQL's default `max_connections` is 100. */
const WORKER_LIMIT = 6;
const defaultWorkerCount = Math.max(availableParallelism() - 1, 1);

export default defineConfig({
  test: {
    include: ["{apps,packages,dev,bench,test}/**/*.test.ts"],
    globalSetup: "test/support/template-database.ts",
    setupFiles: "test/support/seed-properties.ts",
    // A zone with daylight saving shows up any date that slips through local time.
    env: { TZ: "America/Los_Angeles" },
    maxWorkers: Math.min(defaultWorkerCount, WORKER_LIMIT),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
