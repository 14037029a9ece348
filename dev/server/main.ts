import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";
import { closeDatabase, openDatabase } from "@homesum/database/connection.ts";
import { startServer } from "@homesum/server/server.ts";
import { newLogger } from "@homesum/server/services/log.ts";
import { readSettings, settingsSchema } from "@homesum/server/settings.ts";
import { DEMO_EMAIL, ensureDemoProfile } from "./demo-profile.ts";
import { prepareDevDatabase } from "./dev-database.ts";
import { runExpo } from "./expo-cli.ts";
import { localReceipts } from "./local-receipts.ts";
import { keepSampleRates } from "./sample-rates.ts";
import { terminalMailer, terminalPushSender } from "./terminal-senders.ts";

const SAMPLE_CHECK_MS = 500;

try {
  await develop(parseArgs({ options: { lan: { type: "boolean", default: false } } }).values.lan);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

async function develop(onLan: boolean): Promise<void> {
  const host = onLan ? lanAddress() : "127.0.0.1";
  const appPort = process.env.APP_PORT ?? "8081";
  const settings = readSettings(settingsSchema, {
    HOST: host,
    AUTH_SECRET: "a secret that is for development only",
    ALLOWED_ORIGINS: `http://localhost:${appPort} http://${host}:${appPort}`,
    ...process.env,
    DATABASE_URL: await prepareDevDatabase(),
  });
  const db = openDatabase(settings.DATABASE_URL);
  const { url, runtime, stop } = await startServer(settings, {
    db,
    clock: () => new Date(),
    log: newLogger("warn"),
    mailer: terminalMailer,
    pushSender: terminalPushSender,
    receiptVerifier: localReceipts,
  });
  await keepSampleRates(runtime);
  await ensureDemoProfile(runtime);

  const expo = runExpo(["start", "--port", appPort, onLan ? "--lan" : "--localhost"], {
    env: { EXPO_PUBLIC_API_URL: url },
  });
  const ended = once(expo, "exit");
  for (const event of ["SIGINT", "SIGTERM", "SIGHUP", "exit"]) process.on(event, () => expo.kill());
  console.log(`
Homesum is starting. The first load builds the app, which takes a minute.

  Open      http://localhost:${appPort}${onLan ? `, or exp://${host}:${appPort} in Expo Go` : ""}
  Sign in   as ${DEMO_EMAIL} for three years of sample data. Any other address starts empty.
            The code is printed here.
  API       ${url}

Ctrl-C stops everything.
`);

  while (!(await Promise.race([ended, sleep(SAMPLE_CHECK_MS)]))) {
    await keepSampleRates(runtime).catch((err: Error) =>
      runtime.log.error({ err }, "sample rates failed"),
    );
  }
  await stop();
  await closeDatabase(db);
  process.exitCode = expo.killed ? 0 : 1;
}

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal);
  if (!found) throw new Error("This computer is on no local network.");
  return found.address;
}
