import type { RateHistory } from "@homesum/domain/rates/rate-book.ts";
import { LRUCache } from "lru-cache";

type CachedHistory = RateHistory & { revision: number };

/** Each code's rates, kept between requests and checked against its revision on every read. */
export type RateCache = LRUCache<string, CachedHistory>;

const MOST_RATES_KEPT = 150_000;

export function newRateCache(): RateCache {
  return new LRUCache({
    maxSize: MOST_RATES_KEPT,
    sizeCalculation: ({ dated, hourly }) => 1 + dated.length + hourly.length,
  });
}
