import { useAccountList } from "@homesum/api-client/accounts.ts";
import { BlankState } from "@homesum/components/feedback/blank-state.tsx";
import { Screen } from "@homesum/components/layout/screen.tsx";
import { TopBar } from "@homesum/components/layout/top-bar.tsx";
import { router, useLocalSearchParams } from "expo-router";
import { ReceiptIcon } from "phosphor-react-native/src/icons/Receipt";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountGoal } from "../goals/account-goal.tsx";
import { goBack } from "../shell/go-back.ts";
import { Pending } from "../shell/loaded.tsx";
import { TransactionListScreen } from "../transaction-list/transaction-list-screen.tsx";
import { AccountHeader } from "./account-header.tsx";
import { AccountShortcuts } from "./account-shortcuts.tsx";
import { AccountTopBar } from "./account-top-bar.tsx";
import { ArchivedNotice } from "./archived-notice.tsx";
import { useCurrentAccount } from "./current-account.ts";
import { OpeningBalanceCard } from "./opening-balance-card.tsx";

export function AccountScreen(): ReactNode {
  const { t } = useTranslation("accounts", { keyPrefix: "detail.empty" });
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useCurrentAccount(id);
  if (!account) return <MissingAccountScreen />;
  return (
    <TransactionListScreen
      key={id}
      filter={{ accountId: id }}
      bar={<AccountTopBar account={account} />}
      header={<AccountHeader account={account} />}
      emptyState={
        !account.archived && (
          <BlankState icon={ReceiptIcon} title={t("title")} message={t("message")} />
        )
      }
      endOfList={<OpeningBalanceCard account={account} />}
    >
      {account.archived ? (
        <ArchivedNotice account={account} />
      ) : (
        <AccountShortcuts account={account} />
      )}
      <AccountGoal accountId={id} />
    </TransactionListScreen>
  );
}

function MissingAccountScreen(): ReactNode {
  const { t } = useTranslation("accounts", { keyPrefix: "detail.notFound" });
  const accountsQuery = useAccountList();
  const isDeleted = accountsQuery.isSuccess && !accountsQuery.isFetching;
  return (
    <Screen bar={<TopBar onLeave={goBack} />}>
      {isDeleted ? (
        <BlankState
          icon={TrashIcon}
          title={t("title")}
          message={t("message")}
          action={{ label: t("action"), onPress: () => router.dismissTo("/") }}
        />
      ) : (
        <Pending reading={accountsQuery} />
      )}
    </Screen>
  );
}
