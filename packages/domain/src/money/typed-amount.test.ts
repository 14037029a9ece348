import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { CATALOGUE, describeCurrency } from "../currencies/catalogue.ts";
import { Exact } from "./decimal.ts";
import { writeAmount, writeForEditing } from "./format.ts";
import { findForeignCode, readTypedAmount } from "./typed-amount.ts";

const US = { decimal: ".", group: "," };
const GERMANY = { decimal: ",", group: "." };
const REGIONS = [
  US,
  GERMANY,
  { decimal: ",", group: "\u202f" },
  { decimal: ".", group: "’" },
  { decimal: "٫", group: "٬" },
];

describe.each(REGIONS)("where a thousand and a half is 1$group 000$decimal 5", (region) => {
  test.each([
    ["14,99", "14.99"],
    ["14.99", "14.99"],
    ["0,125", "0.125"],
    ["0.125", "0.125"],
    ["1 234,56", "1234.56"],
    ["1.234,56", "1234.56"],
    ["1,234.56", "1234.56"],
    ["1'234.56", "1234.56"],
    ["1 234,567", "1234.567"],
    ["1234,567", "1234.567"],
    ["1,250,000", "1250000"],
    ["1.250.000", "1250000"],
    ["1,25,000", "125000"],
    ["١٤٫٩٩", "14.99"],
    ["۱٬۲۵۰", "1250"],
    ["１２．５", "12.5"],
    [",5", "0.5"],
    ["5.", "5"],
    ["007", "7"],
    ["-0", "0"],
    ["−12,50", "-12.5"],
    ["(12.50)", "-12.5"],
    ["+3", "3"],
    ["€14,99", "14.99"],
    ["-$1,234.56", "-1234.56"],
    [" 90.00 eur\n", "90"],
    ["USD 12", "12"],
    ["R$ 5,10", "5.1"],
    ["1.123456789012345678", "1.123456789012345678"],
  ])("%j is %s", (typed, amount) => {
    expect(readTypedAmount(typed, region)).toBe(amount);
  });

  test.each([
    "",
    ".",
    "-",
    "abc",
    "1.5k",
    "2m",
    "1e5",
    "1,2,3",
    "1.23.4",
    "1,234.5.6",
    "12 34",
    "1,234 567",
    "5-3",
    "10²",
    "0,123,456",
  ])("%j is no amount", (typed) => expect(readTypedAmount(typed, region)).toBeNull());

  test("reading a written amount gives it back", () => {
    const currencies = fc.constantFrom("EUR", "JPY", "KWD", "XAU", "ETH", "1INCH");
    const digits = fc.oneof(fc.bigInt(-(10n ** 20n), 10n ** 20n), fc.bigInt(0n, 999_999n));
    fc.assert(
      fc.property(currencies, digits, fc.nat(18), (currency, units, places) => {
        const amount = new Exact(
          `${units}e-${Math.min(places, describeCurrency(currency).entryDecimals)}`,
        );
        const shown = `${writeAmount(amount, currency, region)} ${currency}`;
        expect(readTypedAmount(shown, region)).toBe(amount.toFixed());
        expect(readTypedAmount(writeForEditing(amount, region), region)).toBe(amount.toFixed());
      }),
      { numRuns: 500 },
    );
  });
});

test("a lone mark that could be grouping goes by the region", () => {
  expect(["25.000", "1,234"].map((typed) => readTypedAmount(typed, US))).toEqual(["25", "1234"]);
  expect(["25.000", "1,234"].map((typed) => readTypedAmount(typed, GERMANY))).toEqual([
    "25000",
    "1.234",
  ]);
});

test("a currency's own symbol may stand beside its amount", () => {
  expect(readTypedAmount("12,50 zł", GERMANY, "PLN")).toBe("12.5");
});

test.each(["50 USD", "usd 50", "50USD"])("%j is rejected in a VND field", (text) => {
  expect(readTypedAmount(text, US, "VND")).toBeNull();
  expect(findForeignCode(text, "VND")).toBe("USD");
});

test("every catalogued currency accepts its own code after the amount", () => {
  const rejected = CATALOGUE.filter(({ code }) => readTypedAmount(`5 ${code}`, US, code) !== "5");
  expect(rejected).toEqual([]);
});
