import { readTypedAmount } from "@homesum/domain/money/typed-amount.ts";
import fc from "fast-check";
import { expect, test } from "vitest";

const regions = fc.constantFrom({ decimal: ".", group: "," }, { decimal: ",", group: "." });
const digitStrings = fc.stringMatching(/^\d{1,8}$/);
const amountLikeTexts = fc.string({ unit: fc.constantFrom(..."0011223456789..,, '-+()$€") });

function getSignificantDigits(text) {
  return text.replace(/\D/g, "").replace(/^0+|0+$/g, "");
}

test("any text is read as a plain decimal or rejected", () => {
  const texts = fc.oneof(amountLikeTexts, fc.string({ unit: "binary" }));
  fc.assert(
    fc.property(texts, regions, (text, region) => {
      expect(String(readTypedAmount(text, region))).toMatch(/^(null|-?\d+(\.\d+)?)$/);
    }),
    { numRuns: 2000 },
  );
});

test("an accepted text keeps all of its significant digits", () => {
  fc.assert(
    fc.property(amountLikeTexts, regions, (text, region) => {
      const amount = readTypedAmount(text, region);
      fc.pre(amount !== null);
      expect(getSignificantDigits(amount)).toBe(getSignificantDigits(text));
    }),
    { numRuns: 1000 },
  );
});

test("a letter or an operator between digits is rejected", () => {
  const separators = fc.constantFrom(..."ekxO/*+-_%$\0");
  fc.assert(
    fc.property(
      digitStrings,
      separators,
      digitStrings,
      regions,
      (left, separator, right, region) => {
        expect(readTypedAmount(left + separator + right, region)).toBeNull();
      },
    ),
  );
});
