import { answerRepeat } from "@homesum/domain/api/repeated-create.ts";
import { refuseGoalChanges, refuseNewGoal } from "@homesum/domain/goals/rules.ts";
import { goalEndpoints } from "@homesum/domain/goals/schemas.ts";
import { goalStanding } from "@homesum/domain/goals/standing.ts";
import { refusePastLimit } from "@homesum/domain/plan/limits.ts";
import { readAccount } from "../ledger.ts";
import { defineUserRoute } from "../route.ts";

function readGoal(scope, { id }) {
  const goal = scope.tables.goals.requireRow(id);
  const account = readAccount(scope, goal.accountId);
  return { ...goal, account, ...goalStanding(goal, account, scope.today) };
}

function listGoals(scope) {
  const accountIds = [...scope.tables.accounts.keys()];
  const items = scope.tables.goals
    .listRows()
    .sort((a, b) => accountIds.indexOf(a.accountId) - accountIds.indexOf(b.accountId))
    .map((goal) => readGoal(scope, goal));
  return { items };
}

function createGoal(scope, { body }) {
  const { goals } = scope.tables;
  if (goals.has(body.id)) return answerRepeat(readGoal(scope, body), body);
  refuseNewGoal(body, readAccount(scope, body.accountId), goals.listRows());
  refusePastLimit("goals", goals.size, scope.isPro);
  return readGoal(scope, goals.saveRow(body));
}

function updateGoal(scope, { id, body }) {
  const { goals } = scope.tables;
  const updated = { ...goals.requireRow(id), ...body };
  const account = readAccount(scope, updated.accountId);
  refuseGoalChanges(readGoal(scope, { id }), body, account, goals.listRows());
  return readGoal(scope, goals.saveRow(updated));
}

export const goalRoutes = [
  defineUserRoute(goalEndpoints.list, listGoals),
  defineUserRoute(goalEndpoints.read, readGoal),
  defineUserRoute(goalEndpoints.create, createGoal),
  defineUserRoute(goalEndpoints.update, updateGoal),
  defineUserRoute(goalEndpoints.remove, ({ tables }, { id }) => tables.goals.deleteRow(id)),
];
