import { Caption } from "@homesum/components/text/words.tsx";
import { type PlainDate, writeDate } from "@homesum/domain/dates/plain-date.ts";
import { resolveRange, type SavedRange } from "@homesum/domain/dates/ranges.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../platform/today.ts";

type HistoryStartNoteProps = { range: SavedRange; startDate: PlainDate | undefined };

/** Renders only when `range` begins before the first account. */
export function HistoryStartNote({ range, startDate }: HistoryStartNoteProps): ReactNode {
  const { t } = useTranslation("netWorthChart");
  const { from } = resolveRange(range, useToday());
  if (range === "all" || !startDate || startDate <= from) return null;
  return <Caption>{t("historyStart", { date: writeDate(startDate) })}</Caption>;
}
