import { z } from "zod";
import { collectionEndpoints, endpoint } from "../api/endpoint.ts";
import { decimalValue, idField, nameField } from "../api/fields.ts";
import { CATEGORY_KINDS } from "../categories/schemas.ts";
import { groupingSchema } from "../dates/periods.ts";
import { savedRangeField } from "../dates/ranges.ts";
import { categoryAmountSchema, reportSchema } from "../reports/schemas.ts";

export const CHART_TYPES = ["line", "bar", "pie"] as const;

const filterField = z
  .array(idField)
  .overwrite((ids) => [...new Set(ids)])
  .nullable()
  .meta({ description: "Null means all, and an empty list matches nothing" });

const editable = z.object({
  name: nameField,
  accountIds: filterField,
  categoryIds: filterField,
  type: z.enum(CHART_TYPES, "Use line, bar or pie."),
  range: savedRangeField,
  grouping: groupingSchema,
});

const chartSchema = editable.extend({ id: idField, userId: idField }).meta({ id: "CustomChart" });
export type CustomChart = z.infer<typeof chartSchema>;

export const chartDraftSchema = editable.extend({
  id: idField.optional(),
  accountIds: filterField.default(null),
  categoryIds: filterField.default(null),
});
export type ChartDraft = z.infer<typeof chartDraftSchema>;

const chartChangesSchema = editable.partial();
export type ChartChanges = z.infer<typeof chartChangesSchema>;

const sliceSchema = categoryAmountSchema.extend({
  /** Holds all that the five largest slices leave, and has no `categoryId`. */
  isOther: z.boolean(),
});
export type PieSlice = z.infer<typeof sliceSchema>;

const pieSchema = z.object({
  kind: z.enum(CATEGORY_KINDS),
  total: decimalValue,
  slices: z.array(sliceSchema),
});
export type Pie = z.infer<typeof pieSchema>;

const chartDataSchema = reportSchema.extend({
  chart: chartSchema,
  /** The kinds that have something to draw: a line or a bar for each, over `periods`. */
  kinds: z.array(z.enum(CATEGORY_KINDS)),
  /** For a pie chart, one pie for each of `kinds`. */
  pies: z.array(pieSchema),
});
export type ChartData = z.infer<typeof chartDataSchema>;

export const chartEndpoints = {
  ...collectionEndpoints("/charts", "custom chart", {
    entity: chartSchema,
    draft: chartDraftSchema,
    changes: chartChangesSchema,
  }),
  data: endpoint({
    method: "get",
    path: "/charts/:id/data",
    summary: "What a custom chart draws",
    reply: chartDataSchema,
  }),
};
