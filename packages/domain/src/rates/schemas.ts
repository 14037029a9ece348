import { z } from "zod";
import { endpoint } from "../api/endpoint.ts";
import { currencyField, dateField, decimalValue, instantField } from "../api/fields.ts";

export const RATE_BASE = "USD";

/** The `source` of made-up rates, which the app labels as such. */
export const SAMPLE_SOURCE = "sample";

const rateSnapshotSchema = z
  .object({
    code: currencyField,
    /** Units of `code` per 1 USD. */
    rate: decimalValue,
    date: dateField,
    source: z.string(),
    /** The time of the rate itself: midnight UTC where its source gave only a date. */
    asOf: instantField,
    fetchedAt: instantField,
    /** From an hourly feed, so that for today and yesterday it counts by when it arrived. */
    live: z.boolean(),
  })
  .meta({ id: "RateSnapshot" });
export type RateSnapshot = z.infer<typeof rateSnapshotSchema>;

const latestRatesSchema = z.object({
  base: z.literal(RATE_BASE),
  items: z.array(rateSnapshotSchema),
});
export type LatestRates = z.infer<typeof latestRatesSchema>;

export const rateEndpoints = {
  latest: endpoint({
    method: "get",
    path: "/rates/latest",
    summary: "The rate of every currency today, or on another day",
    query: z.object({ on: dateField.optional() }),
    reply: latestRatesSchema,
  }),
};
