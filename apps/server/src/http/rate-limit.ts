import { Refusal } from "@homesum/domain/api/refusal.ts";
import type { Context } from "hono";
import { RateLimiterMemory, type RateLimiterRes } from "rate-limiter-flexible";

/** Counted on each server process. */
export type RateLimit = { requests: number; seconds: number };

/** Counts a request under `key`, and refuses it past the limit. */
export function requestCounter(limit: RateLimit): (context: Context, key: string) => Promise<void> {
  const limiter = new RateLimiterMemory({ points: limit.requests, duration: limit.seconds });
  return async (context, key) => {
    await limiter.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
      const seconds = Math.ceil(msBeforeNext / 1000);
      context.header("Retry-After", String(seconds));
      throw new Refusal(429, "rate_limited", `Too many requests. Try again in ${seconds} s.`);
    });
  };
}
