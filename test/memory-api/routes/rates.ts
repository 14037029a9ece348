import { RATE_BASE, rateEndpoints } from "@homesum/domain/rates/schemas.ts";
import { defineUserRoute } from "../route.ts";

/** Replaces the rates of `date`. `rates` maps a currency code to its units per 1 USD. */
export function saveRates({ rateHistories, clock }, date, rates) {
  const origin = {
    source: "test",
    live: false,
    asOf: `${date}T00:00:00Z`,
    fetchedAt: clock().toISOString(),
  };
  for (const [code, rate] of Object.entries(rates)) {
    const otherDates = rateHistories.get(code)?.dated.filter((row) => row.date !== date) ?? [];
    const dated = [...otherDates, { code, rate, date, ...origin }];
    dated.sort((a, b) => a.date.localeCompare(b.date));
    rateHistories.set(code, { dated, hourly: [] });
  }
}

function listRates({ store, book, today }, { query }) {
  const getRate = book(query.on ?? today);
  const codes = [...store.rateHistories.keys()].sort();
  return { base: RATE_BASE, items: codes.flatMap((code) => getRate(code) ?? []) };
}

export const rateRoutes = [defineUserRoute(rateEndpoints.latest, listRates)];
