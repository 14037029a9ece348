import { writeDate } from "@homesum/domain/dates/plain-date.ts";
import { isPreset, parseCustomRange, type SavedRange } from "@homesum/domain/dates/ranges.ts";
import { t } from "i18next";

/** Returns `Past year` for a preset and `1 Mar 2026 – 31 Mar 2026` for a custom range. */
export function formatRange(range: SavedRange): string {
  if (isPreset(range)) return t(`dateRanges:rangeNames.${range}`);
  const { from, to } = parseCustomRange(range);
  if (from === to) return writeDate(from);
  return t("dateRanges:fromTo", { from: writeDate(from), to: writeDate(to) });
}
