import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { CATALOGUE, describeCurrency } from "../currencies/catalogue.ts";
import { Exact } from "./decimal.ts";
import { writeAmount, writeForEditing } from "./format.ts";
import {
  findForeignCurrency,
  isPlainNumber,
  readTypedAmount,
  toggleMinusSign,
} from "./typed-amount.ts";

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

test.each([
  ["12,50 zł", "PLN", "12.5"],
  ["US$14", "USD", "14"],
  ["$.50", "USD", "0.5"],
  ["A$14", "AUD", "14"],
  ["$14 CAD", "CAD", "14"],
  ["R$ 14", "BRL", "14"],
  ["￥1400", "JPY", "1400"],
  ["1400円", "JPY", "1400"],
  ["1.250.000đ", "VND", "1250000"],
  ["₿0.5", "BTC", "0.5"],
])("%j in a %s field is %s", (text, currency, expected) => {
  expect(readTypedAmount(text, US, currency)).toBe(expected);
});

test.each([
  ["Rs.500", "PKR"],
  ["Rs. 500", "INR"],
  ["Rp.500", "IDR"],
  ["S/.500", "PEN"],
  ["500 kr.", "DKK"],
])("the dot in %j is not a decimal mark", (text, currency) => {
  expect(readTypedAmount(text, US, currency)).toBe("500");
});

test.each([
  ["INR.500", "INR"],
  ["5k", "MMK"],
])("%j is rejected as ambiguous in a %s field", (text, currency) => {
  expect(readTypedAmount(text, US, currency)).toBeNull();
});

test.each([
  ["50 USD", "VND", "USD"],
  ["usd 50", "VND", "USD"],
  ["50USD", "VND", "USD"],
  ["$50", "VND", "$"],
  ["€14", "USD", "€"],
  ["-14,99 €", "USD", "€"],
  ["R$ 14", "USD", "R$"],
  ["US$14", "CAD", "US$"],
  ["￥1400", "EUR", "¥"],
])("%j is rejected in a %s field because of %s", (text, currency, expected) => {
  expect(readTypedAmount(text, US, currency)).toBeNull();
  expect(findForeignCurrency(text, currency)).toBe(expected);
});

test("every catalogued currency accepts its own code after the amount", () => {
  const rejected = CATALOGUE.filter(({ code }) => readTypedAmount(`5 ${code}`, US, code) !== "5");
  expect(rejected).toEqual([]);
});

test.each([
  ["", true],
  ["-14.99", true],
  ["0.125", true],
  ["25.000", false],
  ["14,99", false],
])("isPlainNumber(%j) is %s in the US", (text, expected) => {
  expect(isPlainNumber(text, US)).toBe(expected);
});

test.each([
  ["", "-"],
  ["20", "-20"],
  ["+20", "-20"],
  [" −20", "20"],
])("toggleMinusSign(%j) is %j", (text, expected) => {
  expect(toggleMinusSign(text)).toBe(expected);
});
