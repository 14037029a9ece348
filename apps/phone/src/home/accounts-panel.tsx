import { useDayRates } from "@homesum/api-client/rates.ts";
import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { Notice } from "@homesum/components/feedback/notice.tsx";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { RowsCard } from "@homesum/components/layout/cards.tsx";
import { ListHeading } from "@homesum/components/layout/list-heading.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import type { NetWorth } from "@homesum/domain/net-worth/schemas.ts";
import { hasRate } from "@homesum/domain/rates/conversion.ts";
import { router } from "expo-router";
import { ArrowsDownUpIcon } from "phosphor-react-native/src/icons/ArrowsDownUp";
import { memo, type ReactNode, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AccountLine } from "../accounts/account-line.tsx";
import { useAddAccount } from "../accounts/add-account.tsx";
import { ReorderSheet } from "./reorder-sheet.tsx";
import { ShareBar } from "./share-bar.tsx";

/** More rows than a phone's viewport holds. */
const INITIAL_ROW_COUNT = 12;

/** Memoized, because the screen re-renders whenever a refetch starts or ends. */
export const AccountsPanel = memo(function AccountsPanel({
  worth,
}: {
  worth: NetWorth;
}): ReactNode {
  const { t } = useTranslation("home");
  const addAccount = useAddAccount();
  const { accounts, currency } = worth;
  // The remaining rows mount in a background render, after the first commit.
  const rowLimit = useDeferredValue(Number.POSITIVE_INFINITY, INITIAL_ROW_COUNT);
  return (
    <>
      {worth.unpriced.length > 0 && <LeftOut worth={worth} />}
      <ListHeading title={t("accounts")} addLabel={t("addAccount")} onAdd={addAccount} />
      <View>
        <ShareBar accounts={accounts} />
        <RowsCard>
          {accounts.slice(0, rowLimit).map((account) => (
            <AccountLine
              key={account.id}
              testID="account"
              account={account}
              converted={account.converted}
              primary={currency}
              onPress={() => router.navigate(`/accounts/${account.id}`)}
            />
          ))}
        </RowsCard>
      </View>
      {accounts.length > 1 && (
        <ActionButton
          compact
          look="link"
          icon={ArrowsDownUpIcon}
          label={t("reorder.title")}
          onPress={() => present(<ReorderSheet accounts={accounts} />)}
        />
      )}
    </>
  );
});

function LeftOut({ worth }: { worth: NetWorth }): ReactNode {
  const { t } = useTranslation("home");
  const write = useFigureText();
  const rates = useDayRates().data;
  const isPrimaryToBlame = rates && !hasRate(worth.currency, rates);
  const lines = worth.currencies
    .filter(({ code }) => worth.unpriced.includes(code))
    .map(({ code, balance }) =>
      t("unpriced", {
        code: isPrimaryToBlame ? worth.currency : code,
        amount: write.amount(balance, code),
      }),
    );
  return <Notice kind="caution">{lines.join("\n")}</Notice>;
}
