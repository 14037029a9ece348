import { createHmac, randomInt } from "node:crypto";
import { onlyRow, type Queryable } from "@homesum/database/connection.ts";
import { signInCodes } from "@homesum/database/tables/sign-in.ts";
import { Refusal } from "@homesum/domain/api/refusal.ts";
import type { Session } from "@homesum/domain/sign-in/schemas.ts";
import { and, desc, eq, gt, lt, sql } from "drizzle-orm";
import type { Runtime } from "../../runtime.ts";
import type { Job } from "../../services/job-queue.ts";
import { findOrCreateProfile } from "../profile/profile.ts";
import { startSession } from "./sessions.ts";

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;
const CODE_MINUTES = 10;
const WRONG_TRIES = { perCode: 5, perDay: 20 };
const CODES_AN_HOUR = { perEmail: 5, perClient: 100 };

export async function sendCode(
  runtime: Runtime,
  email: string,
  clientAddress: string,
): Promise<void> {
  const now = runtime.clock();
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const emailHash = keyedHash(runtime, email);
  const clientHash = keyedHash(runtime, clientAddress);

  const { id } = await runtime.db.transaction(async (db) => {
    await takeTurn(db, clientHash);
    await takeTurn(db, emailHash);
    const lately = gt(signInCodes.createdAt, minutesBefore(now, HOUR_MINUTES));
    const byEmail = await db.$count(signInCodes, and(lately, eq(signInCodes.emailHash, emailHash)));
    const byClient = await db.$count(
      signInCodes,
      and(lately, eq(signInCodes.clientHash, clientHash)),
    );
    if (byEmail >= CODES_AN_HOUR.perEmail || byClient >= CODES_AN_HOUR.perClient) {
      throw new Refusal(
        429,
        "too_many_codes",
        "Too many codes were asked for. Try again in an hour.",
      );
    }
    const codeHash = keyedHash(runtime, `${code} ${email}`);
    const row = { emailHash, clientHash, codeHash, createdAt: now };
    return onlyRow(await db.insert(signInCodes).values(row).returning());
  });

  const text = `Your Homesum code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this email.\n`;
  await runtime.mailer
    .send({ to: email, subject: "Your Homesum sign-in code", text })
    .catch(async (err: Error) => {
      runtime.log.error({ err }, "mail failed");
      await withdrawCode(runtime, emailHash, id);
      throw new Refusal(503, "mail_failed", "The email could not be sent. Try again in a moment.");
    });
}

/**
 * A code that never went out neither replaces the address's last one nor uses up its allowance.
 * It still counts against the client, and a guess at it against the address.
 */
function withdrawCode({ db }: Runtime, emailHash: string, id: number): Promise<void> {
  return db.transaction(async (db) => {
    await takeTurn(db, emailHash);
    await db
      .update(signInCodes)
      .set({ emailHash: "" })
      .where(and(eq(signInCodes.id, id), eq(signInCodes.wrongTries, 0)));
  });
}

export function signInWithCode(runtime: Runtime, email: string, code: string): Promise<Session> {
  const now = runtime.clock();
  return withSpentCode(runtime, email, code, async (db) =>
    startSession(db, await findOrCreateProfile(db, email, now), now),
  );
}

/** Runs `signIn` in the transaction that uses up the code, or refuses a wrong one. */
export async function withSpentCode(
  runtime: Runtime,
  email: string,
  code: string,
  signIn: (db: Queryable) => Promise<Session>,
): Promise<Session> {
  // A wrong try must be committed, so it is refused only after the transaction.
  const session = await runtime.db.transaction(async (db) =>
    (await spendCode(runtime, db, email, code)) ? signIn(db) : null,
  );
  if (session) return session;
  const message =
    "That code is wrong or has expired. Check the latest email, or ask for a new code.";
  throw new Refusal(401, "wrong_code", message, { code: message });
}

/** Only an address's latest code counts. */
async function spendCode(
  runtime: Runtime,
  db: Queryable,
  email: string,
  code: string,
): Promise<boolean> {
  const now = runtime.clock();
  const emailHash = keyedHash(runtime, email);
  await takeTurn(db, emailHash);
  const sent = await db
    .select()
    .from(signInCodes)
    .where(
      and(
        eq(signInCodes.emailHash, emailHash),
        gt(signInCodes.createdAt, minutesBefore(now, DAY_MINUTES)),
      ),
    )
    .orderBy(desc(signInCodes.id));
  if (sent.reduce((tries, row) => tries + row.wrongTries, 0) >= WRONG_TRIES.perDay) {
    throw new Refusal(
      429,
      "too_many_tries",
      "Too many wrong codes were tried. Try again tomorrow.",
    );
  }

  const [latest] = sent;
  if (!latest || latest.used || latest.wrongTries >= WRONG_TRIES.perCode) return false;
  if (latest.createdAt <= minutesBefore(now, CODE_MINUTES)) return false;
  const isRight = latest.codeHash === keyedHash(runtime, `${code} ${email}`);
  await db
    .update(signInCodes)
    .set(isRight ? { used: true } : { wrongTries: latest.wrongTries + 1 })
    .where(eq(signInCodes.id, latest.id));
  return isRight;
}

export const forgetOldCodesJob: Job = {
  name: "forget-old-codes",
  cron: "20 * * * *",
  async run({ db, clock }) {
    await db
      .delete(signInCodes)
      .where(lt(signInCodes.createdAt, minutesBefore(clock(), DAY_MINUTES)));
  },
};

function keyedHash({ settings }: Runtime, text: string): string {
  return createHmac("sha256", settings.AUTH_SECRET).update(text).digest("base64url");
}

/** Until the transaction ends, so that racing requests cannot pass a throttle together. */
async function takeTurn(db: Queryable, key: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

function minutesBefore(now: Date, minutes: number): Date {
  return new Date(now.getTime() - minutes * 60_000);
}
