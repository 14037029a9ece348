import { shiftDays, utcDateOf } from "@homesum/domain/dates/plain-date.ts";
import { downloadFeed, FeedFailure, feedName } from "../../services/rate-feed.ts";
import type { NewRate } from "./rate-writes.ts";
import { readRates } from "./reading/read-rates.ts";
import type { Skipped } from "./reading/skipped.ts";
import { UnreadableRates } from "./reading/unreadable.ts";

export type Feed = { address: string; coins?: boolean; timeoutMs?: number };

/** The newest rate of each code in a feed's reply. Throws `FeedFailure`. */
export async function askFeed(
  { address, coins, timeoutMs }: Feed,
  now: Date,
): Promise<{ offers: NewRate[]; skipped: Skipped }> {
  const { dates, ratesOn, skipped } = await downloadFeed(address, timeoutMs)
    .then((bytes) => readRates(bytes, { coins }))
    .catch((error: unknown) => {
      throw error instanceof UnreadableRates ? new FeedFailure(error.problem) : error;
    });

  // A feed east of Greenwich may be a day ahead. A later date would outrank every rate until then.
  const ahead = dates.find((date) => date > shiftDays(utcDateOf(now), 1));
  if (ahead) throw new FeedFailure(`The reply is dated ${ahead}, in the future.`);

  const source = feedName(address);
  const newest = new Map<string, NewRate>();
  for (const date of dates) {
    for (const rate of ratesOn(date)) {
      const asOf = new Date(rate.asOf) > now ? now.toISOString() : rate.asOf;
      newest.set(rate.code, { ...rate, source, asOf });
    }
  }
  return { offers: [...newest.values()], skipped };
}
