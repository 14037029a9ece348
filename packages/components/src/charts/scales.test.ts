import { Exact } from "@homesum/domain/money/decimal.ts";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createDateScale, createValueScale, findNearestIndex } from "./scales.ts";

test("x is proportional to elapsed days, also across a clock change", () => {
  const dates = ["2026-03-07", "2026-03-09", "2026-03-15"];
  expect(dates.map(createDateScale(dates, 200))).toEqual([0, 50, 200]);
});

test("a single date is centered", () => {
  expect(createDateScale(["2027-01-07"], 200)("2027-01-07")).toBe(100);
});

test("y runs from the last tick at the top to the first at the bottom", () => {
  const getY = createValueScale([new Exact(-100), new Exact(300)], 200);
  expect(["300", "0", "-100"].map(getY)).toEqual([0, 150, 200]);
});

test("findNearestIndex finds the smallest distance to the target", () => {
  const ascendingPositions = fc
    .uniqueArray(fc.nat(500), { minLength: 1, maxLength: 100 })
    .map((positions) => positions.sort((left, right) => left - right));
  fc.assert(
    fc.property(ascendingPositions, fc.integer({ min: -50, max: 550 }), (positions, target) => {
      const distances = positions.map((position) => Math.abs(position - target));
      expect(distances[findNearestIndex(positions, target)]).toBe(Math.min(...distances));
    }),
  );
});
