import type { PlainDate } from "@homesum/domain/dates/plain-date.ts";
import { FeedFailure } from "../../services/rate-feed.ts";
import { askFeed } from "./feed-reply.ts";
import type { NewRate } from "./rate-writes.ts";

export type HistoryFeed = {
  /** An address that holds `{date}`. */
  template: string;
  clock: () => Date;
  wait: (seconds: number) => Promise<void>;
};

const MOST_WAITS = 8;
const FIRST_WAIT_SECONDS = 2;
const LONGEST_WAIT_SECONDS = 3600;

/** The rates in force on a past day, or none if the feed lacks it. Waits as each 429 asks. */
export async function askHistory(
  { template, clock, wait }: HistoryFeed,
  date: PlainDate,
): Promise<NewRate[]> {
  const address = template.replaceAll("{date}", date);
  for (let waits = 0; ; waits += 1) {
    try {
      const { offers } = await askFeed({ address }, clock());
      const later = offers.find((offer) => offer.date > date);
      if (later) throw new FeedFailure(`The feed answered with the rates of ${later.date}.`);
      return offers;
    } catch (error) {
      if (!(error instanceof FeedFailure)) throw error;
      if (error.status === 404) return [];
      const seconds = secondsAsked(error, clock()) ?? FIRST_WAIT_SECONDS * 2 ** waits;
      if (error.status !== 429 || waits === MOST_WAITS || seconds > LONGEST_WAIT_SECONDS)
        throw error;
      await wait(seconds);
    }
  }
}

/** Retry-After holds either seconds or a date. */
function secondsAsked({ retryAfter = "" }: FeedFailure, now: Date): number | undefined {
  const seconds = /^\d+(\.\d+)?$/.test(retryAfter)
    ? Number(retryAfter)
    : (Date.parse(retryAfter) - now.getTime()) / 1000;
  return Number.isNaN(seconds) ? undefined : Math.max(1, Math.ceil(seconds));
}
