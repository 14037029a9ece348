import { describeCurrency } from "../currencies/catalogue.ts";
import { daysBetween, type PlainDate } from "../dates/plain-date.ts";
import type { RateSnapshot } from "./schemas.ts";

/** Fiat markets close for weekends and holidays; crypto markets never do. */
const FRESH_DAYS = { crypto: 2, fiat: 5, metal: 5 };

export function isStale(rate: RateSnapshot, today: PlainDate): boolean {
  return daysBetween(rate.date, today) > FRESH_DAYS[describeCurrency(rate.code).kind];
}
