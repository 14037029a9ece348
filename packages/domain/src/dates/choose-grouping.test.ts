import { expect, test } from "vitest";
import { chooseGrouping } from "./choose-grouping.ts";

test.each([
  ["2024-01-31", "day"],
  ["2024-02-01", "month"],
  ["2026-06-30", "month"],
  ["2026-08-31", "year"],
])("with at most 31 periods, 2024-01-01 to %s is grouped by %s", (to, expected) => {
  expect(chooseGrouping({ from: "2024-01-01", to }, 31)).toBe(expected);
});
