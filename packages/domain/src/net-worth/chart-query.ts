import type { Account } from "../accounts/schemas.ts";
import { chooseGrouping } from "../dates/choose-grouping.ts";
import type { Grouping } from "../dates/periods.ts";
import { earlierOf, FIRST_DATE, laterOf, type PlainDate, shiftDays } from "../dates/plain-date.ts";
import { isPreset, resolveRange, type SavedRange } from "../dates/ranges.ts";
import type { HistoryQuery } from "./schemas.ts";

/** Two years by day. */
const MAX_DEFAULT_POINT_COUNT = 731;

/** Starts one day before `range`, because a history's `change` excludes its first day. */
export function buildHistoryQuery(
  range: SavedRange,
  grouping: Grouping,
  today: PlainDate,
): HistoryQuery {
  const { from, to } = resolveRange(range, today);
  return {
    from: from > FIRST_DATE ? shiftDays(from, -1) : undefined,
    // A preset ends on the server's today, as Home's total does, even if the device's clock is off.
    to: isPreset(range) ? undefined : to,
    group: grouping,
    include: "unpricedRanges",
  };
}

/** The default grouping for the part of `range` in which any of `accounts` was held. */
export function chooseHistoryGrouping(
  range: SavedRange,
  accounts: readonly Pick<Account, "openingDate">[],
  today: PlainDate,
): Grouping {
  const { from, to } = resolveRange(range, today);
  const firstOpeningDate = accounts.map((account) => account.openingDate).reduce(earlierOf, today);
  return chooseGrouping({ from: laterOf(from, firstOpeningDate), to }, MAX_DEFAULT_POINT_COUNT);
}
