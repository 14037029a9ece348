import { sortAlphabetically } from "../text/alphabetical.ts";
import type { RankedType, UsageStat } from "./schemas.ts";

/** An account or a category, or else a currency. */
type Rankable = { id: string; name: string } | { code: string };

/** Most used first. Ties, and all that have no history, are alphabetical. */
export function orderByUsage<Item extends Rankable>(
  items: readonly Item[],
  entityType: RankedType,
  stats: readonly UsageStat[],
): Item[] {
  const ofType = stats.filter((stat) => stat.entityType === entityType);
  const scores = new Map(ofType.map((stat) => [stat.entityId, Number(stat.score)]));
  const scoreOf = (item: Rankable): number => scores.get("id" in item ? item.id : item.code) ?? 0;
  const nameOf = (item: Rankable): string => ("id" in item ? item.name : item.code);
  return sortAlphabetically(items, nameOf).sort((a, b) => scoreOf(b) - scoreOf(a));
}
