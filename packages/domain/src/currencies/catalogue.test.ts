import { expect, test } from "vitest";
import { CATALOGUE, CODE_PATTERN, codeForTicker, describeCurrency } from "./catalogue.ts";

test("a code means one thing", () => {
  const codes = CATALOGUE.map(({ code }) => code);
  expect(new Set(codes).size).toBe(codes.length);
  expect(codes.filter((code) => !CODE_PATTERN.test(code))).toEqual([]);
  expect(CATALOGUE.filter(({ kind }) => kind === "crypto").length).toBeGreaterThanOrEqual(300);
});

test.each([
  ["EUR", "fiat", 2, 2],
  ["HUF", "fiat", 2, 2],
  ["VND", "fiat", 0, 2],
  ["KWD", "fiat", 3, 3],
  ["HRK", "fiat", 2, 2],
  ["XAU", "metal", 6, 6],
  ["BTC", "crypto", 8, 18],
  ["MYOWNCOIN", "crypto", 8, 18],
])(
  "%s is %s, rounds to %i decimals and takes %i",
  (code, kind, roundingDecimals, entryDecimals) => {
    expect(describeCurrency(code)).toMatchObject({ kind, roundingDecimals, entryDecimals });
  },
);

test("an ISO currency keeps its code from a coin with the same ticker", () => {
  expect(describeCurrency("MNT").name).toBe("Mongolian Tugrik");
  expect(describeCurrency(codeForTicker("MNT")).name).toBe("Mantle");
  expect(["BTC", "EUR", "XAU"].map(codeForTicker)).toEqual(["BTC", null, null]);
});
