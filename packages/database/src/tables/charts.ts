import { CHART_TYPES } from "@homesum/domain/charts/schemas.ts";
import { GROUPINGS } from "@homesum/domain/dates/periods.ts";
import type { SavedRange } from "@homesum/domain/dates/ranges.ts";
import { bigint, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { ownedColumns, ownedKey } from "../ownership.ts";

export const chartType = pgEnum("chart_type", CHART_TYPES);
export const chartGrouping = pgEnum("chart_grouping", GROUPINGS);

export const charts = pgTable(
  "charts",
  {
    ...ownedColumns(),
    name: text().notNull(),
    /** In both filters, null means all and an empty list matches nothing. */
    accountIds: uuid().array(),
    categoryIds: uuid().array(),
    type: chartType().notNull(),
    range: text().$type<SavedRange>().notNull(),
    grouping: chartGrouping().notNull(),
    /** Keeps the list in the order of creation. */
    sequence: bigint({ mode: "number" }).generatedByDefaultAsIdentity(),
  },
  (table) => [ownedKey(table)],
);
