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

/** A range as it is saved: a preset, which moves with today, or two fixed dates. */
export type SavedRange = RangePreset | `${string}..${string}`;

export function isPreset(range: string): range is RangePreset {
  return RANGE_PRESETS.some((preset) => preset === range);
}

export function saveRange({ from, to }: DateRange): SavedRange {
  return `${from}..${to}`;
}

export function resolveRange(range: SavedRange, today: PlainDate): DateRange {
  if (isPreset(range)) return presetRange(range, today);
  const [from, to] = range.split("..") as [PlainDate, PlainDate];
  return { from, to };
}
