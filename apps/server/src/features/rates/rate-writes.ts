import type { Queryable } from "@homesum/database/connection.ts";
import { hourlyRates, rates } from "@homesum/database/tables/rates.ts";
import type { RateSnapshot } from "@homesum/domain/rates/schemas.ts";
import { type SQL, sql } from "drizzle-orm";

export type NewRate = Omit<RateSnapshot, "fetchedAt" | "live">;

/** One transaction in which nobody else writes rates, so what `work` has read holds until it ends. */
export function changeRates<Result>(
  db: Queryable,
  work: (db: Queryable) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (locked) => {
    await locked.execute(sql`select pg_advisory_xact_lock(hashtext('homesum rates'))`);
    return work(locked);
  });
}

/** Rates that go by their date alone. Each replaces what its code had on that date. */
export async function saveDatedRates(
  db: Queryable,
  items: readonly NewRate[],
  now: Date,
): Promise<void> {
  await db.execute(replaceByDate(items, now, false));
}

/** Rates from an hourly feed, which also count by when they arrived. */
export async function saveLiveRates(
  db: Queryable,
  items: readonly NewRate[],
  now: Date,
): Promise<void> {
  await db.execute(replaceByDate(items, now, true));
  await db.execute(sql`
    insert into ${hourlyRates} (code, date, rate, source, as_of, fetched_at)
    select *, ${now.toISOString()}::timestamptz from ${asTable(items)}
    on conflict (code, fetched_at) do update set
      date = excluded.date, rate = excluded.rate, source = excluded.source, as_of = excluded.as_of`);
}

function replaceByDate(items: readonly NewRate[], now: Date, live: boolean): SQL {
  return sql`
    insert into ${rates} (code, date, rate, source, as_of, fetched_at, live)
    select *, ${now.toISOString()}::timestamptz, ${live}::boolean from ${asTable(items)}
    on conflict (code, date) do update set
      rate = excluded.rate, source = excluded.source, as_of = excluded.as_of,
      fetched_at = excluded.fetched_at, live = excluded.live`;
}

/** Five parameters, however many rows. They travel as text: Drizzle sends no array of dates. */
function asTable(items: readonly NewRate[]): SQL {
  const column = (name: keyof NewRate) => sql.param(items.map((item) => item[name]));
  return sql`unnest(
    ${column("code")}::text[], ${column("date")}::text[]::date[], ${column("rate")}::text[]::numeric[],
    ${column("source")}::text[], ${column("asOf")}::text[]::timestamptz[])`;
}
