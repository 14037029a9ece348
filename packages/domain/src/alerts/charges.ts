import { type PlainDate, shiftDays } from "../dates/plain-date.ts";
import type { StoredSchedule } from "../schedules/schemas.ts";

export type Alert = {
  title: string;
  body: string;
  /** The day of the charges. */
  date: PlainDate;
};

/** It shows on a locked screen, so it holds no amount, nor a note that might hold one. */
export function alertForTomorrow(
  schedules: readonly StoredSchedule[],
  today: PlainDate,
): Alert | null {
  const date = shiftDays(today, 1);
  const { length } = schedules.filter(
    ({ status, nextDate, template }) =>
      status === "active" && nextDate === date && template.type === "expense",
  );
  if (length === 0) return null;
  const payments = length === 1 ? "A scheduled payment is" : `${length} scheduled payments are`;
  return { title: "Due tomorrow", body: `${payments} due tomorrow.`, date };
}
