import { pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../columns.ts";
import { ownedColumns, ownedKey } from "../ownership.ts";

export const suggestions = pgTable(
  "suggestions",
  { ...ownedColumns(), text: text().notNull(), createdAt: instant().notNull() },
  (table) => [ownedKey(table)],
);
