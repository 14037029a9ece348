import type { Endpoint, ParsedRequestOf } from "./endpoint.ts";
import { idField } from "./fields.ts";
import { orNotFound, parseOrRefuse } from "./refusal.ts";

export type RawRequest = { id?: string; query?: unknown; body?: unknown };

export function parseRequest<E extends Endpoint>(endpoint: E, raw: RawRequest): ParsedRequestOf<E> {
  return {
    id: raw.id && orNotFound(idField.safeParse(raw.id).data, "id"),
    query: endpoint.query && parseOrRefuse(endpoint.query, raw.query),
    body: endpoint.body && parseOrRefuse(endpoint.body, raw.body),
  } as ParsedRequestOf<E>;
}
