import { z } from "zod";
import { endpoint } from "../api/endpoint.ts";
import { currencyField, dateValue, decimalValue, idField } from "../api/fields.ts";
import { CATEGORY_KINDS } from "../categories/schemas.ts";
import { periodQuerySchema } from "../dates/periods.ts";

const totals = { income: decimalValue, expense: decimalValue, net: decimalValue };
const days = { from: dateValue, to: dateValue };

export const categoryAmountSchema = z.object({
  /** Null for what is uncategorized. */
  categoryId: idField.nullable(),
  name: z.string(),
  emoji: z.string(),
  color: z.string(),
  amount: decimalValue,
});

const ownLineSchema = categoryAmountSchema.extend({
  kind: z.enum(CATEGORY_KINDS),
  /** What was entered under the category itself. With `subcategories` it adds up to `amount`. */
  direct: decimalValue,
});
export type CategoryLine = z.infer<typeof ownLineSchema> & { subcategories: CategoryLine[] };

const categoryLineSchema: z.ZodType<CategoryLine> = z
  .object({
    ...ownLineSchema.shape,
    get subcategories() {
      return z.array(categoryLineSchema);
    },
  })
  .meta({ id: "CategoryLine" });

export const reportSchema = z.object({
  currency: currencyField,
  /** The days that the periods cover. Null when there are none. */
  range: z.object(days).nullable(),
  ...totals,
  /** Oldest first. `period` is `2027-01-07`, `2027-01` or `2027`. They add up to the totals. */
  periods: z.array(z.object({ period: z.string(), ...days, ...totals })),
  /** The top-level categories in use, largest first within each kind. They add up to the totals. */
  categories: z.array(categoryLineSchema),
  /** The currencies of the transactions that are left out, because their date has no rate. */
  unpriced: z.array(currencyField),
});
export type Report = z.infer<typeof reportSchema>;

export const reportEndpoints = {
  incomeExpense: endpoint({
    method: "get",
    path: "/reports/income-expense",
    summary: "Income against expense by period and category, each at its own date's rate",
    query: periodQuerySchema,
    reply: reportSchema,
  }),
};
