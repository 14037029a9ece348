import { suggestionEndpoints } from "@homesum/domain/suggestions/schemas.ts";
import { userRoute } from "../../http/route.ts";
import { createSuggestion } from "./suggestions.ts";

export const suggestionRoutes = [
  userRoute(suggestionEndpoints.create, (scope, { body }) => createSuggestion(scope, body)),
];
