import { onlyRow, type Queryable } from "@homesum/database/connection.ts";
import { type ProfileRow, profiles } from "@homesum/database/tables/profiles.ts";
import { type PlainDate, shiftDays } from "@homesum/domain/dates/plain-date.ts";
import { midnightInZone } from "@homesum/domain/dates/zones.ts";
import { eq } from "drizzle-orm";

/** Gives the paid plan for good, or through the end of `until` in the user's zone. */
export async function grantPlan(
  db: Queryable,
  email: string,
  until: PlainDate | undefined,
  now: Date,
): Promise<ProfileRow> {
  const { id, timeZone } = await profileOf(db, email);
  const grantedUntil = until ? midnightInZone(shiftDays(until, 1), timeZone) : null;
  if (grantedUntil && grantedUntil <= now)
    throw new Error(`${until} is already over in ${timeZone}.`);
  return saveGrant(db, id, { granted: true, grantedUntil });
}

/** Takes back what `grantPlan` gave. A plan that the user bought runs on. */
export async function revokePlan(db: Queryable, email: string): Promise<ProfileRow> {
  const { id } = await profileOf(db, email);
  return saveGrant(db, id, { granted: false, grantedUntil: null });
}

async function profileOf(db: Queryable, email: string): Promise<ProfileRow> {
  const [profile] = await db.select().from(profiles).where(eq(profiles.email, email));
  if (!profile) throw new Error(`Nobody has signed in as ${email}.`);
  return profile;
}

async function saveGrant(
  db: Queryable,
  id: string,
  grant: Pick<ProfileRow, "granted" | "grantedUntil">,
): Promise<ProfileRow> {
  return onlyRow(await db.update(profiles).set(grant).where(eq(profiles.id, id)).returning());
}
