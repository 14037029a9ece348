import { randomUUID } from "node:crypto";
import { ownRow } from "@homesum/database/ownership.ts";
import { accounts } from "@homesum/database/tables/accounts.ts";
import { EMOJI_BY_KIND, leastUsedColor } from "@homesum/domain/accounts/looks.ts";
import { accountProblems, refuseAccountConflicts } from "@homesum/domain/accounts/rules.ts";
import type { Account, AccountChanges, AccountDraft } from "@homesum/domain/accounts/schemas.ts";
import { notFound, refuseProblems } from "@homesum/domain/api/refusal.ts";
import { answerRepeat } from "@homesum/domain/api/repeated-create.ts";
import { laterOf } from "@homesum/domain/dates/plain-date.ts";
import { refusePastLimit } from "@homesum/domain/plan/limits.ts";
import { and, eq, sql } from "drizzle-orm";
import type { Scope } from "../../scope.ts";
import { pruneChartFilters } from "../charts/charts.ts";
import { pauseSchedulesOf } from "../schedules/pausing.ts";
import { detachTransfers } from "../transactions/deletion.ts";
import { listAccounts, readAccount } from "./balances.ts";
import { countUsage } from "./usage.ts";

export async function createAccount(scope: Scope, draft: AccountDraft): Promise<Account> {
  const { db, userId, today, now } = scope;
  const all = await listAccounts(scope);
  const stored = all.find((account) => account.id === draft.id);
  if (stored) return answerRepeat(stored, draft);

  refuseProblems(accountProblems(draft, today));
  await refuseWithoutRoom(scope);
  const id = draft.id ?? randomUUID();
  await db.insert(accounts).values({
    openingDate: today,
    emoji: EMOJI_BY_KIND[draft.kind][0],
    color: leastUsedColor(all.map((account) => account.color)),
    ...draft,
    id,
    userId,
    position: sql`(select coalesce(max(position), 0) + 1 from ${accounts} where user_id = ${userId})`,
    createdAt: now,
  });
  return readAccount(scope, id);
}

export async function updateAccount(
  scope: Scope,
  id: string,
  changes: AccountChanges,
): Promise<Account> {
  const stored = await readAccount(scope, id);
  refuseAccountConflicts(stored, changes, await countUsage(scope, stored));
  // After a flight west, the stored opening date can lie ahead of today.
  refuseProblems(
    accountProblems({ ...stored, ...changes }, laterOf(scope.today, stored.openingDate)),
  );

  if (stored.archived && changes.archived === false) await refuseWithoutRoom(scope);
  if (changes.archived) await pauseSchedulesOf(scope, id);
  await scope.db
    .update(accounts)
    .set({ id, ...changes })
    .where(ownRow(accounts, scope.userId, id));
  return readAccount(scope, id);
}

export async function deleteAccount(scope: Scope, id: string): Promise<void> {
  await detachTransfers(scope, await readAccount(scope, id));
  await scope.db.delete(accounts).where(ownRow(accounts, scope.userId, id));
  await pruneChartFilters(scope);
}

export async function reorderAccounts(scope: Scope, first: readonly string[]): Promise<void> {
  const known = (await listAccounts(scope)).map((account) => account.id);
  const order = [...new Set([...first, ...known])];
  if (order.length > known.length) throw notFound("account");
  await scope.db
    .update(accounts)
    .set({ position: sql`array_position(${sql.param(order)}::uuid[], id)` })
    .where(eq(accounts.userId, scope.userId));
}

async function refuseWithoutRoom({ db, userId, isPro }: Scope): Promise<void> {
  const inUse = await db.$count(
    accounts,
    and(eq(accounts.userId, userId), eq(accounts.archived, false)),
  );
  refusePastLimit("accounts", inUse, isPro);
}
