import { and, eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Scope } from "../../scope.ts";

/** Keeps a page's JSON under 128 KB. V8 allocates longer strings in a rarely collected space. */
const PAGE_ROW_COUNT = 250;

export type OwnedTable = PgTable & { userId: AnyPgColumn };
export type FieldOf<Table extends OwnedTable> = keyof Table["$inferSelect"] & string;

/** All of a user's rows in a table, in pages that are never empty. No two may tie in `order`. */
export async function* readPages<Table extends OwnedTable>(
  { db, userId }: Scope,
  table: Table,
  order: FieldOf<Table>[],
): AsyncGenerator<Table["$inferSelect"][]> {
  const key = order.map((field) => sql`${getTableColumns(table)[field]}`);
  let isUnread: SQL | undefined;
  while (true) {
    const page = await db
      .select()
      .from<PgTable>(table)
      .where(and(eq(table.userId, userId), isUnread))
      .orderBy(...key)
      .limit(PAGE_ROW_COUNT);
    if (page.length > 0) yield page;
    const last = page[PAGE_ROW_COUNT - 1];
    if (!last) return;
    isUnread = sql`${key} > ${order.map((field) => last[field])}`;
  }
}
