import type { DehydratedState, InfiniteData } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

type CachedQuery = DehydratedState["queries"][number];

/** Android cannot read back a stored value of over 2 MB. */
const MOST_CHARACTERS = 1_000_000;
const PAGES_KEPT = 2;

/** The cache as text of a bounded size: what Home needs first, then the rest from the newest. */
export function packCache(client: PersistedClient): string {
  const rank = (query: CachedQuery): number =>
    query.meta?.offline === "first" ? Number.MAX_VALUE : query.state.dataUpdatedAt;
  const queries: CachedQuery[] = [];
  let room = MOST_CHARACTERS;
  for (const query of client.clientState.queries.map(trimmed).sort((a, b) => rank(b) - rank(a))) {
    const size = JSON.stringify(query).length;
    if (size > room) continue;
    queries.push(query);
    room -= size;
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function trimmed(query: CachedQuery): CachedQuery {
  const { pages, pageParams } = query.state.data as Partial<InfiniteData<unknown>>;
  const data = pages
    ? { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams?.slice(0, PAGES_KEPT) }
    : query.state.data;
  return {
    ...query,
    state: {
      ...query.state,
      data,
      status: "success",
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}
