import { GROUPINGS, splitIntoPeriods } from "@homesum/domain/dates/periods.ts";
import { FIRST_DATE, shiftDays } from "@homesum/domain/dates/plain-date.ts";
import fc from "fast-check";
import { expect, test } from "vitest";
import { computeDateTicks } from "./date-axis.ts";

function listPointDates(from, to, grouping) {
  const periodEnds = splitIntoPeriods({ from, to }, grouping).map((period) => period.to);
  return [...new Set([from, ...periodEnds])];
}

const axes = fc
  .record({
    from: fc.nat(21_000).map((dayOffset) => shiftDays(FIRST_DATE, dayOffset)),
    dayCount: fc.oneof(fc.nat(40), fc.nat(800), fc.nat(4000)),
    grouping: fc.constantFrom(...GROUPINGS),
    width: fc.integer({ min: 140, max: 460 }),
  })
  .map(({ from, dayCount, grouping, width }) => {
    const dates = listPointDates(from, shiftDays(from, dayCount), grouping);
    return { dates, width, ticks: computeDateTicks(dates, grouping, width) };
  });

function assertForAllAxes(assertion) {
  fc.assert(fc.property(axes, assertion), { numRuns: 300 });
}

test.each([
  ["2027-01-07", "2027-01-07", "day", "7 Jan"],
  ["2026-12-31", "2027-01-07", "day", "1 Jan, 3 Jan, 5 Jan, 7 Jan"],
  ["2026-12-07", "2027-01-07", "day", "10 Dec, 17 Dec, 24 Dec, 31 Dec, 7 Jan"],
  ["2026-01-07", "2027-01-07", "day", "Mar, May, Jul, Sep, Nov, Jan ’27"],
  ["2017-01-07", "2027-01-07", "day", "2018, 2020, 2022, 2024, 2026"],
  ["2026-09-30", "2026-12-31", "month", "Sep, Oct, Nov, Dec"],
  ["2023-12-31", "2026-12-31", "year", "2023, 2024, 2025, 2026"],
  ["2024-01-06", "2027-01-07", "year", "2024, 2025, 2026"],
  ["1970-01-01", "2027-01-07", "year", "1970, 1980, 1990, 2000, 2010, 2020"],
])("labels %s to %s by %s", (from, to, grouping, expected) => {
  const ticks = computeDateTicks(listPointDates(from, to, grouping), grouping, 296, 330);
  expect(ticks.map((tick) => tick.label).join(", ")).toBe(expected);
});

test("labels never overlap", () => {
  assertForAllAxes(({ ticks }) => {
    for (const [index, tick] of ticks.slice(1).entries()) {
      expect(tick.left).toBeGreaterThanOrEqual(ticks[index].left + ticks[index].width);
    }
  });
});

test("labels extend at most 10 points past the chart", () => {
  assertForAllAxes(({ width, ticks }) => {
    expect(ticks[0].left).toBeGreaterThanOrEqual(-10);
    expect(ticks.at(-1).left + ticks.at(-1).width).toBeLessThanOrEqual(width + 10);
  });
});

test("every tick is on a plotted date", () => {
  assertForAllAxes(({ dates, ticks }) => {
    expect(ticks.filter((tick) => !dates.includes(tick.date))).toEqual([]);
  });
});
