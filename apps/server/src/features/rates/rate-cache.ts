import type { RateHistory } from "@homesum/domain/rates/rate-book.ts";
import type { LatestRates } from "@homesum/domain/rates/schemas.ts";
import { LRUCache } from "lru-cache";

/** Kept between requests. Every read checks an entry against the revisions in the database. */
export type RateCache = {
  /** By currency code. */
  histories: LRUCache<string, RateHistory & { revision: number }>;
  /** History reads in flight, which concurrent requests share. */
  pendingReads: Map<string, Promise<RateHistory>>;
  /** By the sum of all revisions, the requested date and the user's day. */
  listings: LRUCache<string, LatestRates>;
};

const MAX_HISTORY_RATE_COUNT = 150_000;
const MAX_LISTED_RATE_COUNT = 15_000;

export function newRateCache(): RateCache {
  return {
    histories: new LRUCache({
      maxSize: MAX_HISTORY_RATE_COUNT,
      sizeCalculation: ({ dated, hourly }) => 1 + dated.length + hourly.length,
    }),
    pendingReads: new Map(),
    listings: new LRUCache({
      maxSize: MAX_LISTED_RATE_COUNT,
      sizeCalculation: ({ items }) => 1 + items.length,
    }),
  };
}
