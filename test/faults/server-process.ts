import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { onTestFinished } from "vitest";

export const POLL_OPTIONS = { timeout: 40_000, interval: 100 };

/** Starts the production entry point as a child process on the database of `testServer`. */
export async function startServerProcess(
  testServer,
  databaseUrl = testServer.runtime.settings.DATABASE_URL,
) {
  const child = spawn(process.execPath, ["--import", "tsx", "apps/server/src/main.ts"], {
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      AUTH_SECRET: testServer.runtime.settings.AUTH_SECRET,
      PORT: "0",
      // Required in production. These tests send no mail, so it is never connected to.
      SMTP_URL: "smtp://127.0.0.1",
      MAIL_FROM: "codes@example.com",
    },
  });
  const exited = once(child, "exit");

  async function kill() {
    child.kill("SIGKILL");
    await exited;
  }
  onTestFinished(kill);

  const logMessages = [];
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      const logEntry = JSON.parse(line);
      logMessages.push(logEntry.msg);
      if (logEntry.msg === "listening") resolve(logEntry.url);
    });
    exited.then(([exitCode]) => reject(new Error(`Server process exited with code ${exitCode}`)));
  });
  return { url, kill, logMessages };
}
