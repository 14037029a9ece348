import { useAccountList } from "@homesum/api-client/accounts.ts";
import { asFailure } from "@homesum/api-client/failure.ts";
import { BlankState } from "@homesum/components/feedback/blank-state.tsx";
import { Bone } from "@homesum/components/feedback/skeleton.tsx";
import { Screen } from "@homesum/components/layout/screen.tsx";
import { TopBar } from "@homesum/components/layout/top-bar.tsx";
import type { EntryPreset } from "@homesum/domain/transactions/entry-input.ts";
import type { Entry } from "@homesum/domain/transactions/schemas.ts";
import { useLocalSearchParams } from "expo-router";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { WalletIcon } from "phosphor-react-native/src/icons/Wallet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAddAccount } from "../accounts/add-account.tsx";
import { goBack } from "../shell/go-back.ts";
import { Pending } from "../shell/loaded.tsx";
import { SELECTABLE_TYPES } from "./entry-fields.tsx";
import { useRankedAccounts } from "./ranked-accounts.ts";

type NewEntryLoaderProps = { title: string; children: (preset: EntryPreset) => ReactNode };

/** Builds the preset from the route's `accountId` and `type`, and from the account ranking. */
export function NewEntryLoader({ title, children }: NewEntryLoaderProps): ReactNode {
  const { t } = useTranslation("transactionForm", { keyPrefix: "noAccounts" });
  const params = useLocalSearchParams<{ accountId?: string; type?: string }>();
  const accountsQuery = useAccountList();
  const accounts = useRankedAccounts();
  const addAccount = useAddAccount();
  if (!accountsQuery.data) return <PendingScreen title={title} error={accountsQuery.error} />;

  const account = accounts.find(({ id }) => id === params.accountId) ?? accounts[0];
  if (!account) {
    return (
      <Screen bar={<TopBar title={title} leave="close" onLeave={goBack} />}>
        <BlankState
          icon={WalletIcon}
          title={t("title")}
          message={t("message")}
          action={{ label: t("action"), onPress: addAccount }}
        />
      </Screen>
    );
  }
  return children({
    type: SELECTABLE_TYPES.find((type) => type === params.type) ?? "expense",
    accountId: account.id,
    toAccountId: accounts.find(({ id }) => id !== account.id)?.id ?? null,
  });
}

type StoredEntryLoaderProps = {
  title: string;
  entry: Entry | undefined;
  error: Error | null;
  children: ReactNode;
};

/** Renders `children` once `entry` and the accounts that it references are loaded. */
export function StoredEntryLoader({
  title,
  entry,
  error,
  children,
}: StoredEntryLoaderProps): ReactNode {
  const { t } = useTranslation("transactionForm", { keyPrefix: "notFound" });
  const accountsQuery = useAccountList();
  const isLoaded = (accountId: string | null): boolean =>
    accountId === null || (accountsQuery.data ?? []).some(({ id }) => id === accountId);
  if (entry && isLoaded(entry.accountId) && isLoaded(entry.toAccountId)) return children;

  if (asFailure(error)?.status !== 404) {
    return <PendingScreen title={title} error={error ?? accountsQuery.error} />;
  }
  return (
    <Screen bar={<TopBar title={title} leave="close" onLeave={goBack} />}>
      <BlankState
        icon={TrashIcon}
        title={t("title")}
        message={t("message")}
        action={{ label: t("action"), onPress: goBack }}
      />
    </Screen>
  );
}

function PendingScreen({ title, error }: { title: string; error: Error | null }): ReactNode {
  return (
    <Screen
      bar={<TopBar title={title} leave="close" onLeave={goBack} />}
      header={!error && <Bone width="60%" height={96} />}
    >
      <Pending reading={{ error }} />
    </Screen>
  );
}
