import { expect, test } from "vitest";
import { buildListItems } from "./list-items.ts";

const TODAY = "2027-01-07";
const UPCOMING_DATES = ["2027-05-01", "2027-04-01", "2027-03-01", "2027-02-01", "2027-01-08"];

const createTransactions = (dates) => dates.map((date, index) => ({ id: `t${index}`, date }));
const listKeys = (dates, isUpcomingExpanded) =>
  buildListItems(createTransactions(dates), TODAY, isUpcomingExpanded).map(({ key }) => key);

test("each day up to today gets one heading", () => {
  const keys = listKeys([TODAY, TODAY, "2027-01-02"], false);
  expect(keys).toEqual([TODAY, "t0", "t1", "2027-01-02", "t2"]);
});

test("all dates after today share one heading", () => {
  expect(listKeys(UPCOMING_DATES, true)).toEqual(["upcoming", "t0", "t1", "t2", "t3", "t4"]);
});

test("the collapsed upcoming group keeps its three earliest rows", () => {
  expect(listKeys(UPCOMING_DATES, false)).toEqual(["upcoming", "t2", "t3", "t4"]);
});

test("the first and last row of a group are flagged", () => {
  const [, ...rows] = buildListItems(createTransactions([TODAY, TODAY, TODAY]), TODAY, false);
  expect(rows).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: false },
    { isFirst: false, isLast: true },
  ]);
});
