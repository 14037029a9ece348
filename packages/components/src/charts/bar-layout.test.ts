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
