import { type ChildProcess, type SpawnOptions, spawn } from "node:child_process";
import { createRequire } from "node:module";

const CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

const EXPO_ENVIRONMENT = {
  // These three disable telemetry, the debugger download and local network discovery.
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  // Otherwise `expo start` writes a tsconfig.json into the working directory.
  EXPO_NO_TYPESCRIPT_SETUP: "1",
};

/** Runs Expo on the development app, unless `cwd` names another. */
export function runExpo(args: string[], options: SpawnOptions = {}): ChildProcess {
  return spawn(process.execPath, [CLI, ...args], {
    cwd: new URL("..", import.meta.url),
    stdio: ["ignore", "inherit", "inherit"],
    ...options,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...options.env },
  });
}
