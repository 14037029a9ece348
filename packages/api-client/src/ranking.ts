import { rankingEndpoints, type UsageStat } from "@homesum/domain/ranking/schemas.ts";
import { itemsOf, useRead } from "./reading.ts";

const NO_HISTORY: UsageStat[] = [];

/** No picker waits for the ranking: until it is there, they are alphabetical. */
export function useUsageStats(): UsageStat[] {
  return (
    useRead(rankingEndpoints.list, {}, { select: itemsOf, meta: { offline: "first" } }).data ??
    NO_HISTORY
  );
}
