import type { ReportQuery } from "@homesum/api-client/reports.ts";
import { idField } from "@homesum/domain/api/fields.ts";
import { CATEGORY_KINDS } from "@homesum/domain/categories/schemas.ts";
import { groupingSchema } from "@homesum/domain/dates/periods.ts";
import { savedRangeField } from "@homesum/domain/dates/ranges.ts";
import type { CategoryLine } from "@homesum/domain/reports/schemas.ts";
import { router } from "expo-router";
import { z } from "zod";

/** Without `categoryId`, the route shows the uncategorized transactions of `kind`. */
export const categoryReportParamsSchema = z.object({
  range: savedRangeField,
  grouping: groupingSchema,
  kind: z.enum(CATEGORY_KINDS),
  categoryId: idField.optional(),
});
export type CategoryReportParams = z.infer<typeof categoryReportParamsSchema>;

export function openCategoryReport({ kind, categoryId }: CategoryLine, query: ReportQuery): void {
  const params: CategoryReportParams = { ...query, kind, ...(categoryId && { categoryId }) };
  router.push({ pathname: "/category-report", params });
}
