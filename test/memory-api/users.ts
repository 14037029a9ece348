import { randomUUID } from "node:crypto";
import { STARTER_CATEGORIES } from "@homesum/domain/categories/starters.ts";
import { planOf } from "@homesum/server/features/plan/plan-status.ts";
import { Table } from "./table.ts";

function createUser(email, now) {
  const id = randomUUID();
  const tables = {
    accounts: new Table(id, "account"),
    candidates: new Table(id, "suggested subscription"),
    categories: new Table(id, "category"),
    charts: new Table(id, "chart"),
    deletedTransactions: new Table(id, "transaction to restore"),
    goals: new Table(id, "goal"),
    schedules: new Table(id, "scheduled payment"),
    suggestions: new Table(id, "suggestion"),
    transactions: new Table(id, "transaction"),
  };
  for (const category of STARTER_CATEGORIES) tables.categories.saveRow(category);
  return {
    profile: { id, email, primaryCurrency: null, timeZone: "UTC", createdAt: now.toISOString() },
    plan: { granted: false, grantedUntil: null, purchasedUntil: null },
    tables,
    usageStats: [],
    lastSequence: 0,
  };
}

export function presentProfile({ profile, plan }, now) {
  return { ...profile, ...planOf(plan, now) };
}

/** Creates the user on the first sign-in of `email`. */
export function startSession({ users, sessions, clock }, email) {
  if (!users.has(email)) users.set(email, createUser(email, clock()));
  const user = users.get(email);
  const token = randomUUID();
  sessions.set(token, { token, user, pushToken: null });
  return { token, profile: presentProfile(user, clock()) };
}
