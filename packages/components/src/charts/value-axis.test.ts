import { Exact } from "@homesum/domain/money/decimal.ts";
import fc from "fast-check";
import { expect, test } from "vitest";
import { computeValueTicks, formatValueTicks } from "./value-axis.ts";

const US_MARKS = { decimal: ".", group: "," };
const SUFFIXES = ["k", "M", "B", "T"];

const minorUnits = fc
  .integer({ min: 0, max: 30 })
  .chain((digitCount) => fc.bigInt(0n, 10n ** BigInt(digitCount)));

const axes = fc
  .tuple(minorUnits, fc.constantFrom(1n, -1n), minorUnits, fc.constantFrom(0, 2, 3, 8))
  .map(([start, sign, span, decimals]) => {
    const min = new Exact(`${start * sign}e-${decimals}`);
    const max = min.plus(`${span}e-${decimals}`);
    return { min, max, decimals, ticks: computeValueTicks(min, max, decimals) };
  });

function assertForAllAxes(assertion) {
  fc.assert(fc.property(axes, assertion), { numRuns: 500 });
}

function parseLabel(label) {
  const digits = label.replace("−", "-").replaceAll(",", "");
  return new Exact(digits.replace(/[kMBT]/, (suffix) => `e${3 * (SUFFIXES.indexOf(suffix) + 1)}`));
}

test.each([
  ["a year in EUR", "27480.10", "40510.00", 2, "25k 30k 35k 40k 45k"],
  ["a small change", "39201.10", "39212.51", 2, "39,200 39,205 39,210 39,215"],
  ["totals across zero", "-684.20", "1200", 2, "−1k −500 0 500 1k 1.5k"],
  ["a flat line", "5000", "5000", 2, "4.6k 4.8k 5k 5.2k 5.4k"],
  ["a flat line at zero", "0", "0", 0, "0 1"],
  ["VND", "760000000", "1120000000", 0, "700M 800M 900M 1B 1.1B 1.2B"],
  ["BTC", "0.4182", "0.4466", 8, "0.41 0.42 0.43 0.44 0.45"],
  ["totals past the last suffix", "0", "2e18", 2, "0 500e15 1e18 1.5e18 2e18"],
])("labels the axis for %s", (_title, min, max, decimals, expected) => {
  const ticks = computeValueTicks(new Exact(min), new Exact(max), decimals);
  expect(formatValueTicks(ticks, US_MARKS, SUFFIXES).join(" ")).toBe(expected);
});

test("labels use the region's decimal separator", () => {
  const ticks = [new Exact(1_500_000), new Exact(2_000_000)];
  expect(formatValueTicks(ticks, { decimal: ",", group: "." }, SUFFIXES)).toEqual(["1,5M", "2M"]);
});

test("the ticks enclose the values", () => {
  assertForAllAxes(({ min, max, ticks }) => {
    expect(ticks[0].lte(min)).toBe(true);
    expect(ticks.at(-1).gte(max)).toBe(true);
  });
});

test("there are 2 to 6 ticks", () => {
  assertForAllAxes(({ ticks }) => {
    expect(ticks.length).toBeGreaterThanOrEqual(2);
    expect(ticks.length).toBeLessThanOrEqual(6);
  });
});

test("the ticks are consecutive multiples of 1, 2 or 5 times a power of ten", () => {
  assertForAllAxes(({ ticks }) => {
    const step = ticks[1].minus(ticks[0]);
    expect(step.toExponential()).toMatch(/^[125]e/);
    expect(ticks[0].mod(step).isZero()).toBe(true);
    expect(ticks.every((tick, index) => tick.eq(ticks[0].plus(step.times(index))))).toBe(true);
  });
});

test("no tick is finer than the currency's minor unit", () => {
  assertForAllAxes(({ decimals, ticks }) => {
    for (const tick of ticks) expect(tick.decimalPlaces()).toBeLessThanOrEqual(decimals);
  });
});

test("each label parses back to its tick exactly", () => {
  assertForAllAxes(({ ticks }) => {
    const labels = formatValueTicks(ticks, US_MARKS, SUFFIXES);
    expect(labels.map((label) => parseLabel(label).toFixed())).toEqual(
      ticks.map((tick) => tick.toFixed()),
    );
  });
});

test("no label is longer than 12 characters", () => {
  assertForAllAxes(({ ticks }) => {
    for (const label of formatValueTicks(ticks, US_MARKS, SUFFIXES)) {
      expect(label.length).toBeLessThanOrEqual(12);
    }
  });
});
