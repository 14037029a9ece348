import { daysBetween, type PlainDate, shiftDays } from "../dates/plain-date.ts";
import type { DateRange } from "../dates/ranges.ts";
import { Exact, toText } from "../money/decimal.ts";
import { RANKED_TYPES, type RankedType, type UsageStat } from "./schemas.ts";

const RANKED_DAYS = 90;
const RECENT_DAYS = 7;

/** `count` entries that the user made for one day, with the same accounts and category. */
export type Use = {
  date: PlainDate;
  count: number;
  accountId: string;
  currency: string;
  toAccountId: string | null;
  toCurrency: string | null;
  categoryId: string | null;
};

const USED: Record<RankedType, (use: Use) => (string | null)[]> = {
  account: (use) => [use.accountId, use.toAccountId],
  category: (use) => [use.categoryId],
  currency: (use) => [use.currency, use.toCurrency],
};

export function rankedRange(today: PlainDate): DateRange {
  return { from: shiftDays(today, 1 - RANKED_DAYS), to: today };
}

export function scoreUses(uses: readonly Use[], userId: string, today: PlainDate): UsageStat[] {
  const { from, to } = rankedRange(today);
  const counted = uses.filter(({ date }) => date >= from && date <= to);
  return RANKED_TYPES.flatMap((entityType) => {
    const scores = new Map<string, number>();
    for (const use of counted) {
      const weight = daysBetween(use.date, today) < RECENT_DAYS ? 2 : 1;
      for (const id of new Set(USED[entityType](use))) {
        if (id) scores.set(id, (scores.get(id) ?? 0) + weight * use.count);
      }
    }
    return [...scores].map(([entityId, score]) => ({
      userId,
      entityType,
      entityId,
      score: toText(new Exact(score)),
      computedOn: today,
    }));
  });
}
