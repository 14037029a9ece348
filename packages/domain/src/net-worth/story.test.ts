import { expect, test } from "vitest";
import { storyOf } from "./story.ts";

test.each([
  [0, 0, "still"],
  [5, -5, "cancelled"],
  [-5, 0, "balancesDown"],
  [0, 5, "ratesUp"],
  [-1, -2, "bothDown"],
  [-57, 115, "ratesWonUp"],
  [-115, 57, "balancesWonDown"],
])("balances %i and rates %i: %s", (balance, fx, story) => {
  expect(storyOf({ total: `${balance + fx}`, balance: `${balance}`, fx: `${fx}` })).toBe(story);
});
