import type { TransactionPagesQuery } from "@homesum/api-client/transaction-list.ts";
import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { Notice } from "@homesum/components/feedback/notice.tsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure } from "../shell/failure-words.ts";
import { Pending } from "../shell/loaded.tsx";

/** Rendered after the last loaded row while `query` has a next page. */
export function NextPageFooter({ query }: { query: TransactionPagesQuery }): ReactNode {
  const { t } = useTranslation(["transactionList", "shell"]);
  if (query.isFetching) return <Pending reading={{ error: null }} />;
  if (query.error) {
    const retryFetch = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
    return (
      <Notice kind="failure" action={{ label: t("shell:retry"), onPress: () => retryFetch() }}>
        {describeFailure(query.error)}
      </Notice>
    );
  }
  return <ActionButton look="link" label={t("loadOlder")} onPress={() => query.fetchNextPage()} />;
}
