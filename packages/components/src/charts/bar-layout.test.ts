import { shiftMonths } from "@homesum/domain/dates/plain-date.ts";
import { expect, test } from "vitest";
import { computeBarLayout } from "./bar-layout.ts";
import { PLOT_HEIGHT } from "./line-layout.ts";

const data = {
  currency: "EUR",
  grouping: "month",
  dates: ["2027-02-01", "2027-03-01"],
  series: [{ label: "Income", tone: "accent", variant: "solid", values: ["900.00", "1000.00"] }],
};
const layout = computeBarLayout(data, 300, () => []);

test("bar heights are proportional to the amounts", () => {
  const [first, second] = layout.series[0].points.map(({ y }) => PLOT_HEIGHT - y);
  expect(first / second).toBeCloseTo(0.9);
});

test("each date label is centered under its band", () => {
  const centers = layout.dateTicks.map(({ left, width }) => left + width / 2);
  expect(centers).toEqual([0.25 * layout.plotWidth, 0.75 * layout.plotWidth]);
});

test.each([
  [330, "Aug, Sep, Oct, Nov, Dec, Jan ’27"],
  [260, "Sep, Nov, Jan ’27"],
])("the date labels reach the last month in a chart %i points wide", (chartWidth, expected) => {
  const dates = [0, 1, 2, 3, 4, 5].map((monthOffset) => shiftMonths("2026-08-01", monthOffset));
  const { dateTicks } = computeBarLayout({ ...data, dates, series: [] }, chartWidth, () => []);
  expect(dateTicks.map((tick) => tick.label).join(", ")).toBe(expected);
});
