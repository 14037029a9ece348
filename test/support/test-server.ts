import { randomUUID } from "node:crypto";
import { closeDatabase, openDatabase } from "@homesum/database/connection.ts";
import { findOrCreateProfile } from "@homesum/server/features/profile/profile.ts";
import { startSession } from "@homesum/server/features/sign-in/sessions.ts";
import { listen } from "@homesum/server/http/listen.ts";
import { newRuntime } from "@homesum/server/runtime.ts";
import { newLogger } from "@homesum/server/services/log.ts";
import { readSettings, settingsSchema } from "@homesum/server/settings.ts";
import { apiUser, httpSender } from "./api-user.ts";
import { cloneDatabase } from "./template-database.ts";

export const TODAY = "2027-01-07";
export const YESTERDAY = "2027-01-06";
export const NOON = `${TODAY}T12:00:00Z`;

/** Starts the real API with a fixed clock, on `options.database` or a clone of the template. */
export async function startTestServer(options = {}) {
  const { environment = {}, services = {} } = options;
  const database = options.database ?? (await cloneDatabase());
  const db = openDatabase(database.url, 5);
  const sql = db.$client;
  const mailbox = [];
  const logLines = [];
  let now = new Date(NOON);

  const settings = readSettings(settingsSchema, {
    DATABASE_URL: database.url,
    PORT: "0",
    AUTH_SECRET: randomUUID(),
    ...environment,
  });
  const runtime = newRuntime(settings, {
    db,
    clock: () => now,
    log: newLogger("info", {
      write(line) {
        logLines.push(line);
        if (line.includes("request failed")) console.error(line);
      },
    }),
    mailer: { send: async (mail) => void mailbox.push(mail) },
    ...services,
  });
  const http = await listen(runtime);

  return {
    url: http.url,
    runtime,
    sql,
    mailbox,
    logLines,
    anonymous: apiUser(httpSender(http.url)),

    setNow(instant) {
      now = new Date(instant);
    },

    /** A new user with a session, on the paid plan and in EUR unless told otherwise. */
    async newUser({ email = `${randomUUID()}@example.com`, isPro = true, ...changes } = {}) {
      const { token, profile } = await startSession(
        db,
        await findOrCreateProfile(db, email, now),
        now,
      );
      const user = apiUser(httpSender(http.url, token));
      const setPro = (granted) =>
        sql`update profiles set granted = ${granted} where id = ${profile.id}`;
      await setPro(isPro);
      await user.patch("/profile", { primaryCurrency: "EUR", ...changes });
      return { ...user, id: profile.id, email, token, setPro };
    },

    /** Rates per 1 USD on a date, as a file would give them: `{ EUR: "0.9" }`. */
    async setRates(date, rates) {
      const shared = {
        date,
        source: "test",
        live: false,
        as_of: date,
        fetched_at: now.toISOString(),
      };
      const rows = Object.entries(rates).map(([code, rate]) => ({ code, rate, ...shared }));
      await sql`insert into rates ${sql(rows)} on conflict (code, date) do update set rate = excluded.rate, live = false`;
    },

    /** Rates and the clock are all that tests of different users share. */
    async reset() {
      now = new Date(NOON);
      await sql`delete from rates`;
      await sql`delete from hourly_rates`;
    },

    async stop() {
      await http.stop();
      await closeDatabase(db);
      await database.drop();
    },
  };
}
