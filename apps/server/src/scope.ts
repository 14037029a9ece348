import type { Queryable } from "@homesum/database/connection.ts";
import { definePreparedQuery } from "@homesum/database/prepared-query.ts";
import { type ProfileRow, profiles } from "@homesum/database/tables/profiles.ts";
import { signInRequired } from "@homesum/domain/api/refusal.ts";
import type { PlainDate } from "@homesum/domain/dates/plain-date.ts";
import { dateInZone } from "@homesum/domain/dates/zones.ts";
import { RATE_BASE } from "@homesum/domain/rates/schemas.ts";
import { eq, sql } from "drizzle-orm";
import { planOf } from "./features/plan/plan-status.ts";
import type { RateCache } from "./features/rates/rate-cache.ts";
import type { Runtime } from "./runtime.ts";

/** One user at one instant: the first argument of every function that works on a user's rows. */
export type Scope = {
  db: Queryable;
  rateCache: RateCache;
  profile: ProfileRow;
  userId: string;
  primary: string;
  isPro: boolean;
  now: Date;
  today: PlainDate;
};

type Backend = Pick<Runtime, "clock" | "rateCache"> & { db: Queryable };

export function scopeOf({ db, clock, rateCache }: Backend, profile: ProfileRow): Scope {
  const now = clock();
  return {
    db,
    rateCache,
    profile,
    userId: profile.id,
    primary: profile.primaryCurrency ?? RATE_BASE,
    isPro: planOf(profile, now).isPro,
    now,
    today: dateInZone(now, profile.timeZone),
  };
}

const lockProfile = definePreparedQuery("lock_profile", (db) =>
  db
    .select()
    .from(profiles)
    .where(eq(profiles.id, sql.placeholder("userId")))
    .for("no key update"),
);

/**
 * Runs `work` in one database transaction that holds the user's lock. A user's writes thus take
 * turns, on every server, and what one has checked still holds when it commits.
 */
export function writeAs<Result>(
  backend: Backend,
  userId: string,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  return backend.db.transaction(async (db) => {
    const [profile] = await lockProfile(db, { userId });
    if (!profile) throw signInRequired();
    return work(scopeOf({ ...backend, db }, profile));
  });
}
