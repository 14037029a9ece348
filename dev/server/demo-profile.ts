import { profiles } from "@homesum/database/tables/profiles.ts";
import { accountDraftSchema } from "@homesum/domain/accounts/schemas.ts";
import { chartDraftSchema } from "@homesum/domain/charts/schemas.ts";
import { shiftMonths } from "@homesum/domain/dates/plain-date.ts";
import { goalDraftSchema } from "@homesum/domain/goals/schemas.ts";
import { scheduleDraftSchema } from "@homesum/domain/schedules/schemas.ts";
import { transactionDraftSchema } from "@homesum/domain/transactions/schemas.ts";
import { createAccount } from "@homesum/server/features/accounts/editing.ts";
import { catchUp } from "@homesum/server/features/catch-up/catch-up.ts";
import { createCategory, listCategories } from "@homesum/server/features/categories/categories.ts";
import { createChart } from "@homesum/server/features/charts/charts.ts";
import { createGoal } from "@homesum/server/features/goals/goals.ts";
import { grantPlan } from "@homesum/server/features/plan/grants.ts";
import { findOrCreateProfile, updateProfile } from "@homesum/server/features/profile/profile.ts";
import { loadRateBook } from "@homesum/server/features/rates/stored-rates.ts";
import { createSchedule, updateSchedule } from "@homesum/server/features/schedules/editing.ts";
import { postDue } from "@homesum/server/features/schedules/posting.ts";
import {
  dismissCandidate,
  readCandidates,
} from "@homesum/server/features/subscriptions/candidates.ts";
import { createTransactions } from "@homesum/server/features/transactions/editing.ts";
import type { Runtime } from "@homesum/server/runtime.ts";
import { type Scope, writeAs } from "@homesum/server/scope.ts";
import { eq, sql } from "drizzle-orm";
import { demoHistory } from "./demo-history.ts";
import { DEMO_ACCOUNTS, DEMO_CATEGORIES, type DemoEntry, demoSchedules } from "./demo-setup.ts";
import { UNTRACKED_PLANS } from "./demo-spending.ts";

export const DEMO_EMAIL = "demo@homesum.test";

/** Of accounts by their key, and of categories by their name. */
type Ids = ReadonlyMap<string | undefined, string>;

/** Makes the demo user's three years, all or nothing, unless that user exists. */
export function ensureDemoProfile(runtime: Runtime): Promise<void> {
  return runtime.db.transaction(async (db) => {
    await db.execute(sql`select pg_advisory_xact_lock(hashtext(${DEMO_EMAIL}))`);
    if (await db.$count(profiles, eq(profiles.email, DEMO_EMAIL))) return;

    const { id } = await findOrCreateProfile(db, DEMO_EMAIL, runtime.clock());
    await grantPlan(db, DEMO_EMAIL, undefined, runtime.clock());
    // The app will report this machine's zone, and today's entries must be today's there.
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const backend = { ...runtime, db };
    await writeAs(backend, id, (scope) =>
      updateProfile(scope, { primaryCurrency: "EUR", timeZone }),
    );
    await writeAs(backend, id, fillProfile);
  });
}

async function fillProfile(scope: Scope): Promise<void> {
  const ids = new Map([...(await addAccounts(scope)), ...(await addCategories(scope))]);
  await addSchedules(scope, ids);
  await addHistory(scope, ids);
  await addGoals(scope, ids);
  await addCharts(scope, ids);
  await catchUp(scope);
  // Everyday spending lines up by chance now and then, and a user would dismiss that.
  for (const { id, note } of await readCandidates(scope)) {
    if (!UNTRACKED_PLANS.some(([, name]) => name === note)) await dismissCandidate(scope, id);
  }
}

async function addAccounts(scope: Scope): Promise<Ids> {
  const ids = new Map<string, string>();
  for (const [key, name, kind, emoji, color, openingBalance, currency, months] of DEMO_ACCOUNTS) {
    const openingDate = shiftMonths(scope.today, -months);
    const draft = { name, kind, emoji, color, openingBalance, currency, openingDate };
    ids.set(key, (await createAccount(scope, accountDraftSchema.parse(draft))).id);
  }
  return ids;
}

async function addCategories(scope: Scope): Promise<Ids> {
  const ids = new Map((await listCategories(scope)).map(({ name, id }) => [name, id]));
  for (const [kind, name, emoji, parent = ""] of DEMO_CATEGORIES) {
    const parentId = ids.get(parent) ?? null;
    ids.set(name, (await createCategory(scope, { kind, name, emoji, parentId })).id);
  }
  return ids;
}

async function addSchedules(scope: Scope, ids: Ids): Promise<void> {
  for (const { entry, isPaused, ...terms } of demoSchedules(scope.today)) {
    const draft = scheduleDraftSchema.parse({ ...terms, template: withIds(entry, ids) });
    const { id } = await createSchedule(scope, draft);
    await postDue(scope);
    if (isPaused) await updateSchedule(scope, id, { status: "paused" });
  }
}

async function addHistory(scope: Scope, ids: Ids): Promise<void> {
  const history = demoHistory(scope.today, await loadRateBook(scope, ["VND", "BTC"]));
  const drafts = history.map((entry) => transactionDraftSchema.parse(withIds(entry, ids)));
  await createTransactions(scope, drafts);
}

async function addGoals(scope: Scope, ids: Ids): Promise<void> {
  const goals = [
    { accountId: ids.get("clients"), target: "25000", deadline: shiftMonths(scope.today, 14) },
    { accountId: ids.get("cold"), target: "0.25" },
  ];
  for (const goal of goals) await createGoal(scope, goalDraftSchema.parse(goal));
}

async function addCharts(scope: Scope, ids: Ids): Promise<void> {
  const food = [ids.get("Groceries"), ids.get("Eating out")];
  const charts = [
    { name: "Food and drink", type: "line", categoryIds: food },
    { name: "Client work", type: "bar", categoryIds: [ids.get("Client work")] },
    { name: "Life in Hanoi", type: "pie", accountIds: [ids.get("hanoi")] },
  ];
  for (const chart of charts) {
    await createChart(scope, chartDraftSchema.parse({ ...chart, range: "1y", grouping: "month" }));
  }
}

function withIds({ account, to, category, ...entry }: DemoEntry, ids: Ids): object {
  return {
    ...entry,
    accountId: ids.get(account),
    toAccountId: ids.get(to),
    categoryId: ids.get(category),
  };
}
