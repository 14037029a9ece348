import { closeDatabase, openDatabase } from "@homesum/database/connection.ts";
import { applyMigrations } from "@homesum/database/migrate.ts";
import { startServer } from "./server.ts";
import { newLogger, rootCause } from "./services/log.ts";
import { smtpMailer } from "./services/mail.ts";
import { productionSettingsSchema, readSettings, SettingsError } from "./settings.ts";

try {
  const settings = readSettings(productionSettingsSchema, process.env);
  await applyMigrations(settings.DATABASE_URL).catch((error: Error) => {
    throw new SettingsError(`DATABASE_URL: ${rootCause(error).message}`);
  });
  const db = openDatabase(settings.DATABASE_URL);
  const log = newLogger();
  const mailer = smtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const server = await startServer(settings, { db, log, mailer, clock: () => new Date() });
  log.info({ url: server.url }, "listening");

  await new Promise((resolve) => process.once("SIGTERM", resolve).once("SIGINT", resolve));
  await server.stop();
  await closeDatabase(db);
} catch (error) {
  console.error(`Homesum cannot run.\n${(error as Error).message}`);
  process.exit(1);
}
