import { createHash, randomBytes } from "node:crypto";
import type { Queryable } from "@homesum/database/connection.ts";
import { definePreparedQuery } from "@homesum/database/prepared-query.ts";
import { type ProfileRow, profiles } from "@homesum/database/tables/profiles.ts";
import { sessions } from "@homesum/database/tables/sign-in.ts";
import { signInRequired } from "@homesum/domain/api/refusal.ts";
import type { Session } from "@homesum/domain/sign-in/schemas.ts";
import { eq, getTableColumns, sql } from "drizzle-orm";
import type { Runtime } from "../../runtime.ts";
import { presentProfile } from "../profile/profile.ts";

export function hashOf(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

export async function startSession(
  db: Queryable,
  profile: ProfileRow,
  now: Date,
): Promise<Session> {
  const token = randomBytes(32).toString("base64url");
  await db
    .insert(sessions)
    .values({ tokenHash: hashOf(token), userId: profile.id, createdAt: now });
  return { token, profile: presentProfile(profile, now) };
}

const selectSessionProfile = definePreparedQuery("session_profile", (db) =>
  db
    .select(getTableColumns(profiles))
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash"))),
);

export async function readSessionProfile({ db }: Runtime, token: string): Promise<ProfileRow> {
  const [profile] = await selectSessionProfile(db, { tokenHash: hashOf(token) });
  if (!profile) throw signInRequired();
  return profile;
}

export async function endSession(db: Queryable, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashOf(token)));
}
