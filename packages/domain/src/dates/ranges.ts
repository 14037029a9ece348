import { z } from "zod";
import { dateField } from "../api/fields.ts";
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

export const RANGE_BACKWARDS = "The range ends before it begins.";
const NOT_A_RANGE = `Use ${RANGE_PRESETS.join(", ")} or two dates from 1970 to 2100, written YYYY-MM-DD..YYYY-MM-DD.`;

const rangeEnds = z.tuple([dateField, dateField]);

function rangeProblem(text: string): string | undefined {
  if (isPreset(text)) return undefined;
  const ends = rangeEnds.safeParse(text.split("..")).data;
  if (!ends) return NOT_A_RANGE;
  return ends[0] > ends[1] ? RANGE_BACKWARDS : undefined;
}

export const savedRangeField = z
  .string(NOT_A_RANGE)
  .refine((text): text is SavedRange => !rangeProblem(text), {
    error: ({ input }) => rangeProblem(String(input)),
  })
  .meta({ description: NOT_A_RANGE });

export function isPreset(range: string): range is RangePreset {
  return RANGE_PRESETS.some((preset) => preset === range);
}

export function saveRange({ from, to }: DateRange): SavedRange {
  return `${from}..${to}`;
}

export function resolveRange(range: SavedRange, today: PlainDate): DateRange {
  return isPreset(range) ? presetRange(range, today) : parseCustomRange(range);
}

export function parseCustomRange(range: Exclude<SavedRange, RangePreset>): DateRange {
  const [from, to] = range.split("..") as [PlainDate, PlainDate];
  return { from, to };
}
