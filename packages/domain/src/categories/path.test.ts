import { expect, test } from "vitest";
import { formatCategoryPath, searchCategories } from "./path.ts";

const categories = [
  { id: "software", parentId: "work", name: "Software" },
  { id: "cafe", parentId: null, name: "Café" },
  { id: "work", parentId: null, name: "Work" },
];
const categoriesById = new Map(categories.map((category) => [category.id, category]));

test.each([
  ["software", "Work › Software"],
  ["work", "Work"],
  ["deleted", ""],
  [null, ""],
])("the path of %s is %j", (categoryId, expected) => {
  expect(formatCategoryPath(categoryId, categoriesById)).toBe(expected);
});

test.each([
  ["ignores case and accents", "CAFE", ["cafe"]],
  ["matches a subcategory by its parent's name", "work", ["software", "work"]],
  ["requires every word, in any order", " soft  work ", ["software"]],
  ["keeps every category for blank text", " ", ["software", "cafe", "work"]],
])("a search %s", (_behavior, searchText, expectedIds) => {
  const matches = searchCategories(categories, searchText, categoriesById);
  expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});
