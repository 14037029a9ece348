import { expect, test } from "vitest";
import { shiftDays } from "../dates/plain-date.ts";
import { detectSubscriptions } from "./detection.ts";

const TODAY = "2027-01-07";
const charge = (age, more) => ({
  accountId: "card",
  categoryId: null,
  note: "Music",
  amount: "9.99",
  date: shiftDays(TODAY, -age),
  ...more,
});
const every = (gap, count, more, since = 0) =>
  Array.from({ length: count }, (_, index) => charge(since + index * gap, more));
const detect = (...charges) => detectSubscriptions(charges.flat(), TODAY);
const found = (...charges) =>
  detect(...charges).map(({ payeeKey, frequency, amount }) => `${payeeKey} ${frequency} ${amount}`);

test.each([
  [5, []],
  [6, ["weekly"]],
  [8, ["weekly"]],
  [9, []],
  [26, []],
  [27, ["monthly"]],
  [33, ["monthly"]],
  [34, []],
  [359, []],
  [360, ["yearly"]],
  [370, ["yearly"]],
  [371, []],
])("gaps of %i days give %j", (gap, frequencies) => {
  expect(detect(every(gap, 3)).map(({ frequency }) => frequency)).toEqual(frequencies);
});

test("it takes three charges, with both gaps in one band", () => {
  expect(found(every(30, 2))).toEqual([]);
  expect(found(charge(0), charge(7), charge(37))).toEqual([]);
  expect(found(charge(0), charge(27), charge(60))).toEqual(["music monthly 9.99"]);
});

test.each([
  [["10.5", "10.2", "10"], 1],
  [["10", "10.2", "10.5"], 1],
  [["10.51", "10.2", "10"], 0],
  [["10.2", "10", "10.51"], 0],
  [["1", "1", "1.050000000000000001"], 0],
  [["1.050000000000000001", "1", "1"], 0],
])("the amounts %j make %i series", (amounts, count) => {
  expect(detect(amounts.map((amount, index) => charge(index * 30, { amount })))).toHaveLength(
    count,
  );
});

test.each([
  [7, 45],
  [30, 100],
  [365, 460],
])("a charge every %i days has ended after %i days of silence", (gap, silence) => {
  expect(detect(every(gap, 3, {}, silence))).toHaveLength(1);
  expect(detect(every(gap, 3, {}, silence + 1))).toEqual([]);
});

test("notes match whatever their case, and accounts are kept apart", () => {
  const notes = [" Straße ", "STRASSE", "straße"];
  expect(found(notes.map((note, index) => charge(index * 7, { note })))).toEqual([
    "strasse weekly 9.99",
  ]);
  expect(found(every(30, 2), charge(60, { accountId: "bank" }))).toEqual([]);
});

test("a category joins what the notes leave unmatched", () => {
  const categoryId = "streaming";
  const unnamed = ["Films March", "", "Films January"].map((note, index) =>
    charge(5 + index * 30, { note, categoryId }),
  );
  expect(found(every(30, 8, { categoryId }), unnamed)).toEqual([
    "music monthly 9.99",
    "streaming monthly 9.99",
  ]);
  expect(found(every(30, 3, { note: " " }))).toEqual([]);
});

test("a long series is one candidate, also across a rise in price", () => {
  expect(found(every(7, 150))).toEqual(["music weekly 9.99"]);
  expect(found(every(30, 3, { amount: "12.99" }), every(30, 20, {}, 90))).toEqual([
    "music monthly 12.99",
  ]);
});

test("one-off purchases do not hide a series", () => {
  const oneOffs = [charge(2, { amount: "10.2" }), charge(20, { amount: "45" }), charge(50)];
  expect(detect(every(30, 3, {}, 10), oneOffs)).toMatchObject([
    { amount: "9.99", lastDate: "2026-12-28" },
  ]);
});

test("a daily habit is no subscription", () => {
  expect(found(every(1, 1200))).toEqual([]);
});
