import type { Queryable } from "@homesum/database/connection.ts";
import { hourlyRates, rates } from "@homesum/database/tables/rates.ts";
import { shiftDays, utcDateOf } from "@homesum/domain/dates/plain-date.ts";
import type { DecimalText } from "@homesum/domain/money/decimal.ts";
import { eq, lte, sql } from "drizzle-orm";
import type { Runtime } from "../../runtime.ts";
import type { Job } from "../../services/job-queue.ts";
import { FeedFailure, feedName } from "../../services/rate-feed.ts";
import { findLastDelivered, findStoredRates, type StoredRate } from "./earlier-rates.ts";
import { askFeed, type Feed } from "./feed-reply.ts";
import { isSuspectJump, LARGEST_MOVE } from "./jumps.ts";
import { changeRates, type NewRate, saveLiveRates } from "./rate-writes.ts";
import { describeSkipped } from "./reading/skipped.ts";

const HOURLY_KEPT_MS = 3 * 86_400_000;

const REFUSALS = {
  outdated: "rates ignored: older than the stored ones",
  corrected: "rates ignored: a file has corrected these figures",
  jump: `rates held back: over ${LARGEST_MOVE} times off the stored ones; import-rates loads a real jump`,
};
type Refused = { reason: keyof typeof REFUSALS; feed: string; codes: string[] };

export const refreshRatesJob: Job = {
  name: "refresh-rates",
  // Late in the hour, so that the last rates before a user's midnight are fresh.
  cron: "55 * * * *",
  atStart: true,
  run: (runtime) => refreshRates(runtime),
};

/** Reads every feed. One that fails is logged, and holds up no other. */
export async function refreshRates(runtime: Runtime, timeoutMs?: number): Promise<void> {
  const { RATES_FEED_URLS, CRYPTO_FEED_URLS } = runtime.settings;
  const replies = await Promise.all([
    ...RATES_FEED_URLS.map((address) => offersOf(runtime, { address, timeoutMs })),
    ...CRYPTO_FEED_URLS.map((address) => offersOf(runtime, { address, timeoutMs, coins: true })),
  ]);
  await changeRates(runtime.db, async (db) => {
    const now = runtime.clock();
    const { taken, refused } = await chooseRates(db, replies.flat(), now);
    for (const { reason, ...details } of refused) runtime.log.warn(details, REFUSALS[reason]);
    await saveLiveRates(db, taken, now);
    await forgetOldHours(db, now);
  });
}

async function offersOf({ clock, log }: Runtime, feed: Feed): Promise<NewRate[]> {
  const name = feedName(feed.address);
  try {
    const { offers, skipped } = await askFeed(feed, clock());
    log.info(
      { feed: name, rates: offers.length, skipped: describeSkipped(skipped) },
      "rate feed read",
    );
    return offers;
  } catch (error) {
    const why = error instanceof FeedFailure ? { problem: error.message } : { err: error };
    log.warn({ feed: name, ...why }, "rate feed failed");
    return [];
  }
}

/** `offers` come in the feeds' order, and the first sound one settles its code. */
async function chooseRates(
  db: Queryable,
  offers: readonly NewRate[],
  now: Date,
): Promise<{ taken: NewRate[]; refused: Refused[] }> {
  const today = utcDateOf(now);
  const open = new Set(offers.map(({ code }) => code));
  const current = await findStoredRates(db, [...open], "last", lte(rates.date, today));
  const early = await findStoredRates(db, [...open], "last", eq(rates.date, shiftDays(today, 1)));
  const delivered = await findLastDelivered(db);

  const taken: NewRate[] = [];
  const refused = new Map<string, Refused>();
  for (const offer of offers) {
    const { code, source: feed } = offer;
    if (!open.has(code)) continue;
    // A file's rate for tomorrow is not in force yet, so it stands in the way of none for today.
    const next = early.get(code);
    const stored = next && (next.live || next.date === offer.date) ? next : current.get(code);
    const reason = stored && refusalOf(offer, stored, delivered.get(code));
    if (reason) {
      const group = refused.get(reason + feed) ?? { reason, feed, codes: [] };
      group.codes.push(code);
      refused.set(reason + feed, group);
    } else if (!stored || !isRepeat(offer, stored)) taken.push(offer);
    // If a later feed replaced a correction, the wrong figure would be let in an hour on.
    if (!reason || reason === "corrected") open.delete(code);
  }
  return { taken, refused: [...refused.values()] };
}

function refusalOf(
  offer: NewRate,
  stored: StoredRate,
  lastDelivered: DecimalText | undefined,
): Refused["reason"] | undefined {
  if (offer.date < stored.date) return "outdated";
  const isEarlier = offer.date === stored.date && new Date(offer.asOf) < stored.asOf;
  if (stored.live && isEarlier) return "outdated";
  if (!stored.live && offer.rate === lastDelivered && offer.rate !== stored.rate)
    return "corrected";
  return isSuspectJump(offer, stored.rate) ? "jump" : undefined;
}

/** Storing a daily feed's reply again would only empty every server's cache each hour. */
function isRepeat({ date, rate, asOf }: NewRate, stored: StoredRate): boolean {
  return (
    stored.live &&
    date === stored.date &&
    rate === stored.rate &&
    asOf === stored.asOf.toISOString()
  );
}

/** A code's last delivery stays, to tell a feed that repeats a corrected figure. */
async function forgetOldHours(db: Queryable, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - HOURLY_KEPT_MS).toISOString();
  await db.execute(sql`
    delete from ${hourlyRates} as aged where fetched_at < ${cutoff}
    and fetched_at < (select max(fetched_at) from ${hourlyRates} where code = aged.code)`);
}
