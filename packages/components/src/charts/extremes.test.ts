import { expect, test } from "vitest";
import { findExtremes } from "./extremes.ts";

test("compares amounts numerically", () => {
  expect(findExtremes(["9.00", "-20.50", "100.00", "-3.00"])).toEqual({
    min: "-20.50",
    max: "100.00",
  });
});

test("distinguishes amounts that are equal in floating point", () => {
  const [min, middle, max] = ["01", "02", "03"].map((cents) => `99999999999999999999.${cents}`);
  expect(findExtremes([middle, max, min])).toEqual({ min, max });
});
