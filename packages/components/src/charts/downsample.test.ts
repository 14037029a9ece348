import fc from "fast-check";
import { expect, test } from "vitest";
import { downsamplePoints } from "./downsample.ts";

const samples = fc
  .tuple(
    fc.array(fc.integer(), { minLength: 1, maxLength: 1000, size: "max" }),
    fc.integer({ min: 4, max: 370 }),
  )
  .map(([values, maxCount]) => {
    const points = values.map((y, x) => ({ x, y }));
    return { points, maxCount, result: downsamplePoints(points, maxCount) };
  });

function assertForAllSamples(assertion) {
  fc.assert(fc.property(samples, assertion));
}

function getYRange(points) {
  const values = points.map((point) => point.y);
  return [Math.min(...values), Math.max(...values)];
}

test("returns at most maxCount points", () => {
  assertForAllSamples(({ maxCount, result }) => {
    expect(result.length).toBeLessThanOrEqual(maxCount);
  });
});

test("returns a subsequence of the input", () => {
  assertForAllSamples(({ points, result }) => {
    expect(result).toEqual(points.filter((point) => result.includes(point)));
  });
});

test("keeps the first and last points", () => {
  assertForAllSamples(({ points, result }) => {
    expect([result[0], result.at(-1)]).toEqual([points[0], points.at(-1)]);
  });
});

test("keeps the minimum and maximum", () => {
  assertForAllSamples(({ points, result }) => {
    expect(getYRange(result)).toEqual(getYRange(points));
  });
});

test("keeps a one-day spike in every month of ten years", () => {
  const points = Array.from({ length: 3650 }, (_, x) => ({ x, y: x % 30 === 7 ? x : 0 }));
  const isSpike = (point) => point.y > 0;
  expect(downsamplePoints(points, 370).filter(isSpike)).toEqual(points.filter(isSpike));
});

test("keeps every point of an input within maxCount", () => {
  const points = Array.from({ length: 370 }, (_, x) => ({ x, y: 0 }));
  expect(downsamplePoints(points, 370)).toEqual(points);
});
