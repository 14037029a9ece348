import { closeDatabase, openDatabase } from "@homesum/database/connection.ts";
import { applyMigrations } from "@homesum/database/migrate.ts";
import { startServer } from "./server.ts";
import { connectIdentityProviders } from "./services/identity-providers.ts";
import { newLogger, rootCause } from "./services/log.ts";
import { smtpMailer } from "./services/mail.ts";
import { productionSettingsSchema, readSettings, SettingsError } from "./settings.ts";

const PROVIDER_ADDRESSES = {
  appleAuth: "https://appleid.apple.com/auth",
  googleKeys: "https://www.googleapis.com/oauth2/v3/certs",
};

try {
  const settings = readSettings(productionSettingsSchema, process.env);
  await applyMigrations(settings.DATABASE_URL).catch((error: Error) => {
    throw new SettingsError(`DATABASE_URL: ${rootCause(error).message}`);
  });
  const db = openDatabase(settings.DATABASE_URL);
  const log = newLogger();
  const server = await startServer(settings, {
    db,
    log,
    clock: () => new Date(),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    identityProviders: connectIdentityProviders(settings, PROVIDER_ADDRESSES),
  });
  // Not `once`: npm passes on a signal that its whole process group got, so it can come twice.
  const signal = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  log.info({ url: server.url }, "listening");

  log.info({ signal: await signal }, "stopping");
  await server.stop();
  await closeDatabase(db);
} catch (error) {
  console.error(`Homesum cannot run.\n${(error as Error).message}`);
  process.exit(1);
}
