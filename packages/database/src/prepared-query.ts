import type { Queryable } from "./connection.ts";

type PlaceholderValues = Record<string, unknown>;
type PreparedQuery<Result> = { execute: (values: PlaceholderValues) => Promise<Result> };

/**
 * A query of fixed text that PostgreSQL parses once per connection. Drizzle binds a prepared query
 * to its `db`, so `buildQuery` runs once for the pool and once for each transaction.
 */
export function definePreparedQuery<Result>(
  name: string,
  buildQuery: (db: Queryable) => { prepare: (name: string) => PreparedQuery<Result> },
): (db: Queryable, values: PlaceholderValues) => Promise<Result> {
  const queries = new WeakMap<Queryable, PreparedQuery<Result>>();
  return (db, values) => {
    const query = queries.get(db) ?? buildQuery(db).prepare(name);
    queries.set(db, query);
    return query.execute(values);
  };
}
