import { suggestionEndpoints } from "@homesum/domain/suggestions/schemas.ts";
import { useWrite, type Writing } from "./writing.ts";

export function useSendSuggestion(): Writing<typeof suggestionEndpoints.create> {
  return useWrite(suggestionEndpoints.create);
}
