import { z } from "zod";
import { accountSchema } from "../accounts/schemas.ts";
import { collectionEndpoints } from "../api/endpoint.ts";
import { dateField, decimalValue, idField, positiveAmountField } from "../api/fields.ts";

const editable = z.object({
  accountId: idField,
  /** In the account's currency, like every amount of a goal. */
  target: positiveAmountField,
  deadline: dateField.nullable(),
});
export type GoalTerms = z.infer<typeof editable>;

const standingSchema = z.object({
  /** From 0 to 1, for the bar. It is 1 only when the goal is reached. */
  progress: z.number(),
  /** The bar's label, rounded down. */
  percent: z.int(),
  reached: z.boolean(),
  remaining: decimalValue,
  /** Both are null without a deadline. After it, one month is left and all that remains is due. */
  monthsLeft: z.int().nullable(),
  monthlyNeed: decimalValue.nullable(),
  deadlinePassed: z.boolean(),
});
export type GoalStanding = z.infer<typeof standingSchema>;

const goalSchema = editable
  .extend({ id: idField, userId: idField, account: accountSchema, ...standingSchema.shape })
  .meta({ id: "Goal" });
export type Goal = z.infer<typeof goalSchema>;

export const goalDraftSchema = editable.extend({
  id: idField.optional(),
  deadline: editable.shape.deadline.default(null),
});
export type GoalDraft = z.infer<typeof goalDraftSchema>;

const goalChangesSchema = editable.partial();
export type GoalChanges = z.infer<typeof goalChangesSchema>;

export const goalEndpoints = collectionEndpoints("/goals", "savings goal", {
  entity: goalSchema,
  draft: goalDraftSchema,
  changes: goalChangesSchema,
});
