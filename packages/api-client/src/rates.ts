import type { PlainDate } from "@homesum/domain/dates/plain-date.ts";
import { type DayRates, dayRatesOf } from "@homesum/domain/rates/conversion.ts";
import { type LatestRates, rateEndpoints } from "@homesum/domain/rates/schemas.ts";
import { type Reading, useRead } from "./reading.ts";

const HOUR_MS = 3_600_000;

const toDayRates = ({ items }: LatestRates): DayRates => dayRatesOf(items);

/** Today's rates, or those of a past day. */
export function useDayRates(on?: PlainDate): Reading<DayRates> {
  const meta = { offline: on ? "never" : "first", outlivesWrites: true } as const;
  return useRead(
    rateEndpoints.latest,
    { query: { on } },
    { select: toDayRates, staleTime: HOUR_MS, meta },
  );
}
