import { type Goal, goalEndpoints } from "@homesum/domain/goals/schemas.ts";
import { itemsOf, type Reading, useRead } from "./reading.ts";
import { type Saving, useSave, useWrite, type Writing } from "./writing.ts";

export function useGoalList(): Reading<Goal[]> {
  return useRead(goalEndpoints.list, {}, { select: itemsOf });
}

export function useSaveGoal(): Saving<typeof goalEndpoints> {
  return useSave(goalEndpoints);
}

export function useDeleteGoal(): Writing<typeof goalEndpoints.remove> {
  return useWrite(goalEndpoints.remove);
}
