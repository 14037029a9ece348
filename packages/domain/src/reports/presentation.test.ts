import fc from "fast-check";
import { expect, test } from "vitest";
import {
  addPercentages,
  findCategoryLine,
  getDefaultGrouping,
  getPeriodStart,
  paginatePeriods,
} from "./presentation.ts";

function getPercentages(amounts) {
  const rows = addPercentages(amounts.map((amount) => ({ amount })));
  return rows.map(({ percent }) => percent.toFixed(1));
}

test("three equal amounts get percentages that total 100", () => {
  expect(getPercentages(["5", "5", "5"])).toEqual(["33.4", "33.3", "33.3"]);
});

test("amounts that sum to zero get zero percent", () => {
  expect(getPercentages(["0.00", "0.00"])).toEqual(["0.0", "0.0"]);
});

test("findCategoryLine finds a nested subcategory", () => {
  const fruit = { kind: "expense", categoryId: "fruit", subcategories: [] };
  const food = { kind: "expense", categoryId: "food", subcategories: [fruit] };
  expect(findCategoryLine([food], "expense", "fruit")).toBe(fruit);
});

test("findCategoryLine distinguishes the uncategorized lines by kind", () => {
  const income = { kind: "income", categoryId: null, subcategories: [] };
  const expense = { kind: "expense", categoryId: null, subcategories: [] };
  expect(findCategoryLine([income, expense], "expense", null)).toBe(expense);
});

test.each([
  ["2027", "2027-01-01"],
  ["2027-03", "2027-03-01"],
  ["2027-03-15", "2027-03-15"],
])("the period %s starts on %s", (period, expected) => {
  expect(getPeriodStart(period)).toBe(expected);
});

test.each([
  ["1m", "day"],
  ["all", "month"],
  ["2026-03-01..2026-03-31", "day"],
  ["2026-01-01..2026-06-30", "month"],
  ["2016-01-01..2026-06-30", "year"],
])("the default grouping of the range %s is %s", (range, expected) => {
  expect(getDefaultGrouping(range)).toBe(expected);
});

test("pages contain every period once, in order", () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(), { maxLength: 400 }),
      fc.integer({ min: 1, max: 50 }),
      (periods, maxPageSize) => {
        expect(paginatePeriods(periods, maxPageSize).flat()).toEqual(periods);
      },
    ),
  );
});

test("one period over the maximum gives two balanced pages", () => {
  const pages = paginatePeriods(Array.from({ length: 41 }), 40);
  expect(pages.map((page) => page.length)).toEqual([20, 21]);
});
