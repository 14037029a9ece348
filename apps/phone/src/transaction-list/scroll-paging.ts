import {
  evictLaterPages,
  type TransactionListFilter,
  type TransactionPagesQuery,
  useTransactionPages,
} from "@homesum/api-client/transaction-list.ts";
import { useQueryClient } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useEffect, useMemo, useState } from "react";

type ScrollPaging = {
  query: TransactionPagesQuery;
  onStartReached: () => void;
  onEndReached: () => void;
};

/** Fetches a page at the end of the list, and evicts later pages at its start and on unmount. */
export function useScrollPaging({
  accountId,
  categoryId,
  type,
  from,
  to,
  q,
}: TransactionListFilter): ScrollPaging {
  const filter = useMemo(
    () => ({ accountId, categoryId, type, from, to, q }),
    [accountId, categoryId, type, from, to, q],
  );
  const query = useTransactionPages(filter);
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  useEffect(() => () => evictLaterPages(queryClient, filter), [queryClient, filter]);

  // Kept as state, so that the fetch waits for a running refetch and repeats if a write cancels it.
  const [requestedCursor, setRequestedCursor] = useState<string | null>();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const nextCursor = data?.pages.at(-1)?.nextCursor;
  const shouldFetch = hasNextPage && requestedCursor === nextCursor && !isFetching && !isError;
  useEffect(() => {
    if (shouldFetch) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetch, fetchNextPage]);

  return {
    query,
    onStartReached: () => evictLaterPages(queryClient, filter),
    onEndReached() {
      // A covered screen can measure its rows at zero height, which reaches the end of every page.
      if (navigation.isFocused()) setRequestedCursor(nextCursor);
    },
  };
}
