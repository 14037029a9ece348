import { z } from "zod";
import { collectionEndpoints, endpoint } from "../api/endpoint.ts";
import { colorField, emojiField, idField, nameField } from "../api/fields.ts";

export const CATEGORY_KINDS = ["income", "expense"] as const;
export type CategoryKind = (typeof CATEGORY_KINDS)[number];

const editable = z.object({
  parentId: idField.nullable(),
  kind: z.enum(CATEGORY_KINDS),
  name: nameField,
  emoji: emojiField,
  color: colorField,
});

const categorySchema = editable.extend({ id: idField, userId: idField }).meta({ id: "Category" });
export type Category = z.infer<typeof categorySchema>;

export const categoryDraftSchema = editable
  .partial({ emoji: true, color: true })
  .extend({ id: idField.optional(), parentId: editable.shape.parentId.default(null) });
export type CategoryDraft = z.infer<typeof categoryDraftSchema>;

const categoryChangesSchema = editable.partial();
export type CategoryChanges = z.infer<typeof categoryChangesSchema>;

/** Each count covers all of the category's descendants too. */
const categoryUsageSchema = z.object({
  subcategories: z.int(),
  transactions: z.int(),
  schedules: z.int(),
});
export type CategoryUsage = z.infer<typeof categoryUsageSchema>;

export const categoryEndpoints = {
  ...collectionEndpoints("/categories", "category", {
    entity: categorySchema,
    draft: categoryDraftSchema,
    changes: categoryChangesSchema,
  }),
  usage: endpoint({
    method: "get",
    path: "/categories/:id/usage",
    summary: "Count what depends on a category",
    reply: categoryUsageSchema,
  }),
};
