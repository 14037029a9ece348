import { answerRepeat } from "@homesum/domain/api/repeated-create.ts";
import { suggestionEndpoints } from "@homesum/domain/suggestions/schemas.ts";
import { defineUserRoute } from "../route.ts";

function createSuggestion({ tables: { suggestions }, now }, { body }) {
  if (suggestions.has(body.id)) return answerRepeat(suggestions.get(body.id), body);
  return suggestions.saveRow({ ...body, createdAt: now.toISOString() });
}

export const suggestionRoutes = [defineUserRoute(suggestionEndpoints.create, createSuggestion)];
