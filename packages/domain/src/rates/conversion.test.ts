import fc from "fast-check";
import { expect, test } from "vitest";
import { convert, dayRatesOf, figureIn } from "./conversion.ts";

test("an exact half rounds up for an amount of 20 whole digits at a rate of 12", () => {
  const oddIntegers = fc.bigInt(10n ** 17n, 10n ** 18n).map((half) => 2n * half + 1n);
  const targetRate = 999_999_999_999n;
  fc.assert(
    fc.property(oddIntegers, fc.constantFrom(3n, 7n, 13n), (oddInteger, factor) => {
      const rates = dayRatesOf([
        { code: "BTC", rate: String(2n * factor) },
        { code: "VND", rate: String(targetRate) },
      ]);
      const converted = convert(String(oddInteger * factor), "BTC", "VND", rates);
      expect(figureIn(converted, "VND")).toBe(String((oddInteger * targetRate + 1n) / 2n));
    }),
  );
});
