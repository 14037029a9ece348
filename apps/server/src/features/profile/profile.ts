import { onlyRow, type Queryable } from "@homesum/database/connection.ts";
import { type ProfileRow, profiles } from "@homesum/database/tables/profiles.ts";
import type { Profile, ProfileChanges } from "@homesum/domain/profile/schemas.ts";
import { eq } from "drizzle-orm";
import type { Scope } from "../../scope.ts";
import { addStarterCategories } from "../categories/starters.ts";
import { planOf } from "../plan/plan-status.ts";

export function presentProfile(row: ProfileRow, now: Date): Profile {
  const { id, email, primaryCurrency, timeZone } = row;
  return {
    id,
    email,
    primaryCurrency,
    timeZone,
    ...planOf(row, now),
    createdAt: row.createdAt.toISOString(),
  };
}

/** `email` must be one that its owner has just proved. */
export async function findOrCreateProfile(
  db: Queryable,
  email: string,
  now: Date,
): Promise<ProfileRow> {
  const [created] = await db
    .insert(profiles)
    .values({ email, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (created) await addStarterCategories(db, created.id);
  return created ?? onlyRow(await db.select().from(profiles).where(eq(profiles.email, email)));
}

export async function updateProfile(scope: Scope, changes: ProfileChanges): Promise<Profile> {
  const changed = { ...scope.profile, ...changes };
  const { primaryCurrency, timeZone } = changed;
  // Another zone has another midnight, which the daily job works out on its next run.
  const dailyJobAt = timeZone === scope.profile.timeZone ? undefined : scope.now;
  await scope.db
    .update(profiles)
    .set({ primaryCurrency, timeZone, dailyJobAt })
    .where(eq(profiles.id, scope.userId));
  return presentProfile(changed, scope.now);
}

export async function deleteProfile({ db, userId }: Scope): Promise<void> {
  await db.delete(profiles).where(eq(profiles.id, userId));
}
