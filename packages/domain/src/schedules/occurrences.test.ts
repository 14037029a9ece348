import fc from "fast-check";
import { expect, test } from "vitest";
import { FIRST_DATE, shiftDays } from "../dates/plain-date.ts";
import { countThrough, occurrenceAfter, occurrenceAt } from "./occurrences.ts";
import { FREQUENCIES } from "./schemas.ts";

const recurrences = fc.record({
  frequency: fc.constantFrom(...FREQUENCIES),
  startDate: fc.oneof(
    fc.nat(46_000).map((days) => shiftDays(FIRST_DATE, days)),
    fc.constantFrom("2027-01-29", "2027-01-30", "2027-01-31", "2028-02-29", "2096-02-29"),
  ),
});

/** Decides from the calendar alone, one day at a time. */
function fallsOn({ frequency, startDate }, date, daysSinceStart) {
  if (frequency === "daily") return true;
  if (frequency === "weekly") return daysSinceStart % 7 === 0;
  if (frequency === "yearly" && date.slice(5, 7) !== startDate.slice(5, 7)) return false;
  const endsMonth = shiftDays(date, 1).endsWith("-01");
  return date.slice(8) === startDate.slice(8) || (endsMonth && date.slice(8) < startDate.slice(8));
}

test("a month end does not drift", () => {
  const recurrence = { frequency: "monthly", startDate: "2027-01-31" };
  expect([1, 2, 3].map((index) => occurrenceAt(recurrence, index))).toEqual([
    "2027-02-28",
    "2027-03-31",
    "2027-04-30",
  ]);
});

test("the leap day comes back", () => {
  const recurrence = { frequency: "yearly", startDate: "2028-02-29" };
  expect([1, 4].map((index) => occurrenceAt(recurrence, index))).toEqual([
    "2029-02-28",
    "2032-02-29",
  ]);
});

test("counting and stepping agree with a walk through the calendar", () => {
  fc.assert(
    fc.property(recurrences, fc.integer({ min: -40, max: 1500 }), (recurrence, days) => {
      const until = shiftDays(recurrence.startDate, days);
      const walked = Array.from({ length: days + 370 }, (_, day) =>
        shiftDays(recurrence.startDate, day),
      ).filter((date, day) => fallsOn(recurrence, date, day));
      expect(countThrough(recurrence, until)).toBe(walked.filter((date) => date <= until).length);
      expect(occurrenceAfter(recurrence, until)).toBe(walked.find((date) => date > until));
      expect(walked.map((_, index) => occurrenceAt(recurrence, index))).toEqual(walked);
    }),
  );
});
