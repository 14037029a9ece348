import { BackgroundTaskResult } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { expect, test, vi } from "vitest";
import { postedDates, scheduleDraft } from "../../../../test/support/schedule-calls.ts";
import { serverForFile } from "../../../../test/support/server-for-file.ts";
import { YESTERDAY } from "../../../../test/support/test-server.ts";
import { registerBackgroundCatchUp } from "./background-catch-up.ts";

vi.mock("@react-native-async-storage/async-storage", () => ({ default: {} }));
vi.mock("react-native", () => ({}));
vi.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "Europe/Lisbon" }] }));
vi.mock("expo-task-manager", () => ({ defineTask: vi.fn() }));
vi.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: vi.fn(),
}));

const server = serverForFile();

async function runTask(session) {
  const secrets = { read: async () => session && JSON.stringify(session) };
  await registerBackgroundCatchUp({ api: { url: server.url }, secrets });
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask();
}

test("the task posts a due schedule with the stored session", async () => {
  const user = await server.newUser();
  await user.post("/schedules", scheduleDraft(await user.addAccount("EUR"), YESTERDAY));

  await runTask({ token: user.token, userId: user.id });

  expect(await postedDates(user)).toEqual([YESTERDAY]);
});

test("the task succeeds without a session", async () => {
  expect(await runTask(null)).toBe(BackgroundTaskResult.Success);
});

test("the task reports a rejected request as Failed", async () => {
  expect(await runTask({ token: "revoked", userId: "1" })).toBe(BackgroundTaskResult.Failed);
});
