import fc from "fast-check";
import { expect, test } from "vitest";
import { dropGuardDigits, Exact, roundTo, toText } from "./decimal.ts";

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

test("roundTo ignores the same guard digits as dropGuardDigits", () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer({ min: -9, max: 9 }), (cents, noise) => {
      const nearHalf = new Exact(cents).plus("0.5").div(100).plus(`${noise}e-31`);
      expect(roundTo(nearHalf, 2).eq(dropGuardDigits(nearHalf).toDecimalPlaces(2))).toBe(true);
    }),
  );
});
