import fc from "fast-check";
import { expect, test } from "vitest";
import { shiftDays } from "../dates/plain-date.ts";
import { Exact, sumOf } from "../money/decimal.ts";
import { buildNetWorthSeries, computeTotalsWithoutFx, summarizePoint } from "./chart-series.ts";

const START_DATE = "2026-12-31";
const NO_CHANGE = { balance: "0", fx: "0", added: "0", unpriced: [] };

function sumParts(changes, parts) {
  return sumOf(changes.flatMap((change) => parts.map((part) => change[part])));
}

/** Builds a reply by day, whose first point is the start. */
function buildHistory(startTotal, changes) {
  const points = [NO_CHANGE, ...changes].map((change, index) => ({
    ...change,
    date: shiftDays(START_DATE, index),
    total: sumParts(changes.slice(0, index), ["balance", "fx", "added"]).plus(startTotal).toFixed(),
  }));
  return { currency: "BTC", start: { date: START_DATE, total: startTotal }, points };
}

const amounts = fc
  .bigInt(-(10n ** 28n), 10n ** 28n)
  .map((units) => new Exact(`${units}e-8`).toFixed());
const changeLists = fc.array(
  fc.record({ balance: amounts, fx: amounts, added: amounts, unpriced: fc.constant([]) }),
);

test("the series begins with the start, whether or not the reply has a point for it", () => {
  const history = buildHistory("5", [{ ...NO_CHANGE, balance: "2" }]);
  const expected = { dates: [START_DATE, "2027-01-01"], totals: ["5", "7"] };
  for (const points of [history.points, history.points.slice(1)]) {
    expect(buildNetWorthSeries({ ...history, points }, "month")).toMatchObject(expected);
  }
});

test("a history without a start has no point to summarize", () => {
  const series = buildNetWorthSeries({ start: null, points: [] }, "day");
  expect(summarizePoint(series, 0)).toBeUndefined();
});

test("a total without exchange-rate moves is the start plus the other two parts", () => {
  fc.assert(
    fc.property(amounts, changeLists, (startTotal, changes) => {
      const series = buildNetWorthSeries(buildHistory(startTotal, changes), "day");
      const expected = series.dates.map((_, index) =>
        sumParts(changes.slice(0, index), ["balance", "added"]).plus(startTotal).toFixed(),
      );
      expect(computeTotalsWithoutFx(series)).toEqual(expected);
    }),
  );
});

test("the last point's change since the start is the sum of all parts", () => {
  fc.assert(
    fc.property(amounts, changeLists, (startTotal, changes) => {
      const series = buildNetWorthSeries(buildHistory(startTotal, changes), "day");
      expect(summarizePoint(series, changes.length).changeSinceStart.toFixed()).toBe(
        sumParts(changes, ["balance", "fx", "added"]).toFixed(),
      );
    }),
  );
});
