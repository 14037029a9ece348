import type { TransactionPagesQuery } from "@homesum/api-client/transaction-list.ts";
import { Notice } from "@homesum/components/feedback/notice.tsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure } from "../shell/failure-words.ts";
import { Pending } from "../shell/loaded.tsx";

/** Rendered after the last loaded row while `query` has a next page. */
export function NextPageFooter({ query }: { query: TransactionPagesQuery }): ReactNode {
  const { t } = useTranslation();
  if (query.isFetching || !query.error) return <Pending reading={{ error: null }} />;
  const retryFetch = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  return (
    <Notice kind="failure" action={{ label: t("retry"), onPress: () => retryFetch() }}>
      {describeFailure(query.error)}
    </Notice>
  );
}
