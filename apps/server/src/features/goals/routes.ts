import { goalEndpoints } from "@homesum/domain/goals/schemas.ts";
import { userRoute } from "../../http/route.ts";
import { createGoal, deleteGoal, listGoals, readGoal, updateGoal } from "./goals.ts";

export const goalRoutes = [
  userRoute(goalEndpoints.list, async (scope) => ({ items: await listGoals(scope) })),
  userRoute(goalEndpoints.read, (scope, { id }) => readGoal(scope, id)),
  userRoute(goalEndpoints.create, (scope, { body }) => createGoal(scope, body)),
  userRoute(goalEndpoints.update, (scope, { id, body }) => updateGoal(scope, id, body)),
  userRoute(goalEndpoints.remove, (scope, { id }) => deleteGoal(scope, id)),
];
