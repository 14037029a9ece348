import { expect, test } from "vitest";
import { getBalanceChange } from "./balance-change.ts";

const transfer = {
  type: "transfer",
  amount: "50",
  toAccountId: "destination",
  toAmount: "1250000",
};

test.each([
  ["income adds its amount", { type: "income", amount: "5" }, "source", "5"],
  ["an expense subtracts its amount", { type: "expense", amount: "5" }, "source", "-5"],
  ["an adjustment keeps its sign", { type: "adjustment", amount: "-5" }, "source", "-5"],
  ["a transfer subtracts amount from its source", transfer, "source", "-50"],
  ["a transfer adds toAmount to its destination", transfer, "destination", "1250000"],
])("%s", (_title, entry, accountId, expected) => {
  expect(getBalanceChange({ accountId: "source", ...entry }, accountId).toFixed()).toBe(expected);
});
