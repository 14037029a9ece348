import { truncatePages } from "@homesum/api-client/transaction-list.ts";
import type { DehydratedState, InfiniteData } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

type CachedQuery = DehydratedState["queries"][number];

/** Android cannot read back a stored value of over 2 MB. */
const MAX_SERIALIZED_LENGTH = 1_000_000;
const PERSISTED_PAGE_COUNT = 1;

/** Serializes queries in order of priority, and skips those that exceed `MAX_SERIALIZED_LENGTH`. */
export function packCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .map(toPersistedQuery)
    .sort((a, b) => getPriority(b) - getPriority(a));
  const queries: CachedQuery[] = [];
  let remainingLength = MAX_SERIALIZED_LENGTH;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    queries.push(query);
    remainingLength -= length;
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Home's queries rank highest, then the most recently updated. */
function getPriority({ meta, state }: CachedQuery): number {
  return meta?.offline === "first" ? Number.MAX_VALUE : state.dataUpdatedAt;
}

function isPaginated(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pages" in data;
}

function toPersistedQuery(query: CachedQuery): CachedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPaginated(data) ? truncatePages(data, PERSISTED_PAGE_COUNT) : data,
      status: "success",
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}
