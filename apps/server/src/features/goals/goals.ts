import { randomUUID } from "node:crypto";
import { ownRow } from "@homesum/database/ownership.ts";
import { goals } from "@homesum/database/tables/goals.ts";
import { orNotFound } from "@homesum/domain/api/refusal.ts";
import { answerRepeat } from "@homesum/domain/api/repeated-create.ts";
import { refuseGoalChanges, refuseNewGoal } from "@homesum/domain/goals/rules.ts";
import type { Goal, GoalChanges, GoalDraft } from "@homesum/domain/goals/schemas.ts";
import { goalStanding } from "@homesum/domain/goals/standing.ts";
import { refusePastLimit } from "@homesum/domain/plan/limits.ts";
import { eq } from "drizzle-orm";
import type { Scope } from "../../scope.ts";
import { listAccounts, readAccount } from "../accounts/balances.ts";

/** In the order of their accounts. */
export async function listGoals(scope: Scope): Promise<Goal[]> {
  const rows = await scope.db.select().from(goals).where(eq(goals.userId, scope.userId));
  const byAccount = new Map(rows.map((row) => [row.accountId, row]));
  return (await listAccounts(scope)).flatMap((account) => {
    const row = byAccount.get(account.id);
    return row ? { ...row, account, ...goalStanding(row, account, scope.today) } : [];
  });
}

export async function readGoal(scope: Scope, id: string): Promise<Goal> {
  const found = (await listGoals(scope)).find((goal) => goal.id === id);
  return orNotFound(found, "goal");
}

export async function createGoal(scope: Scope, draft: GoalDraft): Promise<Goal> {
  const { db, userId, isPro } = scope;
  const all = await listGoals(scope);
  const stored = all.find((goal) => goal.id === draft.id);
  if (stored) return answerRepeat(stored, draft);

  refuseNewGoal(draft, await readAccount(scope, draft.accountId), all);
  refusePastLimit("goals", all.length, isPro);
  const id = draft.id ?? randomUUID();
  await db.insert(goals).values({ ...draft, id, userId });
  return readGoal(scope, id);
}

export async function updateGoal(scope: Scope, id: string, changes: GoalChanges): Promise<Goal> {
  const stored = await readGoal(scope, id);
  const account = changes.accountId ? await readAccount(scope, changes.accountId) : stored.account;
  refuseGoalChanges(stored, changes, account, await listGoals(scope));
  await scope.db
    .update(goals)
    .set({ id, ...changes })
    .where(ownRow(goals, scope.userId, id));
  return readGoal(scope, id);
}

export async function deleteGoal(scope: Scope, id: string): Promise<void> {
  await readGoal(scope, id);
  await scope.db.delete(goals).where(ownRow(goals, scope.userId, id));
}
