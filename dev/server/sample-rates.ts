import { onlyRow, type Queryable } from "@homesum/database/connection.ts";
import { rateRevisions, rates } from "@homesum/database/tables/rates.ts";
import {
  daysBetween,
  type PlainDate,
  shiftDays,
  shiftMonths,
} from "@homesum/domain/dates/plain-date.ts";
import { dateInZone } from "@homesum/domain/dates/zones.ts";
import { SAMPLE_SOURCE } from "@homesum/domain/rates/schemas.ts";
import { changeRates, saveDatedRates } from "@homesum/server/features/rates/rate-writes.ts";
import type { Runtime } from "@homesum/server/runtime.ts";
import { eq, ne, sum } from "drizzle-orm";
import { sampleRatesOn } from "./sample-market.ts";

const MONTHS_OF_HISTORY = 38;

/** A day begins here first, so every user's today has a rate of its own. */
const EARLIEST_ZONE = "Pacific/Kiritimati";

const lastChecked = new WeakMap<Runtime, string>();

/**
 * Keeps made-up rates up to today, and removes them once a feed is set or a real rate is stored.
 * While neither the day nor a rate has changed, a call costs one small query.
 */
export async function keepSampleRates(runtime: Runtime): Promise<void> {
  const { RATES_FEED_URLS, CRYPTO_FEED_URLS } = runtime.settings;
  const now = runtime.clock();
  const today = dateInZone(now, EARLIEST_ZONE);
  const { changes } = onlyRow(
    await runtime.db.select({ changes: sum(rateRevisions.revision) }).from(rateRevisions),
  );
  const state = `${today} ${changes}`;
  if (lastChecked.get(runtime) === state) return;

  const hasFeed = RATES_FEED_URLS.length + CRYPTO_FEED_URLS.length > 0;
  await changeRates(runtime.db, async (db) => {
    const [real] = await db.select().from(rates).where(ne(rates.source, SAMPLE_SOURCE)).limit(1);
    if (real || hasFeed) await db.delete(rates).where(eq(rates.source, SAMPLE_SOURCE));
    else await addMissingDays(db, today, now);
  });
  lastChecked.set(runtime, state);
}

async function addMissingDays(db: Queryable, today: PlainDate, now: Date): Promise<void> {
  const rows = await db.selectDistinct({ date: rates.date }).from(rates);
  const stored = new Set(rows.map(({ date }) => date));
  const first = shiftMonths(today, -MONTHS_OF_HISTORY);
  const samples = Array.from({ length: daysBetween(first, today) + 1 }, (_, day) =>
    shiftDays(first, day),
  )
    .filter((date) => !stored.has(date))
    .flatMap((date) => {
      const asOf = new Date(Math.min(Date.parse(date), now.getTime())).toISOString();
      return sampleRatesOn(date).map(({ code, rate }) => ({
        code,
        rate,
        date,
        asOf,
        source: SAMPLE_SOURCE,
      }));
    });
  await saveDatedRates(db, samples, now);
}
