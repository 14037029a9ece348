import { expect, test } from "vitest";
import { toggleFilterId } from "./filters.ts";

test.each([
  ["narrows a null filter to the id", null, ["a"]],
  ["adds an absent id", ["b"], ["b", "a"]],
  ["removes a present id", ["a", "b"], ["b"]],
  ["returns null when it removes the last id", ["a"], null],
])("toggleFilterId %s", (_behavior, ids, expected) => {
  expect(toggleFilterId(ids, "a")).toEqual(expected);
});
