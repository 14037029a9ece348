import { expect, test } from "vitest";
import { Exact, percentChange } from "./decimal.ts";
import { formatRateChange, writeAmount, writePercent, writeRate } from "./format.ts";

const US = { decimal: ".", group: "," };

test.each([
  ["90", "EUR", {}, "90.00"],
  ["42650000", "VND", {}, "42,650,000"],
  ["10.5", "JPY", {}, "10.50"],
  ["12.345", "LYD", {}, "12.345"],
  ["-684.2", "EUR", {}, "−684.20"],
  ["57.94", "EUR", { signed: true }, "+57.94"],
  ["-0.004", "EUR", { signed: true }, "0.00"],
  ["0.12840000", "BTC", {}, "0.1284"],
  ["50000000.123456789012345678", "SHIB", {}, "50,000,000.123456789012345678"],
  ["1.123456789012345677", "ETH", { short: true }, "1.12345679"],
  ["0.000000000000000001", "ETH", { short: true }, "0.000000000000000001"],
])("%s %s with %j shows as %s", (amount, currency, style, shown) => {
  expect(writeAmount(amount, currency, US, style)).toBe(shown);
});

test.each([
  ["0.92", "0.9200"],
  ["25400.4", "25,400"],
  ["1234567.8", "1,234,568"],
  ["3171.74", "3,171.7"],
  ["160", "160"],
])("the rate %s shows as %s", (rate, shown) => expect(writeRate(rate, US)).toBe(shown));

test("an old and a new rate have the same number of decimals", () => {
  expect(formatRateChange(new Exact("3510.94"), new Exact("3467.01"), US)).toEqual({
    from: "3,510.9",
    to: "3,467.0",
  });
});

test("a shrinking debt is a gain, and from zero there is no percentage", () => {
  expect(writePercent(percentChange("-400", "100"), US)).toBe("+25.00%");
  expect(percentChange("0", "100")).toBeNull();
});
