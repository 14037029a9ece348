import {
  type TransactionFilter,
  type TransactionPage,
  transactionEndpoints,
} from "@homesum/domain/transactions/schemas.ts";
import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  useInfiniteQuery,
} from "@tanstack/react-query";
import { useApi } from "./client.ts";

export type TransactionListFilter = Omit<TransactionFilter, "cursor" | "limit">;
export type TransactionPagesQuery = UseInfiniteQueryResult<InfiniteData<TransactionPage>>;

type PageParam = Pick<TransactionFilter, "cursor" | "limit">;

const FIRST_PAGE_PARAM: PageParam = { limit: 50 };
const MAX_PAGE_SIZE = 500;
const RETAINED_PAGE_COUNT = 2;
const SEARCH_CACHE_OPTIONS = { gcTime: 60_000, meta: { offline: "never" } } as const;

function getQueryKey(filter: TransactionListFilter): QueryKey {
  return [transactionEndpoints.list.path, "pages", filter];
}

/** A refetch requests the loaded pages in sequence, so `limit` doubles to keep the page count low. */
function getNextPageParam(
  { nextCursor }: TransactionPage,
  _pages: TransactionPage[],
  { limit }: PageParam,
): PageParam | null {
  return nextCursor ? { cursor: nextCursor, limit: Math.min(2 * limit, MAX_PAGE_SIZE) } : null;
}

/** The transactions that match `filter`, newest first. */
export function useTransactionPages(filter: TransactionListFilter): TransactionPagesQuery {
  const call = useApi();
  return useInfiniteQuery({
    queryKey: getQueryKey(filter),
    queryFn: ({ pageParam }) =>
      call(transactionEndpoints.list, { query: { ...filter, ...pageParam } }),
    initialPageParam: FIRST_PAGE_PARAM,
    getNextPageParam,
    placeholderData: keepPreviousData,
    // `evictLaterPages` resets the query's invalidated flag, so cached pages never count as fresh.
    staleTime: 0,
    ...(filter.q && SEARCH_CACHE_OPTIONS),
  });
}

export function truncatePages<Page>(
  { pages, pageParams }: InfiniteData<Page>,
  pageCount: number,
): InfiniteData<Page> {
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}

/** Truncates the cached list for `filter`, which bounds its memory and the cost of a refetch. */
export function evictLaterPages(client: QueryClient, filter: TransactionListFilter): void {
  client.setQueryData<InfiniteData<TransactionPage>>(getQueryKey(filter), (data) =>
    data && data.pages.length > RETAINED_PAGE_COUNT
      ? truncatePages(data, RETAINED_PAGE_COUNT)
      : undefined,
  );
}
