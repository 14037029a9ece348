import type { CategoryKind } from "../categories/schemas.ts";
import { chooseGrouping } from "../dates/choose-grouping.ts";
import type { Grouping } from "../dates/periods.ts";
import type { PlainDate } from "../dates/plain-date.ts";
import { isPreset, parseCustomRange, type RangePreset, type SavedRange } from "../dates/ranges.ts";
import { type DecimalText, Exact, sumOf, ZERO } from "../money/decimal.ts";
import { shareRounding } from "../money/share-rounding.ts";
import type { CategoryLine } from "./schemas.ts";

export const PERCENT_DECIMALS = 1;

/** With more periods on a page, a bar would be under 2 points wide on a small phone. */
export const MAX_BAR_PERIOD_COUNT = 40;

const GROUPING_BY_PRESET: Record<RangePreset, Grouping> = {
  "7d": "day",
  "1m": "day",
  "1y": "month",
  all: "month",
};

export function getDefaultGrouping(range: SavedRange): Grouping {
  if (isPreset(range)) return GROUPING_BY_PRESET[range];
  return chooseGrouping(parseCustomRange(range), MAX_BAR_PERIOD_COUNT);
}

/** Adds each row's `percent` of the sum of `rows`. They total exactly 100, unless the sum is zero. */
export function addPercentages<Row extends { amount: DecimalText }>(
  rows: readonly Row[],
): (Row & { percent: Exact })[] {
  const total = sumOf(rows.map(({ amount }) => amount));
  if (total.isZero()) return rows.map((row) => ({ ...row, percent: ZERO }));
  const unrounded = new Map(rows.map((row) => [row, new Exact(row.amount).times(100).div(total)]));
  const rounded = shareRounding(unrounded, new Exact(100), PERCENT_DECIMALS);
  return [...rounded].map(([row, percent]) => ({ ...row, percent }));
}

/** Searches `lines` at every depth. A null `categoryId` matches the uncategorized line of `kind`. */
export function findCategoryLine(
  lines: readonly CategoryLine[],
  kind: CategoryKind,
  categoryId: string | null,
): CategoryLine | undefined {
  for (const line of lines) {
    if (line.kind === kind && line.categoryId === categoryId) return line;
    const descendant = findCategoryLine(line.subcategories, kind, categoryId);
    if (descendant) return descendant;
  }
  return undefined;
}

/** Returns the first calendar day of a `period` key: `2027-01-07`, `2027-01` or `2027`. */
export function getPeriodStart(period: string): PlainDate {
  const [year, month = "01", day = "01"] = period.split("-");
  return `${year}-${month}-${day}` as PlainDate;
}

/** Splits `periods` into the fewest pages of at most `maxPageSize`, with sizes within one. */
export function paginatePeriods<Period>(
  periods: readonly Period[],
  maxPageSize: number,
): Period[][] {
  const pageCount = Math.ceil(periods.length / maxPageSize);
  const getStartIndex = (pageIndex: number): number =>
    Math.floor((pageIndex * periods.length) / pageCount);
  return Array.from({ length: pageCount }, (_, pageIndex) =>
    periods.slice(getStartIndex(pageIndex), getStartIndex(pageIndex + 1)),
  );
}
