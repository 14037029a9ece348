import { expect, test } from "vitest";
import { dayRatesOf } from "../rates/conversion.ts";
import { compareExchange } from "./exchange.ts";

const RATES = dayRatesOf([
  { code: "EUR", rate: "0.92" },
  { code: "VND", rate: "25400" },
]);

function compareAmounts(sentText, receivedText, primary = "EUR") {
  const [sent, received] = [sentText, receivedText].map((text) => {
    const [amount, currency] = text.split(" ");
    return { amount, currency };
  });
  const { userRate, cost } = compareExchange(sent, received, primary, RATES);
  return {
    userRate: `1 ${userRate.base} = ${userRate.rate} ${userRate.quote}`,
    cost: cost && `${cost.amount} ${cost.currency}`,
  };
}

test("the cost is the difference from the market rate, in the primary currency", () => {
  expect(compareAmounts("500 USD", "12600000 VND").cost).toBe("3.62 EUR");
});

test("a rate better than the market has a negative cost", () => {
  expect(compareAmounts("12600000 VND", "500 USD").cost).toBe("-3.62 EUR");
});

test("the cost is in the sent currency if the primary currency has no rate", () => {
  expect(compareAmounts("500 USD", "12600000 VND", "LAK").cost).toBe("3.94 USD");
});

test.each([
  ["500 USD", "12600000 VND"],
  ["12600000 VND", "500 USD"],
])("the user's rate for %s to %s has the more valuable currency as base", (sent, received) => {
  expect(compareAmounts(sent, received).userRate).toBe("1 USD = 25200 VND");
});

test("without a market rate there is a user's rate and no cost", () => {
  expect(compareAmounts("50 USD", "10 TON")).toEqual({ userRate: "1 TON = 5 USD", cost: null });
});
