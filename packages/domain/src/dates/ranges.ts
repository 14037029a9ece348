import { FIRST_DATE, type PlainDate, shiftDays, shiftMonths } from "./plain-date.ts";

/** Both ends count. */
export type DateRange = { from: PlainDate; to: PlainDate };

export const RANGE_PRESETS = ["7d", "1m", "1y", "all"] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export function presetRange(preset: RangePreset, today: PlainDate): DateRange {
  const starts: Record<RangePreset, PlainDate> = {
    "7d": shiftDays(today, -6),
    "1m": shiftDays(shiftMonths(today, -1), 1),
    "1y": shiftDays(shiftMonths(today, -12), 1),
    all: FIRST_DATE,
  };
  return { from: starts[preset], to: today };
}
