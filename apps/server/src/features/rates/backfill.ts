import { createHash } from "node:crypto";
import type { Queryable } from "@homesum/database/connection.ts";
import { backfilledDays, rates } from "@homesum/database/tables/rates.ts";
import {
  daysBetween,
  type PlainDate,
  shiftDays,
  utcDateOf,
} from "@homesum/domain/dates/plain-date.ts";
import { SAMPLE_SOURCE } from "@homesum/domain/rates/schemas.ts";
import { eq, gt, lte, ne } from "drizzle-orm";
import { FeedFailure } from "../../services/rate-feed.ts";
import { findStoredRates } from "./earlier-rates.ts";
import { askHistory, type HistoryFeed } from "./history-feed.ts";
import { isSuspectJump } from "./jumps.ts";
import { changeRates, type NewRate, saveDatedRates } from "./rate-writes.ts";

export type BackfillResult = {
  ratesAdded: number;
  daysAnswered: number;
  daysNotFound: number;
  /** In this run or an earlier one. If not, its address may be wrong. */
  hasEverAnswered: boolean;
  heldBack: Set<string>;
  failures: { date: PlainDate; problem: string }[];
};

const MOST_FAILURES_IN_A_ROW = 5;

/** A day this recent with no rates of its own may be unpublished yet, and not a holiday. */
const DAYS_TO_PUBLISH = 2;

/** Adds missing rates from `from` to yesterday and replaces none. Each day is saved as it comes. */
export async function backfillRates(
  db: Queryable,
  history: HistoryFeed,
  from: PlainDate,
  onProgress?: (done: number, total: number) => void,
): Promise<BackfillResult> {
  const feed = createHash("sha256").update(history.template).digest("hex");
  const today = utcDateOf(history.clock());
  const done = datesOf(await db.select().from(backfilledDays).where(eq(backfilledDays.feed, feed)));
  const days = (await daysInTurn(db, from, today)).filter((date) => !done.has(date));
  const result: BackfillResult = {
    ratesAdded: 0,
    daysAnswered: 0,
    daysNotFound: 0,
    hasEverAnswered: done.size > 0,
    heldBack: new Set(),
    failures: [],
  };
  const offered = new Set<string>();

  /** Tells whether the day needs no further asking. */
  async function fill(date: PlainDate): Promise<boolean> {
    const stored = await findStoredRates(db, [...offered], "last", eq(rates.date, date));
    if (offered.size > 0 && stored.size === offered.size) return true;
    const offers = await askHistory(history, date);
    if (offers.length === 0) {
      result.daysNotFound += 1;
      return false;
    }
    const { added, heldBack } = await addMissingRates(db, offers, history.clock());
    for (const { code } of offers) offered.add(code);
    for (const code of heldBack) result.heldBack.add(code);
    result.hasEverAnswered = true;
    result.daysAnswered += 1;
    result.ratesAdded += added;
    const isFinal =
      offers.some((offer) => offer.date === date) || daysBetween(date, today) > DAYS_TO_PUBLISH;
    return isFinal && heldBack.length === 0;
  }

  let failuresInARow = 0;
  for (const [index, date] of days.entries()) {
    try {
      if (await fill(date))
        await db.insert(backfilledDays).values({ feed, date }).onConflictDoNothing();
      failuresInARow = 0;
    } catch (error) {
      if (!(error instanceof FeedFailure)) throw error;
      result.failures.push({ date, problem: error.message });
      failuresInARow += 1;
      if (failuresInARow === MOST_FAILURES_IN_A_ROW || error.status === 429) break;
    }
    onProgress?.(index + 1, days.length);
  }
  return result;
}

/** Newest first. Days that have some rates come last, when it is known which codes the feed has. */
async function daysInTurn(db: Queryable, from: PlainDate, today: PlainDate): Promise<PlainDate[]> {
  const begun = datesOf(
    await db
      .selectDistinct({ date: rates.date })
      .from(rates)
      .where(ne(rates.source, SAMPLE_SOURCE)),
  );
  return Array.from({ length: daysBetween(from, today) }, (_, back) =>
    shiftDays(today, -1 - back),
  ).sort((a, b) => Number(begun.has(a)) - Number(begun.has(b)));
}

function datesOf(rows: readonly { date: PlainDate }[]): Set<PlainDate> {
  return new Set(rows.map(({ date }) => date));
}

function addMissingRates(
  db: Queryable,
  offers: readonly NewRate[],
  now: Date,
): Promise<{ added: number; heldBack: string[] }> {
  return changeRates(db, async (locked) => {
    const missing: NewRate[] = [];
    const heldBack: string[] = [];
    for (const date of new Set(offers.map((offer) => offer.date))) {
      const ofDate = offers.filter((offer) => offer.date === date);
      const codes = ofDate.map(({ code }) => code);
      const before = await findStoredRates(locked, codes, "last", lte(rates.date, date));
      const after = await findStoredRates(locked, codes, "first", gt(rates.date, date));
      for (const offer of ofDate) {
        const around = [before, after].flatMap((stored) => stored.get(offer.code) ?? []);
        if (around[0]?.date === date) continue;
        // Around a redenomination, a true rate is near only one of the two.
        const isJump = around.length > 0 && around.every(({ rate }) => isSuspectJump(offer, rate));
        if (isJump) heldBack.push(offer.code);
        else missing.push(offer);
      }
    }
    await saveDatedRates(locked, missing, now);
    return { added: missing.length, heldBack };
  });
}
