import { CATEGORY_KINDS } from "@homesum/domain/categories/schemas.ts";
import { index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { ownedColumns, ownedKey, ownedReference } from "../ownership.ts";

export const categoryKind = pgEnum("category_kind", CATEGORY_KINDS);

export const categories = pgTable(
  "categories",
  {
    ...ownedColumns(),
    parentId: uuid(),
    kind: categoryKind().notNull(),
    name: text().notNull(),
    emoji: text().notNull(),
    color: text().notNull(),
  },
  (table) => [
    ownedKey(table),
    ownedReference("categories_parent", table.userId, table.parentId, table),
    index("categories_by_parent").on(table.userId, table.parentId),
  ],
);
