import type { Grouping, PeriodQuery } from "../dates/periods.ts";
import { earlierOf, FIRST_DATE, type PlainDate } from "../dates/plain-date.ts";
import type { DateRange } from "../dates/ranges.ts";

/** Which income and expenses a report counts. A null filter lets all through. */
export type Selection = DateRange & {
  grouping: Grouping;
  accountIds: readonly string[] | null;
  /** Each includes its descendants. */
  categoryIds: readonly string[] | null;
};

/** All accounts and categories, and nothing after today. */
export function selectDays(query: PeriodQuery, today: PlainDate): Selection {
  const { from = FIRST_DATE, to = today, group } = query;
  return { from, to: earlierOf(to, today), grouping: group, accountIds: null, categoryIds: null };
}
