import fc from "fast-check";
import { expect, test } from "vitest";
import { shiftDays } from "../dates/plain-date.ts";
import { occurrenceAfter } from "./occurrences.ts";
import { planPostings } from "./posting.ts";
import { FREQUENCIES } from "./schemas.ts";
import { countDue, firstTiming, previewTiming, resume, retime } from "./timing.ts";

const monthly = (startDate) => ({ frequency: "monthly", startDate });
const rent = {
  ...firstTiming(monthly("2026-10-10")),
  lastPosted: "2026-12-10",
  nextDate: "2027-01-10",
};

test("the editor counts the occurrences up to today", () => {
  expect(previewTiming(monthly("2026-10-07"), "2027-01-07").due).toBe(4);
  expect(previewTiming(monthly("2027-01-08"), "2027-01-07").due).toBe(0);
  expect(previewTiming({ frequency: "daily", startDate: "1970-01-01" }, "2027-01-07").due).toBe(
    20_826,
  );
  expect(previewTiming({ frequency: "daily", startDate: "2100-12-30" }, "2101-01-05").due).toBe(2);
});

test.each([
  ["an earlier start posts nothing again", monthly("2026-01-10"), "2027-01-10", 0],
  ["a later day does not pay December twice", monthly("2026-10-15"), "2027-01-15", 0],
  ["an earlier day does not skip January", monthly("2026-10-03"), "2027-01-03", 1],
  ["a start to come is taken at its word", monthly("2027-06-01"), "2027-06-01", 0],
  ["a shorter period does not fill in the past", { ...rent, frequency: "daily" }, "2027-01-07", 1],
  ["a longer period counts from the start", { ...rent, frequency: "yearly" }, "2027-10-10", 0],
  [
    "a new period may begin in the past",
    { frequency: "weekly", startDate: "2026-12-28" },
    "2026-12-28",
    2,
  ],
])("after a posting, %s", (_name, recurrence, nextDate, due) => {
  expect(previewTiming(recurrence, "2027-01-07", rent)).toEqual({ nextDate, due });
});

test("a change of frequency keeps what was due", () => {
  expect(previewTiming({ ...rent, frequency: "daily" }, "2027-01-12", rent)).toEqual({
    nextDate: "2027-01-10",
    due: 3,
  });
});

test("an edit does not bring a pause back", () => {
  const resumed = resume(rent, "2027-05-20");
  expect(retime(resumed, monthly("2026-10-11"), "2027-05-21").nextDate).toBe("2027-06-11");
});

test("under any edits, pauses and travel, postings only move forward and match the count shown", () => {
  const step = fc.oneof(
    fc.record({ days: fc.integer({ min: -2, max: 45 }) }),
    fc.record({
      frequency: fc.constantFrom(...FREQUENCIES),
      start: fc.integer({ min: -90, max: 20 }),
    }),
    fc.constantFrom("toggle", "post"),
  );
  fc.assert(
    fc.property(fc.array(step, { minLength: 30, maxLength: 60 }), (steps) => {
      let today = "2027-01-31";
      let schedule = { ...firstTiming(monthly(today)), template: {} };
      let closed = "";
      for (const step of steps) {
        if (step === "post") {
          const { postings, advanced } = planPostings({ schedules: [schedule], today });
          expect(postings).toHaveLength(countDue(schedule, today));
          for (const { date } of postings) {
            expect(date > closed && date <= today).toBe(true);
            closed = date;
          }
          schedule = advanced[0] ?? schedule;
          expect(countDue(schedule, today)).toBe(0);
        } else if (step === "toggle" && schedule.status === "active") {
          schedule = { ...schedule, status: "paused" };
        } else if (step === "toggle") {
          schedule = resume(schedule, today);
          if (today > closed) closed = today;
        } else if (step.frequency) {
          schedule = retime(schedule, { ...step, startDate: shiftDays(today, step.start) }, today);
        } else {
          today = shiftDays(today, step.days);
        }
        expect(occurrenceAfter(schedule, shiftDays(schedule.nextDate, -1))).toBe(schedule.nextDate);
      }
    }),
  );
});
