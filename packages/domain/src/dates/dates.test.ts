import fc from "fast-check";
import { expect, test } from "vitest";
import {
  daysBetween,
  FIRST_DATE,
  getNextDate,
  shiftDays,
  shiftMonths,
  writeDate,
} from "./plain-date.ts";
import { presetRange } from "./ranges.ts";
import { dateInZone, midnightInZone } from "./zones.ts";

test("shifting by days and counting them agree, across every clock change", () => {
  fc.assert(
    fc.property(fc.nat(47_000), fc.integer({ min: -400, max: 400 }), (day, days) => {
      const date = shiftDays(FIRST_DATE, day);
      expect(daysBetween(date, shiftDays(date, days))).toBe(days);
      expect(writeDate(date, "yyyy-MM-dd")).toBe(date);
    }),
  );
});

test("getNextDate equals a shift by one day", () => {
  const dates = Array.from({ length: 4 * 366 }, (_, index) => shiftDays("2027-01-01", index));
  expect(dates.slice(0, -1).map(getNextDate)).toEqual(dates.slice(1));
});

test("a month without the day ends on its last", () => {
  expect([1, 2, 3].map((months) => shiftMonths("2027-01-31", months))).toEqual([
    "2027-02-28",
    "2027-03-31",
    "2027-04-30",
  ]);
});

test("a day begins at its midnight, also where clocks skip or repeat that hour", () => {
  const zones = [
    "America/Los_Angeles",
    "America/Santiago",
    "America/Havana",
    "Asia/Kathmandu",
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago",
    "Africa/Cairo",
    "Atlantic/Azores",
  ];
  for (const zone of zones) {
    for (let day = 0; day < 365; day++) {
      const date = shiftDays("2027-01-01", day);
      const midnight = midnightInZone(date, zone);
      const around = [new Date(midnight - 1), midnight].map((instant) => dateInZone(instant, zone));
      expect(around, zone).toEqual([shiftDays(date, -1), date]);
    }
  }
});

test("a preset range ends today", () => {
  expect(["7d", "1m", "1y"].map((preset) => presetRange(preset, "2027-03-31").from)).toEqual([
    "2027-03-25",
    "2027-03-01",
    "2026-04-01",
  ]);
});
