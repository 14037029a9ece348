import { z } from "zod";
import type { PlainDate } from "./plain-date.ts";

export const GROUPINGS = ["day", "month", "year"] as const;

export const groupingSchema = z.enum(GROUPINGS, "Use day, month or year.");
export type Grouping = z.infer<typeof groupingSchema>;

const KEY_LENGTH: Record<Grouping, number> = { day: 10, month: 7, year: 4 };

/** The period that holds a date: `2027-01-07`, `2027-01` or `2027`. */
export function periodOf(date: PlainDate, grouping: Grouping): string {
  return date.slice(0, KEY_LENGTH[grouping]);
}
