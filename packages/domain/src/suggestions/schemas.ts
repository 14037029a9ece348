import { z } from "zod";
import { endpoint } from "../api/endpoint.ts";
import { idField, instantField, textField } from "../api/fields.ts";

export const SUGGESTIONS_A_DAY = 20;

export const suggestionDraftSchema = z.object({
  id: idField.optional(),
  text: textField(1000).min(1, "Write what you would like Homesum to do."),
});
export type SuggestionDraft = z.infer<typeof suggestionDraftSchema>;

const suggestionSchema = z
  .object({ id: idField, userId: idField, text: z.string(), createdAt: instantField })
  .meta({ id: "Suggestion" });
export type Suggestion = z.infer<typeof suggestionSchema>;

export const suggestionEndpoints = {
  create: endpoint({
    method: "post",
    path: "/suggestions",
    summary: `Suggest a feature, at most ${SUGGESTIONS_A_DAY} in 24 hours; repeating its id writes nothing`,
    body: suggestionDraftSchema,
    reply: suggestionSchema,
    creates: true,
  }),
};
