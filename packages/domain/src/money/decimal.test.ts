import fc from "fast-check";
import { expect, test } from "vitest";
import { Exact, toText } from "./decimal.ts";

test("toText rounds and pads to the given decimals as decimal.js does", () => {
  const values = fc
    .tuple(fc.bigInt(), fc.integer({ min: -40, max: 5 }))
    .map(([digits, exponent]) => new Exact(`${digits}e${exponent}`));
  fc.assert(
    fc.property(values, fc.nat(18), (value, decimals) => {
      expect(toText(value, decimals)).toBe(value.toDecimalPlaces(decimals).toFixed(decimals));
    }),
  );
});

test("toText omits the sign of a negative value that rounds to zero", () => {
  expect(toText(new Exact("-0.004"), 2)).toBe("0.00");
});
