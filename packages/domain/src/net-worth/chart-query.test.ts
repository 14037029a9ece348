import { expect, test } from "vitest";
import { buildHistoryQuery, chooseHistoryGrouping } from "./chart-query.ts";

const TODAY = "2027-01-07";

test.each([
  ["7d", { from: "2026-12-31" }],
  ["1y", { from: "2026-01-07" }],
  ["2024-03-01..2024-03-31", { from: "2024-02-29", to: "2024-03-31" }],
])("the query for %s starts on the day before the range", (range, expected) => {
  expect(buildHistoryQuery(range, "day", TODAY)).toEqual({
    ...expected,
    group: "day",
    include: "unpricedRanges",
  });
});

test.each(["all", "1970-01-01..1970-01-31"])(
  "the query for %s omits a start that the API would reject",
  (range) => {
    expect(buildHistoryQuery(range, "day", TODAY).from).toBeUndefined();
  },
);

test.each([
  ["1y", "2017-01-01", "day"],
  ["all", "2026-12-20", "day"],
  ["all", "2017-01-01", "month"],
  ["2018-01-01..2018-06-30", "2017-01-01", "day"],
  ["2010-01-01..2026-12-31", "2026-06-01", "day"],
])("%s with an account held since %s is grouped by %s", (range, openingDate, expected) => {
  const accounts = [{ openingDate: TODAY }, { openingDate }];
  expect(chooseHistoryGrouping(range, accounts, TODAY)).toBe(expected);
});
